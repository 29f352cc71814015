import { DashboardScreen } from '../../screens/reports/dashboard/DashboardScreen';
import { ReportBuilderScreen } from '../../screens/reports/generator/ReportBuilderScreen';
import { ReportResultScreen } from '../../screens/reports/generator/ReportResultScreen';
import { SavedReportsScreen } from '../../screens/reports/generator/SavedReportsScreen';
import { LostSalesScreen } from '../../screens/reports/lostSales/LostSalesScreen';
import { ProcessQualityScreen } from '../../screens/reports/process/ProcessQualityScreen';
import { REPORT_LINKS } from '../../screens/reports/reportLinks';
import { TeamMonitorScreen } from '../../screens/reports/team/TeamMonitorScreen';

const buildMenuRoute = (name, component) => ({
  name,
  component,
  keepsTabBar: true,
  menu: { group: 'management', permission: 'readReports', ...REPORT_LINKS[name] },
});

export const REPORT_ROUTES = [
  buildMenuRoute('Reports', DashboardScreen),
  buildMenuRoute('TeamMonitor', TeamMonitorScreen),
  buildMenuRoute('LostSales', LostSalesScreen),
  buildMenuRoute('ProcessQuality', ProcessQualityScreen),
  buildMenuRoute('SavedReports', SavedReportsScreen),
  { name: 'ReportBuilder', component: ReportBuilderScreen },
  { name: 'ReportResult', component: ReportResultScreen },
];

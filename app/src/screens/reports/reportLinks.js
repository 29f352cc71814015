import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Gauge from 'lucide-react-native/icons/gauge';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Users from 'lucide-react-native/icons/users';

const buildLink = (textKey, icon, tone) => ({
  icon,
  tone,
  titleKey: `reports.${textKey}.title`,
  descriptionKey: `reports.${textKey}.description`,
});

/** How each route appears in More and in the dashboard's links. */
export const REPORT_LINKS = {
  Reports: buildLink('dashboard', ChartColumn, 'violet'),
  TeamMonitor: buildLink('team', Users, 'info'),
  LostSales: buildLink('lostSales', TrendingDown, 'danger'),
  ProcessQuality: buildLink('process', Gauge, 'teal'),
  SavedReports: buildLink('generator', FileSpreadsheet, 'success'),
  OwnerPipeline: buildLink('pipeline', Users, 'info'),
};

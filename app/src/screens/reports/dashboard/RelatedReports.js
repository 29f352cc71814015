import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/layout/Section';
import { REPORT_LINKS } from '../reportLinks';
import { useOpenPipeline } from '../useOpenPipeline';

/** Links to the other reports for the same subject, or to a salesperson's pipeline. */
export const RelatedReports = ({ subject, onOpenReport }) => {
  const { t } = useTranslation();
  const openPipeline = useOpenPipeline();
  const isPerson = subject.level === 'user';

  const renderLink = ({ titleKey, descriptionKey, icon, tone }, onPress) => (
    <ListRow
      title={t(titleKey)}
      subtitle={t(descriptionKey)}
      leading={<IconTile icon={icon} tone={tone} />}
      hasChevron
      onPress={onPress}
    />
  );
  const renderReportLink = (routeName) =>
    renderLink(REPORT_LINKS[routeName], () => onOpenReport(routeName));

  return (
    <Section title={t('reports.dashboard.related')}>
      <RowGroup>
        {isPerson
          ? renderLink(REPORT_LINKS.OwnerPipeline, () => openPipeline(subject))
          : renderReportLink('TeamMonitor')}
        {renderReportLink('LostSales')}
        {renderReportLink('ProcessQuality')}
      </RowGroup>
    </Section>
  );
};

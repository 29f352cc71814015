import { useTranslation } from 'react-i18next';
import { ChangeBadge } from '../../../components/charts/ChangeBadge';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/layout/Section';
import { canOpenRow } from '../canOpenRow';
import { getRowName } from '../getRowName';

/** Names the area in which each row falls furthest behind the report's subject. */
export const WeakestAreaList = ({ report, onOpen }) => {
  const { t } = useTranslation();

  const getRowProps = ({ weakest, ...figures }) => {
    if (!weakest) return { subtitle: t('reports.emptyTitle') };
    if (!weakest.is_behind)
      return { subtitle: t('reports.process.notBehind'), subtitleColour: 'success' };
    const { metric } = weakest;
    return {
      subtitle: t('reports.process.rowWeakest', { name: t(`metrics.${metric}`) }),
      trailing: (
        <ChangeBadge
          metric={metric}
          value={figures[metric]}
          previousValue={report.totals[metric]}
        />
      ),
    };
  };

  return (
    <Section title={t(`reports.rowLevels.${report.row_level}`)}>
      <RowGroup>
        {report.rows.map((row) => (
          <ListRow
            key={row.id}
            title={getRowName(row)}
            hasChevron={canOpenRow(row)}
            disabled={!canOpenRow(row)}
            onPress={() => onOpen(row)}
            {...getRowProps(row)}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

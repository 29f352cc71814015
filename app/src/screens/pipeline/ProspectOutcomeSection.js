import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Notice } from '../../components/feedback/Notice';
import { Section } from '../../components/layout/Section';
import { useFormatters } from '../../hooks/useFormatters';
import { DeletionNotice } from '../privacy/DeletionNotice';
import { SaleCard } from '../sales/SaleCard';
import { PossibleDuplicatesSection } from './PossibleDuplicatesSection';

const ClosingSummary = ({ prospect }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay } = useFormatters();
  const { sale, duplicate_of_id: keptId, lost_competitor: competitor } = prospect;

  if (keptId) {
    const action = {
      label: t('duplicates.open'),
      onPress: () => navigation.replace('ProspectDetail', { prospectId: keptId }),
    };
    return <Notice tone="neutral" icon={Copy} message={t('duplicates.closed')} action={action} />;
  }
  if (sale) {
    const caption = t('sales.soldOn', { date: formatRelativeDay(sale.sold_at) });
    return (
      <Section title={t('sales.sale')}>
        <SaleCard sale={sale} title={sale.title} caption={caption} />
      </Section>
    );
  }
  if (prospect.status !== 'lost') return null;
  return (
    <RowGroup>
      <ListRow
        title={t(`markLost.summaries.${prospect.lost_reason}`, { competitor })}
        subtitle={t('markLost.closedOn', { date: formatRelativeDay(prospect.closed_at) })}
        leading={<IconTile icon={CircleX} />}
      />
    </RowGroup>
  );
};

/** What a prospect's record leads with: a deletion, its sale or loss, and possible duplicates. */
export const ProspectOutcomeSection = ({ prospect }) => (
  <>
    <DeletionNotice requestedAt={prospect.deletion_requested_at} erasedAt={prospect.erased_at} />
    <ClosingSummary prospect={prospect} />
    <PossibleDuplicatesSection prospect={prospect} />
  </>
);

import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/common/RowGroup';
import { EmptyCard } from '../../../components/feedback/EmptyCard';
import { Section } from '../../../components/layout/Section';
import { CustomerRow } from './CustomerRow';

export const ReservationSection = ({ car }) => {
  const { t } = useTranslation();
  if (car.status !== 'reserved') return null;

  return (
    <Section title={t('stock.reservation.title')}>
      {car.reserved_owner_id ? (
        <RowGroup>
          <CustomerRow
            prospectId={car.reserved_prospect_id}
            prospectName={car.reserved_prospect_name}
            ownerId={car.reserved_owner_id}
            ownerName={car.reserved_owner_name}
            tone="violet"
          />
        </RowGroup>
      ) : (
        <EmptyCard icon={Bookmark} tone="violet" message={t('stock.reservation.noProspect')} />
      )}
    </Section>
  );
};

import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/common/RowGroup';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { Section } from '../../components/layout/Section';
import { DeletionRequestRow } from './DeletionRequestRow';

export const DeletionsTodaySection = ({ today }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requests = today.pending_deletions;
  if (!requests) return null;

  const action = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('DeletionRequestList'),
  };

  return (
    <Section title={t('privacy.queueTitle')} action={action}>
      {requests.length > 0 ? (
        <RowGroup>
          {requests.map((request) => (
            <DeletionRequestRow key={request.id} request={request} />
          ))}
        </RowGroup>
      ) : (
        <EmptyCard icon={ShieldCheck} tone="success" message={t('privacy.nonePending')} />
      )}
    </Section>
  );
};

import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { Section } from '../../components/layout/Section';
import { TwoColumns } from '../../components/layout/TwoColumns';
import { DeletionEffects } from './DeletionEffects';
import { DeletionRequestDetails } from './DeletionRequestDetails';
import { NetworkRecordsSection } from './NetworkRecordsSection';
import { SuccessorSection } from './SuccessorSection';

export const DeletionRequestSections = ({ request, successorId, onSelectSuccessor }) => {
  const { t } = useTranslation();
  const details = <DeletionRequestDetails request={request} />;

  if (request.state === 'done') {
    const outcome = (
      <Section title={t('privacy.outcome')}>
        <EmptyCard icon={ShieldCheck} tone="success" message={t('privacy.outcomeMessage')} />
      </Section>
    );
    return <TwoColumns start={details} end={outcome} />;
  }

  const review = (
    <>
      {request.related_records?.length > 0 && <NetworkRecordsSection request={request} />}
      {request.open_prospect_count > 0 && (
        <SuccessorSection
          request={request}
          successorId={successorId}
          onSelect={onSelectSuccessor}
        />
      )}
      {details}
    </>
  );
  return <TwoColumns start={review} end={<DeletionEffects subjectKind={request.subject_kind} />} />;
};

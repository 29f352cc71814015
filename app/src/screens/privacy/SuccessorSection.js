import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { Section } from '../../components/layout/Section';
import { TeamMemberChoices } from '../pipeline/TeamMemberChoices';

export const SuccessorSection = ({ request, successorId, onSelect }) => {
  const { t } = useTranslation();
  return (
    <Section title={t('privacy.successorTitle', { count: request.open_prospect_count })}>
      {request.successors.length > 0 ? (
        <TeamMemberChoices
          members={request.successors}
          selectedId={successorId}
          onSelect={onSelect}
        />
      ) : (
        <Notice message={t('privacy.noSuccessor')} />
      )}
    </Section>
  );
};

import { reassignSchema } from '@showlane/domain/pipeline/reassignSchema';
import Users from 'lucide-react-native/icons/users';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CardListSkeleton } from '../../components/feedback/CardListSkeleton';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { QueryContent } from '../../components/feedback/QueryContent';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FormSheet } from '../../components/forms/FormSheet';
import { useToast } from '../../contexts/ToastContext';
import { useAppForm } from '../../hooks/useAppForm';
import { useReassignProspects } from '../../hooks/usePipeline';
import { useTeamMembers } from '../../hooks/useTeamMembers';
import { TeamMemberChoices } from './TeamMemberChoices';

/** Gives `prospectIds`, which all belong to `currentOwnerId`, to someone else at the dealer. */
export const ReassignSheet = ({ subtitle, prospectIds, currentOwnerId, onClose }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const teamQuery = useTeamMembers();
  const { mutateAsync: reassignProspects } = useReassignProspects();
  const members = teamQuery.data?.filter(({ id }) => id !== currentOwnerId);

  const form = useAppForm({
    schema: reassignSchema,
    defaultValues: { prospect_ids: prospectIds, owner_id: null },
    onSubmit: async (values) => {
      await reassignProspects(values);
      const { name } = members.find(({ id }) => id === values.owner_id);
      return t('reassign.saved', { count: values.prospect_ids.length, name });
    },
    onSaved: (message) => {
      showToast(message);
      onClose();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'owner_id' });

  return (
    <FormSheet
      form={form}
      title={t('reassign.action')}
      subtitle={subtitle}
      submitLabel={t('reassign.action')}
      onClose={onClose}
    >
      <OfflineBanner behaviour="blocked" />
      <FieldFrame label={t('reassign.newOwner')} hint={t('reassign.hint')} error={fieldState.error}>
        <QueryContent query={teamQuery} skeleton={<CardListSkeleton cardCount={2} />}>
          {() =>
            members.length > 0 ? (
              <TeamMemberChoices
                members={members}
                selectedId={field.value}
                onSelect={field.onChange}
              />
            ) : (
              <EmptyCard icon={Users} message={t('reassign.noColleagues')} />
            )
          }
        </QueryContent>
      </FieldFrame>
    </FormSheet>
  );
};

import { buildCreateProspectSchema } from '@showlane/domain/prospects/prospectSchemas';
import mapValues from 'lodash/mapValues';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen';
import { useCurrentUser } from '../../contexts/AuthContext';
import { useToast } from '../../contexts/ToastContext';
import { useAppForm } from '../../hooks/useAppForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useProspectWrites } from '../../hooks/useProspect';
import { useRecordId } from '../../hooks/useRecordId';
import { ProspectFields } from './ProspectFields';

const BLANK_VALUES = {
  name: '',
  phone: '',
  email: '',
  postal_address: '',
  source: 'walk_in',
  model_interest_id: null,
  fleet_customer_id: null,
  fleet_customer_company: null,
  consent_email: false,
  consent_sms: false,
  consent_post: false,
};

function buildFormValues(record, formatPhone) {
  const values = mapValues(BLANK_VALUES, (blankValue, name) => record?.[name] ?? blankValue);
  return { ...values, phone: values.phone && formatPhone(values.phone) };
}

// A key ends in the id of the prospect whose data it holds, so that erasure finds it.
function getDraftKey(prospect, sourceProspectId) {
  if (prospect) return `prospect-form.${prospect.id}`;
  return sourceProspectId ? `prospect-form.from.${sourceProspectId}` : 'prospect-form.new';
}

export const ProspectForm = ({ prospect, initialValues, sourceProspectId, onSaved }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const showToast = useToast();
  const { formatPhone } = useFormatters();
  const { createProspect, editProspect } = useProspectWrites();
  const newId = useRecordId();
  // Changes are measured against what the user saw, even if a refetch arrives meanwhile.
  const [originalProspect] = useState(prospect);
  const schema = useMemo(
    () => buildCreateProspectSchema(user.market.country),
    [user.market.country],
  );

  const form = useAppForm({
    schema,
    defaultValues: {
      ...buildFormValues(prospect ?? initialValues, formatPhone),
      owner_id: prospect?.owner_id ?? user.id,
    },
    onSubmit: (values) =>
      prospect ? editProspect(originalProspect, values) : createProspect({ ...values, id: newId }),
    onSaved: ({ isPending }) => {
      showToast(t(isPending ? 'outbox.savedOnDevice' : 'prospects.saved'));
      onSaved(newId);
    },
  });
  const removeDraft = useFormDraft(form, getDraftKey(prospect, sourceProspectId));

  return (
    <FormScreen
      form={form}
      title={t(prospect ? 'prospects.editProspect' : 'prospects.newProspect')}
      submitLabel={t('prospects.saveProspect')}
      offlineBehaviour="queued"
      onDiscard={removeDraft}
    >
      <ProspectFields form={form} prospect={prospect} />
    </FormScreen>
  );
};

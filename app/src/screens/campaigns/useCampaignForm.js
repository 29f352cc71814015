import { createCampaignSchema } from '@showlane/domain/campaigns/campaignSchemas';
import { findDraftErrors, findSendErrors } from '@showlane/domain/campaigns/contentRules';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useAppForm } from '../../hooks/useAppForm';
import { useSaveCampaign } from '../../hooks/useCampaigns';
import { useRecordId } from '../../hooks/useRecordId';

const EMPTY_CAMPAIGN = { name: '', channel: 'email', subject: '', body: '' };
const EMPTY_SEGMENT = {
  statuses: [],
  model_ids: [],
  last_contact: null,
  region_ids: [],
  consent_channels: [],
};

const buildDefaultValues = (draft) => ({
  ...EMPTY_CAMPAIGN,
  ...pick(draft, Object.keys(EMPTY_CAMPAIGN)),
  segment: { ...EMPTY_SEGMENT, ...draft?.segment },
});

/**
 * The builder's form and its `step`, "audience" or "message". `saveDraft` accepts unfinished
 * content; `saveForReview` does not. `onSaved` receives `{ campaign, isForReview }`.
 */
export function useCampaignForm({ draft, options, onSaved }) {
  const newId = useRecordId();
  const saveMutation = useSaveCampaign({ isNew: !draft });
  const [step, setStep] = useState('audience');
  const [isForReview, setIsForReview] = useState(false);

  const form = useAppForm({
    schema: createCampaignSchema,
    defaultValues: buildDefaultValues(draft),
    onSubmit: (values) => saveMutation.mutateAsync({ ...values, id: draft?.id ?? newId }),
    onSaved: (campaign) => onSaved({ campaign, isForReview }),
  });

  async function validateName() {
    const isValid = await form.trigger('name', { shouldFocus: true });
    if (!isValid) setStep('audience');
    return isValid;
  }

  function validateContent(findErrors) {
    const { data: campaign = form.getValues() } = createCampaignSchema.safeParse(form.getValues());
    const fieldErrors = Object.entries(findErrors(campaign, options.sample_opt_out_url));
    for (const [name, message] of fieldErrors) {
      // A touched field is validated again as it changes, which clears this error.
      form.setValue(name, form.getValues(name), { shouldTouch: true });
      form.setError(name, { message });
    }
    if (fieldErrors.length > 0) setStep('message');
    return fieldErrors.length === 0;
  }

  async function saveValidForm(shouldReview) {
    if (!(await validateName())) return;
    if (!validateContent(shouldReview ? findSendErrors : findDraftErrors)) return;
    setIsForReview(shouldReview);
    await form.submitForm();
  }

  async function changeStep(nextStep) {
    if (await validateName()) setStep(nextStep);
  }

  return {
    form,
    step,
    changeStep,
    saveDraft: () => saveValidForm(false),
    saveForReview: () => saveValidForm(true),
  };
}

import { CommonActions, useNavigation } from '@react-navigation/native';
import { buildQuoteReviewSchema } from '@showlane/domain/quotes/quoteSchemas';
import dropRightWhile from 'lodash/dropRightWhile';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../contexts/ToastContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { pickChangedValues } from '../../../utils/pickChangedValues';
import { getInitialAdjustments } from './getInitialAdjustments';
import { useSaveQuote } from './useSaveQuote';

const QUOTING_ROUTE_NAMES = ['ModelPicker', 'Configurator', 'QuoteReview', 'Quote'];

/** Opens `quote` in place of the screens that built it, so that Back returns to where they began. */
const buildOpenQuoteAction = (quote) => (state) => {
  const routes = dropRightWhile(state.routes, ({ name }) => QUOTING_ROUTE_NAMES.includes(name));
  return CommonActions.reset({
    index: routes.length,
    routes: [...routes, { name: 'Quote', params: { quoteId: quote.id } }],
  });
};

/** The review's form. For a new car with a prospect, every edit also goes into the draft. */
export function useQuoteReviewForm({ review, prospectId, prospect, quoteDraft }) {
  const { pricing, revisedQuote } = review;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { saveQuote, describeSaveError } = useSaveQuote({
    prospectId,
    prospect,
    pricing,
    revisedQuote,
  });
  const initialValues = getInitialAdjustments({
    revisedQuote,
    tradeIns: prospect?.trade_ins ?? [],
  });

  const form = useAppForm({
    schema: buildQuoteReviewSchema(pricing.total),
    defaultValues: { ...initialValues, ...quoteDraft.draft?.adjustments },
    onSubmit: saveQuote,
    describeSaveError,
    onSaved: (quote) => {
      quoteDraft.removeDraft();
      showToast(t('quoteReview.saved', { reference: quote.reference }));
      navigation.dispatch(buildOpenQuoteAction(quote));
    },
  });

  // Only edited fields are stored, so that a later trade-in offer still fills an untouched one.
  const storeDraft = (values) =>
    quoteDraft.updateDraft({
      pricing,
      adjustments: pickChangedValues(values, initialValues),
    });

  const { subscribe } = form;
  const handleValuesChange = useEffectEvent(({ name, values }) => name && storeDraft(values));
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: (state) => handleValuesChange(state) }),
    [subscribe],
  );

  function submitForm() {
    storeDraft(form.getValues());
    return form.submitForm();
  }

  return { ...form, submitForm, hasUnsavedChanges: form.hasUnsavedChanges && !quoteDraft.draft };
}

import { zodResolver } from '@hookform/resolvers/zod';
import has from 'lodash/has';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useServices } from '../contexts/ServicesContext';
import { ApiError } from '../services/api/ApiError';
import { describeError } from '../utils/describeError';

/**
 * react-hook-form with the app's conventions. Returns its methods, `submitForm`, `isSaving`,
 * `isSaved`, `hasUnsavedChanges`, and `markSaved` for an action that ends the form in another way.
 *
 * @param options.schema The domain schema that the server also uses.
 * @param options.onSubmit Saves the parsed values. If it throws, field errors show under their
 *   fields and any other error shows in FormError, worded by `options.describeSaveError`.
 * @param options.onSaved Receives onSubmit's result once leaving no longer asks for confirmation.
 */
export function useAppForm({
  schema,
  defaultValues,
  onSubmit,
  onSaved,
  describeSaveError = describeError,
}) {
  const { haptics, crashReporter } = useServices();
  const form = useForm({ resolver: zodResolver(schema), defaultValues, mode: 'onTouched' });
  const [completedSave, setCompletedSave] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  const isSubmittingRef = useRef(false);

  const notifySaved = useEffectEvent((result) => onSaved?.(result));
  useEffect(() => {
    if (completedSave) notifySaved(completedSave.result);
  }, [completedSave]);

  const markSaved = (result) => setCompletedSave({ result });

  function showSaveError(error) {
    if (!(error instanceof ApiError)) crashReporter.reportError(error);
    const fieldErrors = Object.entries(error.fieldErrors ?? {}).filter(([name]) =>
      has(form.getValues(), name),
    );
    fieldErrors.forEach(([name, message], index) =>
      form.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    if (fieldErrors.length === 0) form.setError('root', { message: describeSaveError(error) });
  }

  async function saveValues(values) {
    setIsSaving(true);
    try {
      const result = await onSubmit(values);
      haptics.signalSuccess();
      markSaved(result);
    } catch (error) {
      showSaveError(error);
    }
    setIsSaving(false);
  }

  // The ref catches a second tap that arrives before the button has re-rendered as busy.
  async function submitForm() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    await form.handleSubmit(saveValues)();
    isSubmittingRef.current = false;
  }

  const isSaved = Boolean(completedSave);
  return {
    ...form,
    submitForm,
    markSaved,
    isSaving,
    isSaved,
    hasUnsavedChanges: form.formState.isDirty && !isSaved,
  };
}

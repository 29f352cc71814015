import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import { useEffect, useEffectEvent } from 'react';
import { useDraft } from './useDraft';

/**
 * Keeps the changed fields of a form that saves through the outbox on the device, as they are
 * typed. Returns `removeDraft`.
 */
export function useFormDraft(form, key) {
  const { isLoaded, draft, saveDraft, removeDraft } = useDraft(key);
  const { subscribe, reset, getValues, formState } = form;
  // A draft that outlived a kill in mid-request would be saved again, as a second record.
  const isInOutbox = form.isSaving || form.isSaved;

  const restoreDraft = useEffectEvent(() => {
    if (draft) reset({ ...getValues(), ...draft }, { keepDefaultValues: true });
  });

  const storeDraft = useEffectEvent(() => {
    const changes = pickBy(getValues(), (value, name) => value !== formState.defaultValues[name]);
    return isEmpty(changes) ? removeDraft() : saveDraft(changes);
  });

  useEffect(() => {
    if (isLoaded) restoreDraft();
  }, [isLoaded]);

  useEffect(() => {
    if (!isLoaded || isInOutbox) return undefined;
    storeDraft();
    return subscribe({ formState: { values: true }, callback: ({ name }) => name && storeDraft() });
  }, [isLoaded, isInOutbox, subscribe]);

  useEffect(() => {
    if (isInOutbox) removeDraft();
  }, [isInOutbox, removeDraft]);

  return removeDraft;
}

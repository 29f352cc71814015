import isEmpty from 'lodash/isEmpty';
import { useEffect, useEffectEvent } from 'react';
import { pickChangedValues } from '../utils/pickChangedValues';
import { useDraft } from './useDraft';

/**
 * Keeps a form's changed fields on the device as they are typed, until the outbox has them or,
 * if `usesOutbox` is false, until the server has. Returns `removeDraft`.
 */
export function useFormDraft(form, key, { usesOutbox = true } = {}) {
  const { isLoaded, draft, saveDraft, removeDraft } = useDraft(key);
  const { subscribe, reset, getValues, formState } = form;
  // A draft that outlived a kill in mid-request would be saved again, as a second record.
  const isStoredElsewhere = form.isSaved || (usesOutbox && form.isSaving);

  const restoreDraft = useEffectEvent(() => {
    if (draft) reset({ ...getValues(), ...draft }, { keepDefaultValues: true });
  });

  const storeDraft = useEffectEvent(() => {
    const changes = pickChangedValues(getValues(), formState.defaultValues);
    return isEmpty(changes) ? removeDraft() : saveDraft(changes);
  });

  useEffect(() => {
    if (isLoaded) restoreDraft();
  }, [isLoaded]);

  useEffect(() => {
    if (!isLoaded || isStoredElsewhere) return undefined;
    storeDraft();
    return subscribe({ formState: { values: true }, callback: ({ name }) => name && storeDraft() });
  }, [isLoaded, isStoredElsewhere, subscribe]);

  useEffect(() => {
    if (isStoredElsewhere) removeDraft();
  }, [isStoredElsewhere, removeDraft]);

  return removeDraft;
}

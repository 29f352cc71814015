import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import { useEffect, useEffectEvent } from 'react';
import { useDraft } from './useDraft';

/** Keeps a form's changed fields on the device as they are typed. Returns `removeDraft`. */
export function useFormDraft(form, key) {
  const { isLoaded, draft, saveDraft, removeDraft } = useDraft(key);
  const { subscribe, reset, getValues, formState, isSaved } = form;

  const restoreDraft = useEffectEvent(() => {
    if (draft) reset({ ...getValues(), ...draft }, { keepDefaultValues: true });
  });

  const storeDraft = useEffectEvent((values) => {
    const changes = pickBy(values, (value, name) => value !== formState.defaultValues[name]);
    return isEmpty(changes) ? removeDraft() : saveDraft(changes);
  });

  useEffect(() => {
    if (!isLoaded || isSaved) return undefined;
    restoreDraft();
    return subscribe({
      formState: { values: true },
      callback: ({ name, values }) => name && storeDraft(values),
    });
  }, [isLoaded, isSaved, subscribe]);

  useEffect(() => {
    if (isSaved) removeDraft();
  }, [isSaved, removeDraft]);

  return removeDraft;
}

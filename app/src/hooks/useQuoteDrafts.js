import { useDraft } from './useDraft';

/**
 * A prospect's unsaved quotes, last edited first: `{ pricing, adjustments, revisedQuoteId }`. There
 * is at most one for each `revisedQuoteId`, which is undefined for a new quote.
 */
export function useQuoteDrafts(prospectId) {
  const storage = useDraft(`quotes.${prospectId}`);
  const drafts = storage.draft ?? [];

  const listOtherDrafts = ({ revisedQuoteId }) =>
    drafts.filter((draft) => draft.revisedQuoteId !== revisedQuoteId);

  const saveDraft = (draft) => storage.saveDraft([draft, ...listOtherDrafts(draft)]);

  function removeDraft(draft) {
    const otherDrafts = listOtherDrafts(draft);
    return otherDrafts.length > 0 ? storage.saveDraft(otherDrafts) : storage.removeDraft();
  }

  return { isLoaded: storage.isLoaded, drafts, saveDraft, removeDraft };
}

/** The draft that the configurator and the review share. Nothing is stored without `prospectId`. */
export function useQuoteDraft({ prospectId, revisedQuoteId }) {
  const { isLoaded, drafts, saveDraft, removeDraft } = useQuoteDrafts(prospectId);
  const draft = drafts.find((candidate) => candidate.revisedQuoteId === revisedQuoteId);

  function updateDraft(changes) {
    if (prospectId) saveDraft({ ...draft, ...changes, revisedQuoteId });
  }

  return { isLoaded, draft, updateDraft, removeDraft: () => removeDraft({ revisedQuoteId }) };
}

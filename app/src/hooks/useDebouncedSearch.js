import { useDebounce } from 'use-debounce';

const SEARCH_DEBOUNCE_MS = 200;

/** Returns `typedText`, trimmed, once typing has paused. */
export const useDebouncedSearch = (typedText = '') =>
  useDebounce(typedText.trim(), SEARCH_DEBOUNCE_MS)[0];

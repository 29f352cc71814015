import { createContext, useContext } from 'react';

export const TabListContext = createContext(null);

/**
 * For a tab's list screen, which moves between the stack and its own pane when the window resizes.
 * - `filters` starts as `defaultFilters` and outlives that move. `updateFilters` merges into it.
 * - `openDetail(name, params)` replaces whatever is open after the list.
 * - `selectedRoute` is the route that shows beside the list, if any.
 */
export function useTabList(defaultFilters) {
  const { changedFilters, ...tabList } = useContext(TabListContext);
  return { ...tabList, filters: { ...defaultFilters, ...changedFilters } };
}

import { createContext } from 'react';

/**
 * Describes the part of the window that a screen occupies.
 * - `reservedWidth`: the window width that the rail and any other pane take.
 * - `isBesideList`: whether this is the first detail screen next to its list.
 * - `isFramed`: whether a charcoal margin separates the sheet from what lies to its right.
 */
export const PaneContext = createContext({
  reservedWidth: 0,
  isBesideList: false,
  isFramed: false,
});

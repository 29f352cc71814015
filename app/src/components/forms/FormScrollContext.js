import noop from 'lodash/noop';
import { createContext } from 'react';

/** Holds `scrollToView(view)` for the enclosing FormScreen. */
export const FormScrollContext = createContext(noop);

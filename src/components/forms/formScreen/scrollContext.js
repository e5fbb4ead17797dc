import { createContext } from 'react';

/** Provides `scrollToView(view)`. It is null for a form in a bottom sheet. */
export const ScrollContext = createContext(null);

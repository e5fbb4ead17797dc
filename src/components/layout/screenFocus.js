import { createContext, useContext } from 'react';

export const ScreenFocusContext = createContext(true);

/** False while another screen covers this one. Unlike useIsFocused, it needs no navigator. */
export const useIsScreenFocused = () => useContext(ScreenFocusContext);

import { createContext, type ReactNode } from 'react';

/** The snackbar element that a modal screen draws above its footer, because the screen covers that of the tabs. */
export const ModalSnackbarContext = createContext<ReactNode>(null);

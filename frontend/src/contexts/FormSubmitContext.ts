import { createContext } from 'react';

/** What the Enter key runs in a single-line field of the enclosing form. */
export const FormSubmitContext = createContext<(() => void) | undefined>(undefined);

import { createContext, useContext } from 'react';

export const FormatterContext = createContext(null);

/** Returns the formatter for the user's language and the organization's zone. */
export const useFormatter = () => useContext(FormatterContext);

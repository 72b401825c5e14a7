import { createContext } from 'react';

/** Inside a split view's detail pane, `{ close }`. Elsewhere, null. */
export const PaneContext = createContext(null);

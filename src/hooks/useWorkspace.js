import { createContext, useContext } from 'react';

export const WorkspaceContext = createContext(null);

/** Returns the signed-in user's `{ http, outbox, savedReads, localValues, homeCache }`. */
export const useWorkspace = () => useContext(WorkspaceContext);

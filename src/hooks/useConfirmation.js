import { createContext, useContext } from 'react';

export const ConfirmationContext = createContext(null);

/** The element that each sheet renders while a question is open, or null. */
export const ConfirmationOutletContext = createContext(null);

/**
 * Returns `askConfirmation({ title, message?, confirmLabel, isDestructive?,
 * reasonLabel?, onConfirm? })`, which resolves to `{ reason }`, or to null on
 * cancel. With `reasonLabel` the user must give a reason. If `onConfirm({ reason })`
 * rejects, the question stays open with the reason as typed.
 */
export const useConfirmation = () => useContext(ConfirmationContext);

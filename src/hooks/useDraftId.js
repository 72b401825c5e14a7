import isEqual from 'lodash/isEqual';
import { useRef } from 'react';
import { v7 as createId } from 'uuid';

/**
 * Returns `getDraftId(values)` for a draft that the server builds from `values`.
 * A retry gets the same id, so a lost reply can't leave two. Other values get a
 * new id, since the server would answer the old one with the earlier draft.
 */
export function useDraftId() {
  const attemptRef = useRef(null);
  return function getDraftId(values) {
    if (!isEqual(values, attemptRef.current?.values)) {
      attemptRef.current = { values, id: createId() };
    }
    return attemptRef.current.id;
  };
}

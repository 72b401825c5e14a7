import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { getKeptChanges } from '../../../hooks/useDraftForm';
import { useWorkspace } from '../../../hooks/useWorkspace';

/** A new record's unsaved input is kept under the `clientId` of its route. */
export const getNewRecordKey = (recordType, clientId) =>
  [recordType.name, 'new', clientId].join(':');

/**
 * If input is kept for `clientId`, discards `form` and gives the route that
 * `clientId`. Input in which another client was picked isn't resumed.
 */
export function useResumeKeptInput(recordType, form, { clientId, skip }) {
  const navigation = useNavigation();
  const { localValues } = useWorkspace();
  const { discardDraft } = form;
  useEffect(() => {
    if (skip || !clientId) {
      return;
    }
    const changes = getKeptChanges(
      localValues,
      getNewRecordKey(recordType, clientId),
    );
    const hasOtherClient = changes?.client && changes.client.id !== clientId;
    if (changes && !hasOtherClient) {
      discardDraft();
      navigation.setParams({ clientId });
    }
  }, [recordType, clientId, skip, localValues, discardDraft, navigation]);
}

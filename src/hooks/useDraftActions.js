import isEmpty from 'lodash/isEmpty';
import {
  buildCreateWrite,
  buildDeleteWrite,
  buildSubmitWrite,
  buildUpdateWrite,
} from '../sync/recordWrites';
import { getNow } from './useNow';
import { useProfile } from './useProfile';
import { useWorkspace } from './useWorkspace';

/** An author's actions on a draft. They go through the outbox, so work offline. */
export function useDraftActions(recordType) {
  const { outbox } = useWorkspace();
  const { user } = useProfile();

  return {
    /** `record` needs an `id`, and the names that its screens show. */
    createDraft(record, data) {
      const authoredRecord = {
        authorId: user.id,
        authorName: user.displayName,
        ...record,
      };
      const datedData = { createdAt: getNow(), ...data };
      return outbox.enqueue(
        buildCreateWrite(recordType, authoredRecord, datedData),
      );
    },

    /** `edit` is the `{ changes, base }` that `useDraftForm` gives. */
    async updateDraft(record, edit) {
      if (!isEmpty(edit.changes)) {
        await outbox.enqueue(buildUpdateWrite(recordType, record, edit));
      }
    },

    submitDraft: record =>
      outbox.enqueue(buildSubmitWrite(recordType, record, getNow())),
    deleteDraft: record => outbox.enqueue(buildDeleteWrite(recordType, record)),
  };
}

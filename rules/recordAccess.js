// Who may act on a record that is drafted and then reviewed.
import { hasPermission } from './permissions.js';

/** A correction replaces `authorId`. A note's history starts with its first author. */
const getOwnerId = ({ staffId, reporterId, history }) =>
  staffId ?? reporterId ?? history?.[0]?.staffId;

export const isOwnRecord = (user, record) =>
  [record.authorId, getOwnerId(record)].includes(user.id);

/** A draft is its author's to change. Once returned, a reviewer may correct it. */
export const canEditDraft = (user, record, reviewPermission) =>
  isOwnRecord(user, record) ||
  (Boolean(record.submittedAt) && hasPermission(user, reviewPermission));

/** A reviewer may void any submitted record; its author, one not yet approved. */
export const canVoid = (user, record, reviewPermission) =>
  hasPermission(user, reviewPermission) ||
  (isOwnRecord(user, record) && !record.approvedAt);

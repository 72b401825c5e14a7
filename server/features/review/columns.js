import {
  encrypted,
  joinStaffName,
  optional,
  required,
} from '../../store/defineTable.js';

export const reviewColumns = {
  authorId: required('uuid'),
  status: optional('text', 'draft'),
  /** The latest submission. It stays set when the record is returned. */
  submittedAt: optional('timestamp'),
  approvedBy: optional('uuid'),
  approvedAt: optional('timestamp'),
  returnReason: encrypted(optional('text')),
  voidedAt: optional('timestamp'),
  voidedBy: optional('uuid'),
  voidReason: encrypted(optional('text')),
  /** Entries of `{ at, action, staffId, staffName, reason?, version? }`. */
  history: encrypted(optional('json', [])),
};

export const reviewJoins = {
  authorName: joinStaffName('authorId'),
  approverName: joinStaffName('approvedBy'),
};

/** The review fields that a list row shows. */
export const reviewListFields = [
  'authorId',
  'status',
  'createdAt',
  'submittedAt',
  'returnReason',
  'voidedAt',
];

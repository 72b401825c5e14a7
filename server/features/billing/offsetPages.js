// Paging for lists that are computed, and so have no index to follow.
import { FieldError } from '../../http/errors.js';

export function readOffset({ cursor = '' }) {
  if (!/^\d{0,9}$/.test(cursor)) {
    throw new FieldError('cursor', 'invalid_cursor');
  }
  return Number(cursor);
}

export function toOffsetPage(records, query) {
  const offset = readOffset(query);
  const endOffset = offset + query.limit;
  return {
    items: records.slice(offset, endOffset),
    nextCursor: records.length > endOffset ? String(endOffset) : null,
  };
}

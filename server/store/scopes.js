// Whose records a table holds. A scope returns alternative filters; the store
// adds the organization to each of them.
import { ANY_STAFF, hasPermission } from '../../rules/permissions.js';

const EVERY_ROW = [{}];

export const getEmptyScope = () => [];

export const createPermissionScope = requirement => actor =>
  hasPermission(actor, requirement) ? EVERY_ROW : [];

export const getStaffWideScope = createPermissionScope(ANY_STAFF);

export const canReadClient = (actor, clientId) =>
  actor.role === 'admin' || actor.clientIds.includes(clientId);

/** Matches the rows whose `excludedStaffIds` don't name `actor`. */
export const createNotExcludedFilter = actor => ({
  excludedStaffIds: { includesNone: [actor.id] },
});

/** Matches the rows whose `field` is a client whom `actor` may read today. */
export const createCaseloadFilter = (actor, field = 'clientId') =>
  actor.role === 'admin' ? {} : { [field]: { in: actor.clientIds } };

export const getCaseloadScope = actor => [createCaseloadFilter(actor)];

/** Like `createCaseloadFilter`, for large tables with an index per client. */
export const createPartitionedCaseloadFilter = actor =>
  actor.role === 'admin' ? {} : { clientId: { partitions: actor.clientIds } };

/**
 * The scope of records that are drafted and then reviewed. A draft that was
 * never submitted is its author's alone, even after the client has left their
 * caseload. Colleagues' records need `readPermission`; `ownerField` tells
 * whose work a record is.
 */
export const createReviewedScope =
  ({ ownerField, readPermission }) =>
  actor => {
    const isPublished = {
      or: [{ submittedAt: { ne: null } }, { authorId: actor.id }],
    };
    if (actor.role === 'admin') {
      return [isPublished];
    }
    const isOwnDraft = { authorId: actor.id, status: 'draft' };
    if (actor.clientIds.length === 0) {
      return [isOwnDraft];
    }
    const isReadable = hasPermission(actor, readPermission)
      ? createPartitionedCaseloadFilter(actor)
      : { [ownerField]: actor.id, ...createCaseloadFilter(actor) };
    return [{ ...isReadable, ...isPublished }, isOwnDraft];
  };

import difference from 'lodash/difference.js';
import { canGrantPermission } from '../../../rules/accessChanges.js';
import { ForbiddenError } from '../../http/errors.js';

export const diffPermissions = (before, after) => ({
  granted: difference(after, before),
  revoked: difference(before, after),
});

/** Throws a 403 unless `actor` may give each of `permissions` to others. */
export function requireGrant(actor, permissions) {
  if (!permissions.every(name => canGrantPermission(actor, name))) {
    throw new ForbiddenError('permission_not_held');
  }
}

import { useMemo } from 'react';
import { ANY_STAFF, hasPermission } from '../../rules/permissions';
import { useProfile } from './useProfile';
import { useServices } from './useServices';

/**
 * Returns the areas' entries for the slot `name` that the user may see. In a
 * slot of an entry screen, each must have the permission `PUBLIC`.
 */
export function useSlotEntries(name) {
  const { registry } = useServices();
  const user = useProfile()?.user;
  return useMemo(
    () =>
      registry
        .getEntries(name)
        .filter(({ permission = ANY_STAFF }) =>
          hasPermission(user, permission),
        ),
    [registry, name, user],
  );
}

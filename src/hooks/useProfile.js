import { createContext, useContext } from 'react';
import { hasPermission } from '../../rules/permissions';

export const ProfileContext = createContext(null);

/** Returns the signed-in `{ user, organization, organizations }`. */
export const useProfile = () => useContext(ProfileContext);

export const usePermission = requirement =>
  hasPermission(useProfile().user, requirement);

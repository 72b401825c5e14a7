import { useProfile } from '../../hooks/useProfile';

/** Returns `name`, or null if `staffId` is the user's: their own rows needn't repeat it. */
export const useColleagueName = (staffId, name) =>
  useProfile().user.id === staffId ? null : name;

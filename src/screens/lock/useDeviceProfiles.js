import { useEffect, useState } from 'react';
import { useNotifier } from '../../hooks/useNotifier';
import { useServices } from '../../hooks/useServices';

/** Returns the profiles signed in on this device, or null while they load. */
export function useDeviceProfiles() {
  const { sessions } = useServices();
  const { notifyError } = useNotifier();
  const [profiles, setProfiles] = useState(null);
  useEffect(() => {
    sessions.listProfiles().then(setProfiles, notifyError);
  }, [sessions, notifyError]);
  return profiles;
}

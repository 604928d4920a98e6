import { useEffect } from 'react';
import { useAccount } from '../../api/account';
import { useUpdateProfileMutation } from '../../api/profile';
import { useIsOnline } from '../../store/connection';
import { getDeviceTimeZone } from '../../utils/dates';

/** Keeps the profile's time zone, which defines the member's "today", equal to the device's. */
export function useTimeZoneSync() {
  const [updateProfile] = useUpdateProfileMutation();
  const isOnline = useIsOnline();
  // The account is refetched on foreground, and that render reads the device's zone again.
  const storedTimeZone = useAccount().timeZone;
  const timeZone = getDeviceTimeZone();

  useEffect(() => {
    if (isOnline && storedTimeZone !== timeZone) {
      updateProfile({ timeZone });
    }
  }, [isOnline, storedTimeZone, timeZone, updateProfile]);
}

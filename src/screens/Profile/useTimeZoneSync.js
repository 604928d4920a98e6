import { useEffect } from 'react';
import { useGetAccountQuery } from '../../api/account';
import { useUpdateProfileMutation } from '../../api/profile';
import { getDeviceTimeZone } from '../../utils/dates';

/** Keeps the profile's time zone, which defines the member's "today", equal to the device's. */
export function useTimeZoneSync() {
  // The account is refetched on foreground and reconnect, and each fetch repeats the comparison.
  const { data: account, fulfilledTimeStamp } = useGetAccountQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  const [updateProfile] = useUpdateProfileMutation();
  const storedTimeZone = account?.timeZone;

  useEffect(() => {
    const timeZone = getDeviceTimeZone();
    if (storedTimeZone && storedTimeZone !== timeZone) {
      updateProfile({ timeZone });
    }
  }, [fulfilledTimeStamp, storedTimeZone, updateProfile]);
}

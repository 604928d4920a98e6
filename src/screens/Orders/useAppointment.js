import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useGetAvailabilityQuery } from '../../api/orders';

/**
 * Holds the location and time of a draw, starting from `order` if given. `slot` is looked up in
 * the latest availability, so it becomes undefined when the location changes or the slot is taken.
 */
export function useAppointment(order) {
  const [mode, setMode] = useState(order?.mode ?? 'site');
  const [site, setSite] = useState(order?.site ?? null);
  const [address, setAddress] = useState(order?.address ?? null);
  const [date, setDate] = useState(null);
  const [slotId, setSlotId] = useState(null);

  const isHome = mode === 'home';
  const location = isHome
    ? address && { state: address.state }
    : site && { siteId: site.id };
  const availabilityQuery = useGetAvailabilityQuery(location ?? skipToken);
  const days = availabilityQuery.currentData?.days ?? [];
  const day = days.find(candidate => candidate.date === date) ?? days[0];
  const slot = day?.slots.find(candidate => candidate.id === slotId);

  return {
    mode,
    site,
    address,
    hasLocation: location !== null,
    availabilityQuery,
    day,
    slot,
    setMode,
    setSite,
    setAddress,
    setDate,
    setSlotId,
    toRequest: () => ({
      mode,
      slotId,
      ...(isHome ? { address } : { siteId: site.id }),
    }),
  };
}

/** The slot's wall-clock time at its location, as a string that the date formatters accept. */
export function getLocalSlot(day, slot) {
  return `${day.date}T${slot.localTime}`;
}

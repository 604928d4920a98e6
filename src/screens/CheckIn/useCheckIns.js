import { useSelector } from 'react-redux';
import { useGetCheckInsInfiniteQuery } from '../../api/checkIns';
import { getPageItems } from '../../api/pagination';
import { applyOutboxItems, selectOutboxItems } from '../../store/outbox';
import { toDateString } from '../../utils/dates';

/**
 * Returns today's check-in and the earlier ones, newest first, with the unsent changes applied.
 * `fallbackCheckIn` is one that the caller already has; it is used until the list loads.
 */
export function useCheckIns(fallbackCheckIn) {
  const query = useGetCheckInsInfiniteQuery();
  const items = useSelector(selectOutboxItems).filter(
    item => item.kind === 'checkIn',
  );
  const savedCheckIns = query.data
    ? getPageItems(query.data)
    : [fallbackCheckIn].filter(Boolean);
  const checkIns = applyOutboxItems(
    savedCheckIns,
    items,
    checkIn => checkIn.date,
  ).sort((first, second) => second.date.localeCompare(first.date));
  const today = toDateString(new Date());

  return {
    query,
    todaysCheckIn: checkIns.find(checkIn => checkIn.date === today),
    earlierCheckIns: checkIns.filter(checkIn => checkIn.date !== today),
  };
}

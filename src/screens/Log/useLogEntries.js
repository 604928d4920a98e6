import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import {
  getLogCategory,
  toLogPoint,
  useGetLogEntriesInfiniteQuery,
  useGetLogSummaryQuery,
} from '../../api/logs';
import { getPageItems } from '../../api/pagination';
import { applyOutboxItems, selectOutboxItems } from '../../store/outbox';

function mergeNewestFirst(records, items) {
  return applyOutboxItems(records, items, record => record.id)
    .map(record => ({ record, time: Date.parse(record.at) }))
    .sort((first, second) => second.time - first.time)
    .map(({ record }) => record);
}

/** Returns a category's entries and chart points, newest first, with the unsent changes applied. */
export function useLogEntries(category) {
  const listQuery = useGetLogEntriesInfiniteQuery(category);
  const summaryQuery = useGetLogSummaryQuery(category);
  const outboxItems = useSelector(selectOutboxItems);
  const list = listQuery.currentData;
  const summary = summaryQuery.currentData;

  const merged = useMemo(() => {
    const items = outboxItems.filter(
      item => item.kind === 'log' && getLogCategory(item.record) === category,
    );
    return {
      entries: mergeNewestFirst(list ? getPageItems(list) : [], items),
      points:
        summary &&
        mergeNewestFirst(summary.points, items).map(point =>
          point.outboxItem ? toLogPoint(point) : point,
        ),
    };
  }, [category, list, outboxItems, summary]);

  return {
    ...merged,
    listQuery,
    refetch: () => Promise.all([listQuery.refetch(), summaryQuery.refetch()]),
  };
}

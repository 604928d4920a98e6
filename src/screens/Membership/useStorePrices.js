import { useGetStorePricesQuery } from '../../api/membership';

/** Returns `getPrice(panel)`, which is undefined until the store answers, and the query's state. */
export function useStorePrices(membership) {
  const panels = [membership.baseline, ...membership.addOns];
  const { data, isFetching, refetch } = useGetStorePricesQuery(
    panels.map(panel => panel.productId),
  );
  return { getPrice: panel => data?.[panel.productId], isFetching, refetch };
}

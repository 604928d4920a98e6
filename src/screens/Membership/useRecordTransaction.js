import { useCallback } from 'react';
import { useSubmitPurchaseMutation } from '../../api/membership';

/**
 * Returns a function that sends a transaction to the server and resolves to `{ data }` or
 * `{ error }`. Only a recorded transaction is finished, so a crash or an outage loses no purchase.
 */
export function useRecordTransaction() {
  const [submitPurchase] = useSubmitPurchaseMutation();

  return useCallback(
    async ({ store, productId, proof, finish }) => {
      const result = await submitPurchase({ store, productId, proof });
      if (result.data) {
        // If finishing fails, the store delivers the transaction again; recording is idempotent.
        await finish().catch(() => {});
      }
      return result;
    },
    [submitPurchase],
  );
}

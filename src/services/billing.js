import { AppState, Platform } from 'react-native';
import StoreBilling from '../../specs/NativeStoreBilling';

/**
 * @typedef {object} Transaction
 * @property {'apple' | 'google'} store
 * @property {string} productId
 * @property {string} proof What the server verifies with the store.
 * @property {() => Promise<void>} finish Until this is called, the store delivers it again.
 */

/** @returns {Transaction} */
function toTransaction({ id, productId, proof }) {
  return {
    store: Platform.select({ ios: 'apple', android: 'google' }),
    productId,
    proof,
    finish: () => StoreBilling.finishTransaction(id),
  };
}

export function createBilling() {
  return {
    /** Resolves to `{ id, displayPrice }` for each of `productIds` that the store sells. */
    getProducts: productIds => StoreBilling.getProducts(productIds),

    /** Resolves to `{ status, transaction }`; `status` is `purchased`, `pending` or `cancelled`. */
    async purchase(productId, { accountId }) {
      const { status, transaction } = await StoreBilling.purchase(
        productId,
        accountId,
      );
      return { status, transaction: transaction && toTransaction(transaction) };
    },

    /** Resolves to the transactions of the store account's current subscriptions. */
    async restore() {
      return (await StoreBilling.restorePurchases()).map(toTransaction);
    },

    /**
     * Calls `listener` with each unfinished transaction: now, when one arrives, and when the app
     * returns to the foreground. Returns the unsubscribe function.
     */
    onEntitlementChange(listener) {
      const deliver = transaction => listener(toTransaction(transaction));

      async function deliverUnfinished() {
        // A failed query is repeated at the next foreground event.
        const transactions =
          await StoreBilling.getUnfinishedTransactions().catch(() => []);
        transactions.forEach(deliver);
      }

      const subscriptions = [
        StoreBilling.onTransactionUpdate(deliver),
        AppState.addEventListener(
          'change',
          state => state === 'active' && deliverUnfinished(),
        ),
      ];
      StoreBilling.startObservingTransactions();
      deliverUnfinished();
      return () => subscriptions.forEach(subscription => subscription.remove());
    },
  };
}

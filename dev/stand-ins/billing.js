import axios from 'axios';
import { createEmitter } from './emitter';

const MEMBERSHIP_PRODUCT_ID = 'markwell.membership.annual';

const PRICES = {
  [MEMBERSHIP_PRODUCT_ID]: '$199.00',
  'markwell.addon.heart': '$89.00',
  'markwell.addon.metabolic': '$69.00',
  'markwell.addon.thyroid': '$59.00',
  'markwell.addon.nutrients': '$119.00',
  'markwell.addon.fertility': '$129.00',
  'markwell.addon.testosterone': '$99.00',
  'markwell.addon.stress': '$69.00',
  'markwell.addon.recovery': '$79.00',
  'markwell.addon.longevity': '$109.00',
};

/**
 * Buys from the dev server's App Store stand-in. `outcome` decides how a purchase ends:
 * `purchased`, `cancelled`, `pending` (until `approvePendingPurchase()`) or `failed`.
 */
export function createBillingStandIn({ apiUrl }) {
  const storeClient = axios.create({ baseURL: `${apiUrl}/dev/app_store` });
  const emitter = createEmitter();
  const unfinishedTransactions = new Set();
  let subscriptions = [];
  let pendingPurchase = null;

  async function createTransaction(purchase) {
    const { data } = await storeClient.post('/transactions', purchase);
    const transaction = {
      store: 'apple',
      productId: purchase.productId,
      proof: data.signedTransaction,
      async finish() {
        unfinishedTransactions.delete(transaction);
      },
    };
    unfinishedTransactions.add(transaction);
    if (purchase.productId === MEMBERSHIP_PRODUCT_ID) {
      subscriptions = [transaction];
    }
    return transaction;
  }

  const standIn = {
    outcome: 'purchased',
    storeClient,
    unfinishedTransactions,

    getProducts: async productIds =>
      productIds.map(id => ({ id, displayPrice: PRICES[id] })),

    async purchase(productId, { accountId }) {
      const { outcome: status } = standIn;
      if (status === 'failed') {
        throw new Error('The billing stand-in has outcome "failed".');
      }
      if (status === 'purchased') {
        const transaction = await createTransaction({ productId, accountId });
        return { status, transaction };
      }
      pendingPurchase = status === 'pending' ? { productId, accountId } : null;
      return { status };
    },

    async approvePendingPurchase() {
      emitter.emit(await createTransaction(pendingPurchase));
    },

    restore: async () => subscriptions,

    onEntitlementChange(listener) {
      unfinishedTransactions.forEach(transaction => listener(transaction));
      return emitter.subscribe(listener);
    },
  };
  return standIn;
}

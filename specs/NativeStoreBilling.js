// @flow strict-local
import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type StoreProduct = {
  id: string,
  // Formatted by the store, in the storefront's currency.
  displayPrice: string,
};

export type StoreTransaction = {
  id: string,
  productId: string,
  // What the server verifies: Apple's signed transaction (JWS) or Google's purchase token.
  proof: string,
};

export type PurchaseResult = {
  // 'purchased', 'pending' or 'cancelled'. Any other outcome rejects the promise.
  status: string,
  transaction?: StoreTransaction,
};

export interface Spec extends TurboModule {
  getProducts(productIds: Array<string>): Promise<Array<StoreProduct>>;
  purchase(productId: string, accountId: string): Promise<PurchaseResult>;
  // The store account's current subscriptions. It may ask the user to sign in to the store.
  restorePurchases(): Promise<Array<StoreTransaction>>;
  getUnfinishedTransactions(): Promise<Array<StoreTransaction>>;
  finishTransaction(transactionId: string): Promise<void>;
  // Starts onTransactionUpdate. Call it after subscribing; repeated calls have no effect.
  startObservingTransactions(): void;
  // A transaction from outside purchase(): a renewal, or a pending payment that completed.
  +onTransactionUpdate: CodegenTypes.EventEmitter<StoreTransaction>;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('StoreBilling'): Spec);

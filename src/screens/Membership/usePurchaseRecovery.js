export function usePurchaseRecovery() {}

import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../store/connection';
import { useRecordTransaction } from './useRecordTransaction';

/** Records renewals, approved payments and interrupted purchases whenever the app is online. */
export function usePurchaseRecovery() {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const recordTransaction = useRecordTransaction();

  useEffect(
    () =>
      isOnline ? billing.onEntitlementChange(recordTransaction) : undefined,
    [billing, isOnline, recordTransaction],
  );
}

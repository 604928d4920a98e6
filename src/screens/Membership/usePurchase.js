import { useEffect, useState } from 'react';
import { useAccount } from '../../api/account';
import { useServices } from '../../context/ServicesContext';
import { hasAccess } from './membershipStatus';
import { useRecordTransaction } from './useRecordTransaction';

const OUTCOMES_BY_ERROR_CODE = {
  invalid_purchase: 'unverified',
  purchase_not_owned: 'notOwned',
  purchase_pending: 'pending',
};

/**
 * Runs the store's purchase and restore flows. Both resolve to whether they succeeded; otherwise
 * `outcome` names the message under `outcomes` in the membership strings.
 */
export function usePurchase(membership) {
  const { billing } = useServices();
  const { userId } = useAccount();
  const recordTransaction = useRecordTransaction();
  const [activeFlow, setActiveFlow] = useState(null);
  const [outcome, setOutcome] = useState(null);

  // A pending or unrecorded purchase can complete in the background, which outdates its message.
  useEffect(() => setOutcome(null), [membership]);

  async function runFlow(name, flow) {
    setActiveFlow(name);
    setOutcome(null);
    const failure = await flow().catch(() => `${name}Failed`);
    setActiveFlow(null);
    setOutcome(failure);
    return failure === null;
  }

  async function runPurchase(productId) {
    const { status, transaction } = await billing.purchase(productId, {
      accountId: userId,
    });
    if (status !== 'purchased') {
      return status;
    }
    const { error } = await recordTransaction(transaction);
    return error ? (OUTCOMES_BY_ERROR_CODE[error.code] ?? 'unrecorded') : null;
  }

  async function runRestore() {
    const transactions = await billing.restore();
    const results = await Promise.all(transactions.map(recordTransaction));
    if (results.some(({ data }) => data && hasAccess(data))) {
      return null;
    }
    const error = results.find(result => result.error)?.error;
    if (!error) {
      return 'nothingToRestore';
    }
    return OUTCOMES_BY_ERROR_CODE[error.code] ?? 'restoreFailed';
  }

  return {
    activeFlow,
    outcome,
    purchase: productId => runFlow('purchase', () => runPurchase(productId)),
    restore: () => runFlow('restore', runRestore),
  };
}

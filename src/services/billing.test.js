import { AppState } from 'react-native';
import StoreBilling from '../../specs/NativeStoreBilling';
import { createBilling } from './billing';

jest.mock('../../specs/NativeStoreBilling', () => ({
  __esModule: true,
  default: {
    purchase: jest.fn(),
    finishTransaction: jest.fn(),
    getUnfinishedTransactions: jest.fn(),
    onTransactionUpdate: jest.fn(),
    startObservingTransactions: jest.fn(),
  },
}));

const nativeTransaction = { id: '42', productId: 'product', proof: 'jws' };

function waitForDelivery() {
  return new Promise(setImmediate);
}

beforeEach(() => {
  jest.clearAllMocks();
  StoreBilling.purchase.mockResolvedValue({
    status: 'purchased',
    transaction: nativeTransaction,
  });
  StoreBilling.getUnfinishedTransactions.mockResolvedValue([nativeTransaction]);
});

test('a purchase is bound to the account', async () => {
  await createBilling().purchase('product', { accountId: 'account' });

  expect(StoreBilling.purchase).toHaveBeenCalledWith('product', 'account');
});

test('a transaction is finished only by finish()', async () => {
  const { transaction } = await createBilling().purchase('product', {
    accountId: 'account',
  });
  expect(StoreBilling.finishTransaction).not.toHaveBeenCalled();

  transaction.finish();

  expect(StoreBilling.finishTransaction).toHaveBeenCalledWith('42');
});

test('a new listener receives the unfinished transactions', async () => {
  const listener = jest.fn();

  createBilling().onEntitlementChange(listener);
  await waitForDelivery();

  expect(listener).toHaveBeenCalledWith(
    expect.objectContaining({ store: 'apple', proof: 'jws' }),
  );
});

test('a failed query is repeated when the app returns to the foreground', async () => {
  StoreBilling.getUnfinishedTransactions.mockRejectedValueOnce(
    new Error('Disconnected.'),
  );
  const listener = jest.fn();
  createBilling().onEntitlementChange(listener);
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  handleAppStateChange('active');
  await waitForDelivery();

  expect(listener).toHaveBeenCalledTimes(1);
});

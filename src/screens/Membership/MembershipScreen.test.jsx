import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { heartAddOn, membership } from '../../../dev/api-stub/data/membership';
import { createBillingStandIn } from '../../../dev/stand-ins/billing';
import { pressText } from '../../../test/interactions';
import {
  installCannedApi,
  renderScreen,
  replyNever,
  replyWithError,
  replyWithNetworkError,
} from '../../../test/renderScreen';
import { MembershipScreen } from './MembershipScreen';
import { usePurchaseRecovery } from './usePurchaseRecovery';

const PURCHASE_ROUTE = 'POST /membership/purchases';
const JOIN_LABEL = 'Join for $199.00 a year';
const noMembership = {
  ...membership,
  status: 'none',
  periodEnd: null,
  store: null,
};

function ScreenWithRecovery(props) {
  usePurchaseRecovery();
  return <MembershipScreen {...props} />;
}

function createBilling(overrides) {
  const billing = createBillingStandIn({ apiUrl: 'http://api.test' });
  installCannedApi(billing.storeClient, {
    'POST /transactions': { signedTransaction: 'jws' },
  });
  return Object.assign(billing, overrides);
}

/** A recorded purchase changes `GET /membership` from `before` to `after`. */
function renderMembership({
  before = noMembership,
  after = membership,
  billing = createBilling(),
  responses,
  ...options
} = {}) {
  let current = before;
  return renderScreen(ScreenWithRecovery, {
    services: { billing },
    responses: {
      'GET /membership': () => current,
      [PURCHASE_ROUTE]: () => (current = after),
      ...responses,
    },
    ...options,
  });
}

test('joining shows the active membership', async () => {
  await renderMembership();

  await pressText(JOIN_LABEL);

  expect(await screen.findByText(/^Renews on 4 November 2027/)).toBeVisible();
});

test('a recorded transaction is finished', async () => {
  const { services } = await renderMembership();

  await pressText(JOIN_LABEL);

  await screen.findByText("You're a member");
  expect(services.billing.unfinishedTransactions.size).toBe(0);
});

test('a transaction that the server did not record stays unfinished', async () => {
  const { services } = await renderMembership({
    responses: { [PURCHASE_ROUTE]: replyWithNetworkError() },
  });

  await pressText(JOIN_LABEL);

  expect(await screen.findByText(/^Your payment went through/)).toBeVisible();
  expect(services.billing.unfinishedTransactions.size).toBe(1);
});

test('an interrupted purchase is recorded at the next start', async () => {
  const billing = createBilling();
  await billing.purchase(membership.baseline.productId, { accountId: 'id' });

  await renderMembership({ billing });

  await waitFor(() => expect(billing.unfinishedTransactions.size).toBe(0));
});

test.each([
  ['cancelled', /^Purchase canceled/],
  ['failed', /^The store couldn't complete the purchase/],
  ['pending', /^The store is waiting for your payment/],
])('a %s purchase is explained and not submitted', async (outcome, message) => {
  const { api } = await renderMembership({
    billing: createBilling({ outcome }),
  });

  await pressText(JOIN_LABEL);

  expect(await screen.findByText(message)).toBeVisible();
  expect(api.getRequests(PURCHASE_ROUTE)).toEqual([]);
});

test('approval of a pending purchase replaces its message with the membership', async () => {
  const billing = createBilling({ outcome: 'pending' });
  await renderMembership({ billing });
  await pressText(JOIN_LABEL);

  await act(() => billing.approvePendingPurchase());

  await screen.findByText("You're a member");
  expect(screen.queryByText(/^The store is waiting/)).toBeNull();
});

test("another account's purchase is explained", async () => {
  await renderMembership({
    responses: { [PURCHASE_ROUTE]: replyWithError(409, 'purchase_not_owned') },
  });

  await pressText(JOIN_LABEL);

  expect(await screen.findByText(/another Markwell account/)).toBeVisible();
});

test('restoring a subscription shows the active membership', async () => {
  const billing = createBilling();
  const { transaction } = await billing.purchase(
    membership.baseline.productId,
    { accountId: 'id' },
  );
  await transaction.finish();
  await renderMembership({ billing });

  await pressText('Restore purchases');

  expect(await screen.findByText("You're a member")).toBeVisible();
});

test('restoring without a subscription says that none was found', async () => {
  await renderMembership();

  await pressText('Restore purchases');

  expect(await screen.findByText(/has no current membership/)).toBeVisible();
});

test('buying an add-on marks it as bought', async () => {
  await renderMembership({
    before: membership,
    after: { ...membership, addOns: [{ ...heartAddOn, creditCount: 1 }] },
  });
  await pressText('Suggested for Longevity');

  await pressText('Buy for $89.00');

  expect(await screen.findByText('Bought')).toBeVisible();
});

test('an add-on cannot be bought without a membership', async () => {
  await renderMembership();

  await pressText('Heart add-on');

  expect(screen.getByText('Homocysteine')).toBeVisible();
  expect(screen.queryByText('Buy for $89.00')).toBeNull();
});

test('a lapsed member is offered renewal', async () => {
  await renderMembership({ before: { ...membership, status: 'expired' } });

  expect(await screen.findByText('Renew for $199.00 a year')).toBeVisible();
});

test.each([
  ['grace', 'Update payment method'],
  ['cancelled', 'Turn renewal on'],
])(
  "status %s links to the store's subscription page",
  async (status, label) => {
    await renderMembership({ before: { ...membership, status } });

    await pressText(label);

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      'https://apps.apple.com/account/subscriptions',
    );
  },
);

test('purchase is disabled while offline', async () => {
  const { setOnline } = await renderMembership();
  await screen.findByText(JOIN_LABEL);

  await setOnline(false);

  expect(screen.getByRole('button', { name: JOIN_LABEL })).toBeDisabled();
});

test('an unreachable store offers a retry in place of a price', async () => {
  const getProducts = () =>
    Promise.reject(new Error('The store is unavailable.'));

  await renderMembership({ billing: createBilling({ getProducts }) });

  expect(await screen.findByText(/couldn't get the price/)).toBeVisible();
});

test('"Not now" leaves the screen during onboarding', async () => {
  const { onGoBack } = await renderMembership({
    params: { isOnboarding: true },
  });

  await pressText('Not now');

  expect(onGoBack).toHaveBeenCalled();
});

test('a skeleton shows while the membership loads', async () => {
  await renderMembership({ before: replyNever() });

  expect(screen.getByLabelText('Loading')).toBeVisible();
});

test.each([
  ['Terms of use', 'terms'],
  ['Privacy policy', 'privacyPolicy'],
])('the offer links to the %s', async (name, pageName) => {
  const { services } = await renderMembership();
  const openLegalPage = jest
    .spyOn(services.browser, 'openLegalPage')
    .mockResolvedValue();

  await userEvent.press(await screen.findByRole('link', { name }));

  expect(openLegalPage).toHaveBeenCalledWith(pageName);
});

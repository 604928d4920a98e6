import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { heartAddOn, membership } from '../../../dev/api-stub/data/membership';
import {
  availability,
  responses as orderResponses,
  scheduledOrder,
} from '../../../dev/api-stub/data/orders';
import { pressText } from '../../../test/interactions';
import { renderScreen, replyWithError } from '../../../test/renderScreen';
import { BookDrawScreen } from './BookDrawScreen';
import { RescheduleDrawScreen } from './RescheduleDrawScreen';

const SUBMIT_LABEL = 'Book Tuesday at 7:30 am';
const BASELINE_REFUSAL = 'Baseline already used; renews on 4 November 2027';

function renderBooking(responses) {
  return renderScreen(BookDrawScreen, {
    responses: {
      ...orderResponses,
      'GET /membership': membership,
      ...responses,
    },
  });
}

async function chooseSite() {
  await pressText('Choose a lab');
  await pressText('Pearl District Lab');
}

async function enterAddress(overrides) {
  await pressText('At home');
  await pressText('Add your address');
  const values = {
    'Street address': ' 48 Alder Street ',
    City: 'Portland',
    State: 'OR',
    'ZIP code': '97205',
    ...overrides,
  };
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await pressText('Use this address');
}

async function submitBooking() {
  await pressText('7:30 am');
  fireEvent.changeText(screen.getByLabelText('Contact phone'), '503 555 0142');
  await pressText(SUBMIT_LABEL);
}

test('a home booking sends the address, slot, phone and panels', async () => {
  const { api } = await renderBooking();
  await enterAddress();

  await submitBooking();

  expect(api.getRequests('POST /orders')[0].body).toEqual({
    mode: 'home',
    address: {
      street: '48 Alder Street',
      unit: null,
      city: 'Portland',
      state: 'OR',
      postalCode: '97205',
    },
    phone: '503 555 0142',
    slotId: 'tuesday-0730',
    panelIds: ['baseline'],
  });
});

test('a booking opens its confirmation', async () => {
  const { onNavigate } = await renderBooking();
  await chooseSite();

  await submitBooking();

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('OrderDetail', {
      orderId: scheduledOrder.id,
      isConfirmation: true,
    }),
  );
});

test('a deselected panel is left out of the booking', async () => {
  const addOns = [{ ...heartAddOn, creditCount: 1 }];
  const { api } = await renderBooking({
    'GET /membership': { ...membership, addOns },
  });
  await chooseSite();
  await pressText('Baseline panel');

  await submitBooking();

  expect(api.getRequests('POST /orders')[0].body.panelIds).toEqual(['heart']);
});

test('a used baseline shows the renewal date', async () => {
  await renderBooking({
    'GET /membership': { ...membership, baselineUsedForPeriod: true },
  });

  expect(await screen.findByText(BASELINE_REFUSAL)).toBeVisible();
});

test.each([
  [409, 'baseline_used', BASELINE_REFUSAL],
  [409, 'slot_taken', /^Someone just took that time/],
  [503, 'lab_unavailable', /^We can't reach the lab/],
])(
  'a %s %s response is explained and keeps the form',
  async (status, code, message) => {
    await renderBooking({
      'POST /orders': replyWithError(status, code, { renewsOn: '2027-11-04' }),
    });
    await chooseSite();

    await submitBooking();

    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByLabelText('Contact phone')).toHaveDisplayValue(
      '503 555 0142',
    );
  },
);

test('a taken slot is deselected', async () => {
  const { api } = await renderBooking({
    'POST /orders': replyWithError(409, 'slot_taken'),
  });
  await chooseSite();
  await screen.findByText('7:30 am');
  api.responses['GET /orders/availability'] = {
    days: availability.days.slice(1),
  };

  await submitBooking();

  expect(
    await screen.findByRole('button', { name: 'Choose a time' }),
  ).toBeDisabled();
});

test('a refused phone number is marked on its field', async () => {
  await renderBooking({
    'POST /orders': replyWithError(422, 'validation_failed', {
      fields: { phone: ['Invalid.'] },
    }),
  });
  await chooseSite();

  await submitBooking();

  expect(await screen.findByText(/^Enter a 10-digit US number/)).toBeVisible();
});

test('a short ZIP code is marked on its field', async () => {
  await renderBooking();

  await enterAddress({ 'ZIP code': '972' });

  expect(await screen.findByText(/^Enter 5 digits/)).toBeVisible();
});

test('a state without home visits is marked on its field', async () => {
  await renderBooking({
    'GET /orders/availability': replyWithError(422, 'home_visit_unavailable'),
  });

  await enterAddress({ State: 'AK' });

  expect(await screen.findByText(/^We don't visit homes/)).toBeVisible();
});

test('a site search without a match says so', async () => {
  await renderBooking();
  await pressText('Choose a lab');

  fireEvent.changeText(
    screen.getByLabelText('Search by city or name'),
    'Boise',
  );

  expect(await screen.findByText('No lab found')).toBeVisible();
});

test('a location without free slots says so', async () => {
  await renderBooking({ 'GET /orders/availability': { days: [] } });

  await chooseSite();

  expect(await screen.findByText(/^There are no free times/)).toBeVisible();
});

test('booking is disabled while offline', async () => {
  const { setOnline } = await renderBooking();
  await chooseSite();
  await pressText('7:30 am');

  await setOnline(false);

  expect(screen.getByRole('button', { name: SUBMIT_LABEL })).toBeDisabled();
});

test('a lapsed member is sent to Membership', async () => {
  const { onNavigate } = await renderBooking({
    'GET /membership': { ...membership, status: 'expired' },
  });

  await pressText('See membership');

  expect(onNavigate).toHaveBeenCalledWith('Membership', undefined);
});

test("rescheduling keeps the order's site and phone", async () => {
  const { api } = await renderScreen(RescheduleDrawScreen, {
    params: { orderId: scheduledOrder.id },
    responses: orderResponses,
  });
  await userEvent.press(await screen.findByLabelText('Wednesday 13 January'));
  await pressText('9:00 am');

  await pressText('Move to Wednesday at 9:00 am');

  const [request] = api.getRequests(
    `PUT /orders/${scheduledOrder.id}/appointment`,
  );
  expect(request.body).toEqual({
    mode: 'site',
    siteId: 'pearl',
    phone: '(503) 555-0142',
    slotId: 'wednesday-0900',
  });
});

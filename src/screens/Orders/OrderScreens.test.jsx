import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  cancelledOrder,
  responses,
  scheduledOrder,
} from '../../../dev/api-stub/data/orders';
import { createRemindersStandIn } from '../../../dev/stand-ins/reminders';
import { setCurrentDate } from '../../../test/clock';
import { renderScreen, replyWithError } from '../../../test/renderScreen';
import { OrdersHomeSection } from './components/OrdersHomeSection';
import { OrderDetailScreen } from './OrderDetailScreen';
import { OrdersScreen } from './OrdersScreen';

// A reminder exists only while its time is in the future.
setCurrentDate(new Date(2038, 0, 8, 12));

const orderId = scheduledOrder.id;
const ORDER_ROUTE = `GET /orders/${orderId}`;
const CANCEL_ROUTE = `POST /orders/${orderId}/cancel`;

function createReminders(overrides) {
  return Object.assign(createRemindersStandIn(), overrides);
}

describe('order details', () => {
  function renderDetail(overrides, services) {
    return renderScreen(OrderDetailScreen, {
      params: { orderId },
      responses: { ...responses, ...overrides },
      services,
    });
  }

  async function confirmCancellation() {
    await userEvent.press(await screen.findByText('Cancel draw'));
    await userEvent.press(screen.getByText('Yes, cancel it'));
  }

  test("a scheduled order shows when the fast starts, in the site's time", async () => {
    await renderDetail();

    expect(
      await screen.findByText('Only water from 9:30 pm on Monday'),
    ).toBeVisible();
  });

  test('a denied notification permission links to the settings', async () => {
    await renderDetail(
      {},
      { reminders: createReminders({ isPermitted: false }) },
    );

    expect(await screen.findByText('Open settings')).toBeVisible();
  });

  test('a confirmed cancellation shows the cancelled order', async () => {
    const { api } = await renderDetail();
    await screen.findByText('Cancel draw');
    api.responses[ORDER_ROUTE] = cancelledOrder;

    await confirmCancellation();

    expect(await screen.findByText('This draw was canceled')).toBeVisible();
  });

  test('a lab outage during cancellation is explained', async () => {
    await renderDetail({
      [CANCEL_ROUTE]: replyWithError(503, 'lab_unavailable'),
    });

    await confirmCancellation();

    expect(await screen.findByText(/^We can't reach the lab/)).toBeVisible();
  });

  test('a drawn order cannot be changed', async () => {
    await renderDetail({
      [ORDER_ROUTE]: {
        ...scheduledOrder,
        status: 'drawn',
        drawnAt: scheduledOrder.slot,
      },
    });

    await screen.findByText('Your sample is being tested');
    expect(screen.queryByText('Reschedule')).toBeNull();
  });
});

describe('order list', () => {
  test('an order opens its details', async () => {
    const { onNavigate } = await renderScreen(OrdersScreen, { responses });

    await userEvent.press(await screen.findByText('Tuesday 12 January'));

    expect(onNavigate).toHaveBeenCalledWith('OrderDetail', { orderId });
  });

  test('an empty list says so', async () => {
    await renderScreen(OrdersScreen, {
      responses: { 'GET /orders': { items: [], nextCursor: null } },
    });

    expect(await screen.findByText('No draws yet')).toBeVisible();
  });

  test('a failed load offers a retry', async () => {
    await renderScreen(OrdersScreen, {
      responses: { 'GET /orders': replyWithError(500) },
    });

    expect(await screen.findByText('Try again')).toBeVisible();
  });
});

describe('Home section', () => {
  function renderSection(upcomingOrder, reminders = createReminders()) {
    const home = { upcomingOrder };
    return renderScreen(() => <OrdersHomeSection home={home} />, {
      responses,
      services: { reminders },
    });
  }

  test('a scheduled order shows its time and location', async () => {
    await renderSection(scheduledOrder);

    expect(screen.getByText('7:30 am PST · Pearl District Lab')).toBeVisible();
  });

  test('a pending first order offers booking', async () => {
    await renderSection({
      ...scheduledOrder,
      status: 'pending',
      schedule: null,
    });

    expect(screen.getByText('Book your first draw')).toBeVisible();
  });

  test('a pending order of a member with results is not called a first draw', async () => {
    const home = {
      upcomingOrder: { ...scheduledOrder, status: 'pending', schedule: null },
      results: { latestCollectedOn: '2026-12-12' },
    };

    await renderScreen(() => <OrdersHomeSection home={home} />);

    expect(screen.getByText('Your baseline is ready to book')).toBeVisible();
  });

  test('a scheduled order gets a reminder on the previous evening', async () => {
    const { services } = await renderSection(scheduledOrder);

    await waitFor(() =>
      expect(services.reminders.scheduledReminders).toEqual([
        {
          orderId,
          title: 'Your draw is tomorrow at 7:30 am',
          body: 'Have only water from 9:30 pm.',
          timestamp: Date.parse('2038-01-12T03:00:00Z'),
        },
      ]),
    );
  });

  test('reminders are removed when no order is scheduled', async () => {
    const reminders = createReminders({ scheduledReminders: [{ orderId }] });

    await renderSection(null, reminders);

    expect(reminders.scheduledReminders).toEqual([]);
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildLogEntry, responses } from '../../../dev/api-stub/data/daily';
import { setCurrentDate } from '../../../test/clock';
import { pressControl } from '../../../test/interactions';
import {
  renderScreen,
  replyNever,
  replyWithError,
  replyWithNetworkError,
} from '../../../test/renderScreen';
import { toLogPoint } from '../../api/logs';
import { selectOutboxItems } from '../../store/outbox';
import { saveEntry } from './entryChanges';
import { LogScreen } from './LogScreen';
import { useOutboxSync } from './useOutboxSync';

// Summaries count calendar days, so midnight or a daylight saving change would shift them.
setCurrentDate(new Date(2027, 0, 10, 12));

const weights = [
  buildLogEntry(1, 'weight', { weightKg: 64.2 }),
  buildLogEntry(30, 'weight', { weightKg: 65.1 }),
];
const SAVE_ROUTE = `PUT /logs/${weights[0].id}`;

function SyncedLogScreen(props) {
  useOutboxSync();
  return <LogScreen {...props} />;
}

function renderLog(category, entries, options = {}) {
  return renderScreen(SyncedLogScreen, {
    params: { category },
    ...options,
    responses: {
      ...responses,
      'GET /logs': { items: entries, nextCursor: null },
      'GET /logs/summary': { points: entries.map(toLogPoint) },
      ...options.responses,
    },
  });
}

test('a skeleton shows while the list loads', async () => {
  await renderLog('weight', [], { responses: { 'GET /logs': replyNever } });

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('a failed load offers a retry', async () => {
  await renderLog('weight', [], {
    responses: { 'GET /logs': replyWithError(500) },
  });

  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeOnTheScreen();
});

test('the empty state opens the form of its category', async () => {
  const { onNavigate } = await renderLog('meal', []);

  fireEvent.press(await screen.findByRole('button', { name: 'Log a meal' }));

  expect(onNavigate).toHaveBeenCalledWith('LogEntry', { category: 'meal' });
});

test.each([
  ['metric', '−0.9 kg in 29 days'],
  ['us', '−2.0 lb in 29 days'],
])(
  'the weight summary shows the change in %s units',
  async (unitSystem, expected) => {
    await renderLog('weight', weights, { account: { unitSystem } });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

test('the weekly summary includes an unsent workout', async () => {
  const run = { activity: 'Run', durationMinutes: 30 };
  await renderLog(
    'workout',
    [buildLogEntry(1, 'workout', run), buildLogEntry(9, 'workout', run)],
    { isOnline: false },
  );

  fireEvent.press(
    await screen.findByRole('button', { name: 'Log again: Run · 30 min' }),
  );

  expect(screen.getByText('60 min')).toBeOnTheScreen();
});

test('a small dose is shown unrounded', async () => {
  await renderLog('supplement', [
    buildLogEntry(1, 'medication', {
      name: 'Levothyroxine',
      amount: 0.025,
      unit: 'mg',
    }),
  ]);

  expect(await screen.findByText(/^0\.025 mg/)).toBeOnTheScreen();
});

test('an unsent entry is shown although the list never loaded', async () => {
  const { store } = await renderLog('weight', [], {
    isOnline: false,
    responses: { 'GET /logs': replyWithNetworkError },
  });

  await act(async () => store.dispatch(saveEntry(weights[0])));

  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('a list of 5,000 entries renders fewer than 50 rows', async () => {
  const entries = Array.from({ length: 5000 }, (_, index) =>
    buildLogEntry(index, 'weight', { weightKg: 70 }),
  );
  await renderLog('weight', entries);

  const rows = await screen.findAllByRole('button', { name: /70 kg/ });

  expect(rows.length).toBeLessThan(50);
});

test('the end of the list loads the next page', async () => {
  const getPage = ({ params }) =>
    params.cursor
      ? { items: [weights[1]], nextCursor: null }
      : { items: [weights[0]], nextCursor: 'next' };
  await renderLog('weight', [], { responses: { 'GET /logs': getPage } });

  fireEvent(
    await screen.findByRole('button', { name: /64\.2 kg/ }),
    'endReached',
  );

  expect(
    await screen.findByRole('button', { name: /65\.1 kg/ }),
  ).toBeOnTheScreen();
});

describe('a rejected entry', () => {
  async function renderRejectedEntry() {
    const environment = await renderLog('weight', [], {
      responses: { [SAVE_ROUTE]: replyWithError(422, 'validation_failed') },
    });
    await screen.findByText('No weigh-ins yet');
    await act(async () => environment.store.dispatch(saveEntry(weights[0])));
    await screen.findByText('Not synced');
    return environment;
  }

  test('stays in the list after a successful retry', async () => {
    const { api } = await renderRejectedEntry();
    api.responses[SAVE_ROUTE] = weights[0];

    await pressControl('Try again');

    expect(screen.queryByText('Not synced')).toBeNull();
    expect(screen.getByRole('button', { name: /64\.2 kg/ })).toBeOnTheScreen();
  });

  test('can be discarded', async () => {
    const { store } = await renderRejectedEntry();

    await pressControl('Discard change');

    expect(selectOutboxItems(store.getState())).toEqual([]);
  });
});

import { screen } from '@testing-library/react-native';
import { checkIn, responses } from '../../../dev/api-stub/data/daily';
import { setCurrentDate } from '../../../test/clock';
import { pressControl } from '../../../test/interactions';
import { renderScreen, replyWithError } from '../../../test/renderScreen';
import { selectOutboxItems } from '../../store/outbox';
import { CheckInScreen } from './CheckInScreen';
import { CheckInHomeSection } from './components/CheckInHomeSection';

setCurrentDate(new Date(2027, 0, 10, 12));

const todaysCheckIn = { ...checkIn, date: '2027-01-10' };

function respondWith(...items) {
  return { ...responses, 'GET /checkins': { items, nextCursor: null } };
}

test('each missing rating is marked', async () => {
  await renderScreen(CheckInScreen, { responses });

  await pressControl(/^Mood 4/, 'radio');
  await pressControl('Save check-in');

  expect(screen.getAllByText('Choose a number from 1 to 5.')).toHaveLength(2);
});

test("an edit keeps today's other answers", async () => {
  const symptoms = ['Tiredness', 'Sore knee'];
  const { store } = await renderScreen(CheckInScreen, {
    responses: respondWith({ ...todaysCheckIn, symptoms }),
  });
  await screen.findByText('Checked in today');

  await pressControl("Edit today's check-in");
  await pressControl(/^Energy 5/, 'radio');
  await pressControl('Save check-in');

  expect(selectOutboxItems(store.getState())).toMatchObject([
    { record: { date: todaysCheckIn.date, energy: 5, mood: 4, symptoms } },
  ]);
});

test('earlier check-ins are listed', async () => {
  await renderScreen(CheckInScreen, { responses });

  expect(
    await screen.findByLabelText('Energy 2 · Mood 4 · Sleep 3'),
  ).toBeOnTheScreen();
});

test('the form is usable when the history fails to load', async () => {
  await renderScreen(CheckInScreen, {
    responses: { 'GET /checkins': replyWithError(500) },
  });

  expect(await screen.findByText("That didn't load")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save check-in' })).toBeEnabled();
});

test('offline, the form shows the urgent-care text', async () => {
  await renderScreen(CheckInScreen, { responses, isOnline: false });

  expect(screen.getByText(/call 911/)).toBeOnTheScreen();
});

test("a late-synced emergency from an earlier day shows the server's message", async () => {
  const urgentCheckIn = { ...checkIn, urgentMessage: 'Seek care now.' };

  await renderScreen(CheckInScreen, { responses, params: { urgentCheckIn } });

  expect(screen.getByText('Seek care now.')).toBeOnTheScreen();
});

describe('the Home card', () => {
  function renderCard(latestCheckIn) {
    const Card = () => <CheckInHomeSection home={{ checkIn: latestCheckIn }} />;
    return renderScreen(Card, { responses: respondWith(latestCheckIn) });
  }

  test('starts a check-in when the cached one is from an earlier day', async () => {
    const { onNavigate } = await renderCard(checkIn);

    await pressControl("Start today's check-in");

    expect(onNavigate).toHaveBeenCalledWith('CheckIn', undefined);
  });

  test("shows today's ratings", async () => {
    await renderCard(todaysCheckIn);

    expect(screen.getByText('Energy 2 · Mood 4 · Sleep 3')).toBeOnTheScreen();
  });
});

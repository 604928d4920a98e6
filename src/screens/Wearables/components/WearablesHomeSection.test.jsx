import { screen, userEvent } from '@testing-library/react-native';
import {
  ouraLink,
  wearablesSummary,
} from '../../../../dev/api-stub/data/wearables';
import { renderScreen } from '../../../../test/renderScreen';
import { ReconnectBanner } from './ReconnectBanner';
import { WearablesHomeSection } from './WearablesHomeSection';

function renderSection(changes, Section = WearablesHomeSection) {
  return renderScreen(() => (
    <Section home={{ wearables: { ...wearablesSummary, ...changes } }} />
  ));
}

test('a tile opens its trend', async () => {
  const { onNavigate } = await renderSection();

  await userEvent.press(screen.getByLabelText('Steps, 9,412'));

  expect(onNavigate).toHaveBeenCalledWith('WearableTrend', { metric: 'steps' });
});

test("Polar's recovery is shown on its own scale", async () => {
  await renderSection({
    latestValues: [
      { metric: 'recharge', date: '2027-01-09', value: 4, source: 'polar' },
    ],
  });

  expect(screen.getByLabelText('Nightly Recharge, 4/6')).toBeOnTheScreen();
});

test('a value from an earlier day is dated', async () => {
  const [sleep, recovery] = wearablesSummary.latestValues;
  await renderSection({
    latestValues: [{ ...sleep, date: '2026-12-01' }, recovery],
  });

  expect(screen.getByText('Sleep · 1 Dec 2026')).toBeOnTheScreen();
});

test.each([
  ['no link', [], 'Link a wearable'],
  [
    'a pending backfill',
    [{ ...ouraLink, isSyncPending: true }],
    'Bringing in your history',
  ],
  ['no recent data', [ouraLink], 'Nothing new this week'],
])(
  '%s shows a prompt in place of tiles',
  async (_state, links, expectedTitle) => {
    await renderSection({ links, latestValues: [] });

    expect(screen.getByText(expectedTitle)).toBeVisible();
  },
);

test('a failed link shows the reconnect banner', async () => {
  const { onNavigate } = await renderSection(
    { links: [{ ...ouraLink, status: 'error' }] },
    ReconnectBanner,
  );

  await userEvent.press(screen.getByText('Reconnect'));

  expect(onNavigate).toHaveBeenCalledWith('Connections', undefined);
});

test('a working link shows no reconnect banner', async () => {
  await renderSection({}, ReconnectBanner);

  expect(screen.queryByText('Reconnect')).toBeNull();
});

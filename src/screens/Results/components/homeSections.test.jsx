import { screen, userEvent } from '@testing-library/react-native';
import {
  buildResult,
  earlierFerritin,
  lowFerritin,
  noUrgentResults,
  responses,
} from '../../../../dev/api-stub/data/results';
import {
  renderScreen,
  replyWithNetworkError,
} from '../../../../test/renderScreen';
import { ResultsHomeSection } from './ResultsHomeSection';
import { UrgentHomeSection } from './UrgentHomeSection';

const criticalResult = buildResult({ isCritical: true, isUrgent: true });
const ACKNOWLEDGE_ROUTE = `POST /results/urgent/${criticalResult.id}/acknowledge`;

function renderFlagged(flagged, flaggedCount = flagged.length) {
  const results = { latestCollectedOn: '2026-12-12', flagged, flaggedCount };
  return renderScreen(() => <ResultsHomeSection home={{ results }} />, {
    responses,
  });
}

function renderUrgent(acknowledgement) {
  const urgent = { ...noUrgentResults, items: [criticalResult] };
  return renderScreen(
    () => <UrgentHomeSection home={{ results: { urgent } }} />,
    {
      responses: { [ACKNOWLEDGE_ROUTE]: acknowledgement },
    },
  );
}

test('flagged results beyond those listed are counted', async () => {
  await renderFlagged([lowFerritin], 3);

  expect(screen.getByText('2 more out of range')).toBeVisible();
});

test('a flagged result from an earlier draw shows its date', async () => {
  await renderFlagged([{ ...earlierFerritin, flag: 'low' }]);

  expect(screen.getByText('13 Jun 2026')).toBeVisible();
});

test('without flagged results, the section says so', async () => {
  await renderFlagged([]);

  expect(screen.getByText('Nothing is out of range')).toBeVisible();
});

test('acknowledging the urgent message tells the server', async () => {
  const { api } = await renderUrgent('');

  await userEvent.press(screen.getByText("I've read this"));

  expect(api.getRequests(ACKNOWLEDGE_ROUTE)).toHaveLength(1);
});

test('a failed acknowledgement shows the error and keeps the message', async () => {
  await renderUrgent(replyWithNetworkError());

  await userEvent.press(screen.getByText("I've read this"));

  expect(await screen.findByText(/can't reach Markwell/)).toBeOnTheScreen();
  expect(screen.getByText(noUrgentResults.message)).toBeVisible();
});

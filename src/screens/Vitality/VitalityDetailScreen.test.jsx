import { screen, userEvent } from '@testing-library/react-native';
import { vitality } from '../../../dev/api-stub/data/vitality';
import {
  renderScreen,
  replyNever,
  replyWithError,
} from '../../../test/renderScreen';
import { VitalityDetailScreen } from './VitalityDetailScreen';

const notEnoughData = {
  ...vitality,
  status: 'not_enough_data',
  vitalityAge: null,
  presentInputs: ['bmi', 'sleep', 'restingHeartRate'],
  missingInputs: ['hba1c', 'apob', 'hsCrp'],
  neededInputCount: 1,
  inputs: vitality.inputs.slice(0, 3).map(input => ({ ...input, years: null })),
  history: [],
};

function renderVitality(response) {
  return renderScreen(VitalityDetailScreen, {
    responses: { 'GET /vitality': response },
  });
}

test.each([
  [37.8, '3.2 years younger'],
  [43.46, '2.5 years older'],
  [41.01, 'Same as your age'],
])(
  'a vitality age of %d at 41.0 reads "%s"',
  async (vitalityAge, expectedText) => {
    await renderVitality({ ...vitality, vitalityAge });

    expect(await screen.findByText(expectedText)).toBeVisible();
  },
);

test('an input shows its value and its years', async () => {
  await renderVitality(vitality);

  expect(await screen.findByText('< 0.3 mg/L · 12 Dec 2026')).toBeVisible();
  expect(screen.getByText('−2.6 yr')).toBeVisible();
});

test('a lab input opens its biomarker', async () => {
  const { onNavigate } = await renderVitality(vitality);

  await userEvent.press(await screen.findByText('hsCRP'));

  expect(onNavigate).toHaveBeenCalledWith('BiomarkerDetail', {
    markerCode: 'hs_crp',
  });
});

test('with three inputs it says what is missing', async () => {
  await renderVitality(notEnoughData);

  expect(await screen.findByText('Not enough data')).toBeVisible();
  expect(
    screen.getAllByText('Needs a result from the last 12 months'),
  ).toHaveLength(3);
});

test('an excluded hsCRP is explained', async () => {
  await renderVitality({ ...notEnoughData, excludedInputs: ['hsCrp'] });

  expect(await screen.findByText(/above 10 mg\/L/)).toBeVisible();
});

test('during pregnancy it is paused and asks for no inputs', async () => {
  await renderVitality({ ...notEnoughData, status: 'paused' });

  expect(await screen.findByText('Paused during pregnancy')).toBeVisible();
  expect(screen.queryByText("What's missing")).toBeNull();
});

test.each([
  ['loading', replyNever(), 'Loading'],
  ['error', replyWithError(500), 'Try again'],
])('the %s state is shown', async (_state, response, expectedLabel) => {
  await renderVitality(response);

  expect(await screen.findByLabelText(expectedLabel)).toBeVisible();
});

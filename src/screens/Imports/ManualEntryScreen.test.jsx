import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen';
import { ManualEntryScreen } from './ManualEntryScreen';

const GLUCOSE = {
  code: 'glucose',
  name: 'Glucose',
  fullName: 'Glucose',
  systemName: 'Metabolic',
  searchTerms: ['blood sugar'],
  units: [
    { code: 'mg/dL', label: 'mg/dL' },
    { code: 'mmol/L', label: 'mmol/L' },
  ],
};

async function startResult(searchText, choice, value) {
  await renderScreen(ManualEntryScreen, {
    responses: { 'GET /results/biomarkers': { items: [GLUCOSE] } },
  });
  await userEvent.press(screen.getByText('Add a result'));
  const searchField = await screen.findByLabelText('Search tests');
  await userEvent.type(searchField, searchText);
  await userEvent.press(screen.getByText(choice));
  await userEvent.type(screen.getByLabelText('Result'), value);
}

test('a marker found by a synonym is added with the chosen unit', async () => {
  await startResult('sugar', 'Glucose', '5,2');

  await userEvent.press(screen.getByText('mmol/L'));
  await userEvent.press(screen.getByText('Done'));

  expect(await screen.findByText('5.2 mmol/L')).toBeVisible();
});

test('no unit is assumed when the marker has several', async () => {
  await startResult('glu', 'Glucose', '5');

  await userEvent.press(screen.getByText('Done'));

  expect(await screen.findByText(/Choose the unit shown/)).toBeVisible();
});

test('a test outside the catalogue is added, and waits for the date', async () => {
  await startResult('Zonulin', 'Use “Zonulin”', '31');

  await userEvent.press(screen.getByText('Done'));

  expect(await screen.findByText('Zonulin')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save 1 result' })).toBeDisabled();
});

test('closing the editor with a typed value asks first', async () => {
  await startResult('glu', 'Glucose', '5');

  await userEvent.press(screen.getByLabelText('Close'));
  await userEvent.press(screen.getByText('Keep editing'));

  expect(screen.getByLabelText('Result')).toHaveDisplayValue('5');
});

import { screen, userEvent } from '@testing-library/react-native';
import { REPORT_ID, responses } from '../../../dev/api-stub/data/imports';
import {
  renderScreen,
  replyNever,
  replyWithError,
} from '../../../test/renderScreen';
import { ImportedReportsScreen } from './ImportedReportsScreen';

test('a report is labelled as imported and opens for correction', async () => {
  const { onNavigate } = await renderScreen(ImportedReportsScreen, {
    responses,
  });

  await userEvent.press(await screen.findByText(/Imported · 1 result/));

  expect(onNavigate).toHaveBeenCalledWith('ImportReview', {
    reportId: REPORT_ID,
  });
});

test('a skeleton shows while the list loads', async () => {
  await renderScreen(ImportedReportsScreen, {
    responses: { 'GET /imports': replyNever },
  });

  expect(screen.getByLabelText('Loading')).toBeVisible();
});

test.each([
  ['an empty list', { items: [] }, 'Add past results'],
  ['a failure', replyWithError(500), 'Try again'],
])('%s offers the next action', async (_state, response, label) => {
  await renderScreen(ImportedReportsScreen, {
    responses: { 'GET /imports': response },
  });

  expect(await screen.findByText(label)).toBeVisible();
});

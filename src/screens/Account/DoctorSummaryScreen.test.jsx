import { screen, userEvent } from '@testing-library/react-native';
import { profile } from '../../../dev/api-stub/data/profile';
import { renderScreen, replyWithError } from '../../../test/renderScreen';
import { DoctorSummaryScreen } from './DoctorSummaryScreen';

function renderSummary(answers, options) {
  return renderScreen(DoctorSummaryScreen, {
    responses: { 'GET /profile': { ...profile, ...answers } },
    ...options,
  });
}

test('the summary opens in the PDF viewer', async () => {
  const { onNavigate } = await renderSummary();

  await userEvent.press(screen.getByText('Open the PDF'));

  expect(onNavigate).toHaveBeenCalledWith('PdfViewer', {
    path: '/export/doctor-summary',
    title: 'Summary for your doctor',
  });
});

test('listed and typed allergies show together', async () => {
  await renderSummary({ allergies: ['tree_nuts'], otherAllergies: ['Latex'] });

  expect(await screen.findByText('Tree nuts, Latex')).toBeVisible();
});

test.each([
  [null, 'Not answered'],
  [[], 'None'],
])('the medications answer %j shows as "%s"', async (medications, expected) => {
  await renderSummary({ medications });

  expect(
    await screen.findByRole('button', { name: /^Medications/ }),
  ).toHaveTextContent(`Medications${expected}`);
});

test('an answer opens its profile section', async () => {
  const { onNavigate } = await renderSummary();

  await userEvent.press(await screen.findByText('Other allergies'));

  expect(onNavigate).toHaveBeenCalledWith('ProfileSection', {
    sectionId: 'food',
  });
});

test('the PDF stays available when the profile fails to load', async () => {
  await renderSummary(null, {
    responses: { 'GET /profile': replyWithError(500) },
  });
  await screen.findByText('Try again');

  expect(screen.getByRole('button', { name: 'Open the PDF' })).toBeEnabled();
});

test('the PDF is disabled offline', async () => {
  await renderSummary(null, { isOnline: false });

  expect(screen.getByRole('button', { name: 'Open the PDF' })).toBeDisabled();
});

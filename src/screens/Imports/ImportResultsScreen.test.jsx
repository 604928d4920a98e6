import { screen, userEvent } from '@testing-library/react-native';
import { draft, REPORT_ID } from '../../../dev/api-stub/data/imports';
import { pressText } from '../../../test/interactions';
import {
  renderScreen,
  replyNever,
  replyWithError,
} from '../../../test/renderScreen';
import { ImportResultsScreen } from './ImportResultsScreen';

const UPLOAD_ROUTE = 'POST /imports/drafts';
const FILE = { name: 'checkup.csv', size: 100, formPart: 'content' };

async function chooseFile(response, pickFile = async () => FILE) {
  const environment = await renderScreen(ImportResultsScreen, {
    responses: { [UPLOAD_ROUTE]: response },
    services: { documentPicker: { pickFile } },
  });
  await userEvent.press(screen.getByText('Choose a file'));
  return environment;
}

test('a readable file opens the review', async () => {
  const { onNavigate } = await chooseFile(draft);

  expect(onNavigate).toHaveBeenCalledWith('ImportReview', { draft });
});

test('progress shows while the file is read', async () => {
  await chooseFile(replyNever);

  expect(await screen.findByText('Reading your report')).toBeVisible();
});

test('a scanned PDF names the cause', async () => {
  await chooseFile(replyWithError(422, 'scanned_pdf'));

  expect(await screen.findByText(/is a scan or photo/)).toBeVisible();
});

test('an unreadable file offers manual entry', async () => {
  const { onNavigate } = await chooseFile(replyWithError(422, 'scanned_pdf'));

  await pressText('Type the results instead');

  expect(onNavigate).toHaveBeenCalledWith('ManualEntry', undefined);
});

test('a file over 20 MB is refused without an upload', async () => {
  const { api } = await chooseFile(draft, async () => ({ ...FILE, size: 3e7 }));

  expect(await screen.findByText(/larger than 20 MB/)).toBeVisible();
  expect(api.getRequests(UPLOAD_ROUTE)).toEqual([]);
});

test('a file that was already added is not reviewed again', async () => {
  const { onNavigate } = await chooseFile({ ...draft, reportId: REPORT_ID });

  expect(await screen.findByText(/already added this file/)).toBeVisible();
  expect(onNavigate).not.toHaveBeenCalled();
});

test('cancelling the picker uploads nothing', async () => {
  const { api } = await chooseFile(draft, async () => null);

  expect(api.getRequests(UPLOAD_ROUTE)).toEqual([]);
});

test('a picker failure is shown', async () => {
  await chooseFile(draft, () => Promise.reject(new Error('unreadable')));

  expect(await screen.findByText(/phone couldn't open that/)).toBeVisible();
});

test('choosing a file is disabled offline', async () => {
  await renderScreen(ImportResultsScreen, { isOnline: false });

  expect(screen.getByRole('button', { name: /Choose a file/ })).toBeDisabled();
});

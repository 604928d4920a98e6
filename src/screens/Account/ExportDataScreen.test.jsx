import { screen } from '@testing-library/react-native';
import { pendingExport, readyExport } from '../../../dev/api-stub/data/exports';
import { pressButton } from '../../../test/interactions';
import {
  renderScreen,
  replyNever,
  replyWithError,
} from '../../../test/renderScreen';
import { ExportDataScreen } from './ExportDataScreen';

const DOWNLOAD = { status: 200, uri: 'file:///cache/export.zip' };

async function renderExport(latest, options) {
  const files = {
    downloadFile: jest.fn().mockResolvedValue(DOWNLOAD),
    shareFile: jest.fn().mockResolvedValue(),
  };
  const environment = await renderScreen(ExportDataScreen, {
    responses: { 'GET /export': { latest } },
    services: { files },
    ...options,
  });
  return { ...environment, files };
}

test('a skeleton shows while the status loads', async () => {
  await renderExport(null, { responses: { 'GET /export': replyNever() } });

  expect(screen.getByLabelText('Loading')).toBeVisible();
});

test('a failed load offers a retry', async () => {
  await renderExport(null, {
    responses: { 'GET /export': replyWithError(500) },
  });

  expect(await screen.findByText('Try again')).toBeVisible();
});

test('a request shows that the export is being prepared', async () => {
  const { api } = await renderExport(null);
  api.responses['POST /export'] = { latest: pendingExport };
  api.responses['GET /export'] = { latest: pendingExport };

  await pressButton('Request export');

  expect(await screen.findByText('Preparing your export')).toBeVisible();
});

test('a pending export is polled until it fails', async () => {
  const { api } = await renderExport(pendingExport);
  await screen.findByText('Preparing your export');

  api.responses['GET /export'] = {
    latest: { ...pendingExport, status: 'failed' },
  };

  expect(
    await screen.findByText("We couldn't finish your export", undefined, {
      timeout: 4500,
    }),
  ).toBeVisible();
});

test('the daily limit is explained', async () => {
  const { api } = await renderExport(readyExport);
  api.responses['POST /export'] = replyWithError(429, 'export_limit_reached', {
    limit: 3,
  });

  await pressButton('Request a new export');

  expect(await screen.findByText(/3 exports a day/)).toBeOnTheScreen();
});

test('a ready export shows its size', async () => {
  await renderExport(readyExport);

  expect(await screen.findByText('2.4 MB')).toBeVisible();
});

test('a ready export is downloaded and shared', async () => {
  const createdAt = new Date(2027, 0, 10, 12).toISOString();
  const { files } = await renderExport({ ...readyExport, createdAt });

  await pressButton('Save or share');

  expect(files.shareFile).toHaveBeenCalledWith({
    uri: DOWNLOAD.uri,
    fileName: 'markwell-export-2027-01-10.zip',
  });
});

test('a failed download shows an error', async () => {
  const { files } = await renderExport(readyExport);
  files.downloadFile.mockRejectedValue(new Error('reset'));

  await pressButton('Save or share');

  expect(await screen.findByText(/can't reach Markwell/)).toBeOnTheScreen();
});

test('an export that expired on screen shows the expiry notice', async () => {
  const { api, files } = await renderExport(readyExport);
  files.downloadFile.mockResolvedValue({ status: 410 });
  api.responses['GET /export'] = {
    latest: { ...readyExport, status: 'expired' },
  };

  await pressButton('Save or share');

  expect(await screen.findByText('Your last export has expired')).toBeVisible();
});

test('sharing is disabled offline', async () => {
  await renderExport(readyExport, { isOnline: false });

  expect(
    await screen.findByRole('button', { name: 'Save or share' }),
  ).toBeDisabled();
});

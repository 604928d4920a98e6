import { act, screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen';
import { selectToken } from '../../store/session';
import { PdfViewerScreen } from './PdfViewerScreen';

const DOWNLOAD = { status: 200, uri: 'file:///cache/report.pdf' };

async function renderViewer(downloadFile, options) {
  const files = {
    downloadFile,
    shareFile: jest.fn().mockResolvedValue(),
    deleteDownloads: jest.fn().mockResolvedValue(),
  };
  const environment = await renderScreen(PdfViewerScreen, {
    params: { path: '/results/draws/2026-12-12/pdf', title: 'Lipids 1/2' },
    services: { files },
    ...options,
  });
  return { ...environment, files };
}

test("the PDF is downloaded with the member's token", async () => {
  const { files, store } = await renderViewer(
    jest.fn().mockResolvedValue(DOWNLOAD),
  );

  expect(files.downloadFile.mock.calls[0][0].headers).toEqual({
    Authorization: `Bearer ${selectToken(store.getState())}`,
  });
});

test('the downloaded file is shared under a valid file name', async () => {
  const { files } = await renderViewer(jest.fn().mockResolvedValue(DOWNLOAD));

  await userEvent.press(await screen.findByLabelText('Save or share'));

  expect(files.shareFile).toHaveBeenCalledWith({
    uri: DOWNLOAD.uri,
    fileName: 'Lipids 1 2.pdf',
  });
});

test('retrying after a failed download shows the PDF', async () => {
  await renderViewer(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('reset'))
      .mockResolvedValue(DOWNLOAD),
  );

  await userEvent.press(await screen.findByText('Try again'));

  expect(await screen.findByLabelText('Lipids 1/2')).toBeVisible();
});

test('the download starts when the connection returns', async () => {
  const { setOnline } = await renderViewer(
    jest.fn().mockResolvedValue(DOWNLOAD),
    {
      isOnline: false,
    },
  );

  await act(async () => setOnline(true));

  expect(await screen.findByLabelText('Lipids 1/2')).toBeVisible();
});

test('a 401 ends the session', async () => {
  const { store } = await renderViewer(
    jest.fn().mockResolvedValue({ status: 401 }),
  );

  expect(selectToken(store.getState())).toBeFalsy();
});

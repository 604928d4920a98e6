import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderScreen, replyWithError } from '../../../test/renderScreen';
import { selectSessionStatus, selectToken } from '../../store/session';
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

test.each([
  ['unauthorized', 'expired'],
  ['account_deleted', 'deleted'],
])(
  'a 401 with code %s ends the session as %s',
  async (code, expectedStatus) => {
    let finishDownload;
    const { api, store } = await renderViewer(
      () => new Promise(resolve => (finishDownload = resolve)),
    );
    api.responses['GET /account'] = replyWithError(401, code);

    await act(async () => finishDownload({ status: 401 }));

    await waitFor(() =>
      expect(selectSessionStatus(store.getState())).toBe(expectedStatus),
    );
  },
);

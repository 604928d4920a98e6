import { DeviceEventEmitter } from 'react-native';
import { NativeModules } from '../../test/nativeModules';
import { createFiles } from './files';

const { downloadFile } = NativeModules.RNFSManager;

function downloadReport() {
  return createFiles({ apiUrl: 'https://api.test' }).downloadFile({
    path: '/report',
    fileName: 'My results.pdf',
  });
}

test('a download resolves to its status and an encoded file URI', async () => {
  downloadFile.mockResolvedValue({ statusCode: 200 });

  expect(await downloadReport()).toEqual({
    status: 200,
    uri: 'file:///cache/downloads/My%20results.pdf',
  });
});

test('an interrupted download that could resume is rejected', async () => {
  downloadFile.mockImplementation(({ jobId }) => {
    DeviceEventEmitter.emit('DownloadResumable', { jobId });
    return new Promise(() => {});
  });

  await expect(downloadReport()).rejects.toThrow('interrupted');
});

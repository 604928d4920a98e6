import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { REQUEST_TIMEOUT_MS } from '../api/httpClient';

const DOWNLOAD_DIRECTORY = `${RNFS.CachesDirectoryPath}/downloads`;

function transferFile(options) {
  return new Promise((resolve, reject) => {
    RNFS.downloadFile({
      ...options,
      cacheable: false,
      connectionTimeout: REQUEST_TIMEOUT_MS,
      readTimeout: REQUEST_TIMEOUT_MS,
      // On iOS, an interrupted download that could resume calls this and never settles `promise`.
      resumable: () =>
        reject(
          new Error(`The download of ${options.fromUrl} was interrupted.`),
        ),
    }).promise.then(resolve, reject);
  });
}

/** Downloads stream to the cache directory, so a large export never passes through JavaScript. */
export function createFiles({ apiUrl }) {
  return {
    /** Resolves to `{ status, uri }` for any HTTP response, and rejects without one. */
    async downloadFile({ path, fileName, headers }) {
      await RNFS.mkdir(DOWNLOAD_DIRECTORY);
      const toFile = `${DOWNLOAD_DIRECTORY}/${fileName}`;
      const { statusCode } = await transferFile({
        fromUrl: `${apiUrl}${path}`,
        toFile,
        headers,
      });
      return { status: statusCode, uri: encodeURI(`file://${toFile}`) };
    },

    async shareFile({ uri, fileName }) {
      await Share.open({
        url: uri,
        title: fileName,
        failOnCancel: false,
        // Android writes a data: URI to a file, and the library can share only from the internal cache.
        useInternalStorage: true,
      });
    },

    async shareText({ title, message }) {
      await Share.open({ title, subject: title, message, failOnCancel: false });
    },

    async deleteDownloads() {
      if (await RNFS.exists(DOWNLOAD_DIRECTORY)) {
        await RNFS.unlink(DOWNLOAD_DIRECTORY);
      }
    },
  };
}

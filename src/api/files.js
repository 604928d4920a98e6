import { selectToken } from '../store/session';
import { baseApi } from './baseApi';
import { toApiError } from './errors';

const ERROR_CODES = { 403: 'forbidden', 404: 'not_found', 410: 'not_found' };
const RESERVED_CHARACTERS = /[\\/:*?"<>|%#]/g;

async function downloadFile({ path, fileName }, { dispatch, extra, getState }) {
  const token = selectToken(getState());
  const safeFileName = fileName.replace(RESERVED_CHARACTERS, ' ');
  let download;
  try {
    download = await extra.files.downloadFile({
      path,
      fileName: safeFileName,
      headers: { Authorization: `Bearer ${token}` },
    });
  } catch (error) {
    return { error: toApiError(error) };
  }
  const { status, uri } = download;
  if (status === 200) {
    return { data: { uri, fileName: safeFileName } };
  }
  if (status === 401) {
    // A download has no error code, so the account's request finds out why the session ended.
    dispatch(baseApi.util.invalidateTags(['Account']));
  }
  return { error: { status, code: ERROR_CODES[status] ?? 'unexpected' } };
}

const filesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    // A mutation, because the system may empty the cache directory that the result points to.
    downloadFile: build.mutation({ queryFn: downloadFile }),
  }),
});

/** The trigger takes `{ path, fileName }` and yields the `{ uri, fileName }` of `files.shareFile`. */
export const { useDownloadFileMutation } = filesApi;

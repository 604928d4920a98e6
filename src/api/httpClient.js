import axios from 'axios';

export const REQUEST_TIMEOUT_MS = 15000;

export function createHttpClient(apiUrl) {
  return axios.create({
    baseURL: apiUrl,
    // A request's url is always relative, so the bearer token cannot reach another host.
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    // Serializes arrays as `code=a&code=b`, the format that Flask parses.
    paramsSerializer: { indexes: null },
  });
}

import i18n, { NAMESPACES } from '../i18n';

/**
 * @typedef {object} ApiError
 * @property {number | null} status HTTP status, or null when no response arrived.
 * @property {string} code The server's error code, `timeout` or `network_error`.
 * @property {string} [message]
 * @property {object} [details]
 */

/** @returns {ApiError} */
export function toApiError({ response, code }) {
  if (!response) {
    return {
      status: null,
      code: code === 'ETIMEDOUT' ? 'timeout' : 'network_error',
    };
  }
  const body = response.data;
  return {
    status: response.status,
    code: body?.code ?? 'unknown',
    message: body?.message,
    details: body?.details,
  };
}

export function isLapsedError(error) {
  return error?.status === 403 && error.code === 'membership_lapsed';
}

/** Returns the translation of `errors.<code>` from any namespace. `error.message` is for programmers. */
export function getErrorMessage(error) {
  return i18n.t([`errors.${error?.code}`, 'errors.unexpected'], {
    ns: NAMESPACES,
    replace: error?.details ?? {},
  });
}

/**
 * Marks the fields that a validation response names, through react-hook-form's `setError`.
 * Returns whether one of `fieldNames` was among them.
 */
export function applyFieldErrors(error, setError, fieldNames) {
  const invalidNames = fieldNames.filter(
    name => error?.details?.fields?.[name],
  );
  invalidNames.forEach(name =>
    setError(name, { type: 'server', message: i18n.t('form.invalid') }),
  );
  return invalidNames.length > 0;
}

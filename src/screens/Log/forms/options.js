import i18n from '../../../i18n';

export const MAX_NAME_LENGTH = 120;

/** Returns the choices of one of log.json's maps from API value to label. */
export function listOptions(key) {
  const labels = i18n.t(key, { ns: 'log', returnObjects: true });
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

export function toOptionalText(text) {
  return text?.trim() || null;
}

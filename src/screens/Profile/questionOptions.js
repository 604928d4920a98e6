import i18n from '../../i18n';

/**
 * Returns a question's `{ value, label }` options from `profile.json`. `options` maps the
 * server's enum values to labels; `suggestions` lists answers that are stored as text.
 */
export function getQuestionOptions(name) {
  const { options = {}, suggestions = [] } = i18n.t(
    `profile:questions.${name}`,
    { returnObjects: true },
  );
  return [
    ...Object.entries(options).map(([value, label]) => ({ value, label })),
    ...suggestions.map(label => ({ value: label, label })),
  ];
}

export function getOptionLabel(name, value) {
  return (
    getQuestionOptions(name).find(option => option.value === value)?.label ??
    value
  );
}

/** Adds typed text to a list answer, without duplicates. Text that names an option selects it. */
export function addListEntry(name, entries, text = '') {
  const typedEntry = text.trim().replace(/\s+/g, ' ');
  const isSameText = other => other.toLowerCase() === typedEntry.toLowerCase();
  if (typedEntry === '') {
    return entries;
  }
  if (isSameText(i18n.t('profile:list.none'))) {
    return entries ?? [];
  }
  const entry =
    getQuestionOptions(name).find(option => isSameText(option.label))?.value ??
    entries?.find(isSameText) ??
    typedEntry;
  return [...new Set([...(entries ?? []), entry])];
}

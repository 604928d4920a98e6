import i18n from '../../i18n';

/** react-hook-form's `required` accepts text that is only spaces. */
export const NOT_BLANK_RULES = {
  validate: text => Boolean(text?.trim()) || i18n.t('form.required'),
};

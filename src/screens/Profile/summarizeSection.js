import i18n from '../../i18n';
import { formatHeight, formatWeight } from '../../utils/bodyUnits';
import { formatLongDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { toFormValues } from './formValues';
import { getOptionLabel } from './questionOptions';
import { getApplicableQuestions } from './sections';

function formatAnswer({ name, type }, value, unitSystem) {
  switch (type) {
    case 'units':
      return null;
    case 'birthDate':
      return formatLongDate(value);
    case 'height':
      return formatHeight(value, unitSystem);
    case 'weight':
      return formatWeight(value, unitSystem);
    default: {
      const labels = [value].flat().map(entry => getOptionLabel(name, entry));
      const answer =
        labels.length > 0 ? labels.join(', ') : i18n.t('profile:list.none');
      return i18n.t([`profile:questions.${name}.summary`, 'profile:answer'], {
        answer,
      });
    }
  }
}

/** One line of text with a section's answers. */
export function summarizeSection(section, profile) {
  const values = toFormValues(profile);
  const answers = getApplicableQuestions(section, profile)
    .filter(question => values[question.name] !== null)
    .map(question =>
      formatAnswer(question, values[question.name], profile.unitSystem),
    );
  return joinDetails(...answers) || i18n.t('profile:unanswered');
}

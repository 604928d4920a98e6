/** Conversions between the API's profile and the questionnaire's form values. */
import {
  fromKilograms,
  toCentimeters,
  toFeetAndInches,
  toKilograms,
} from '../../utils/bodyUnits';
import { addListEntry, getQuestionOptions } from './questionOptions';
import { getApplicableQuestions, SECTIONS } from './sections';

const LIST_QUESTION_NAMES = SECTIONS.flatMap(section => section.questions)
  .filter(question => question.type === 'list')
  .map(question => question.name);

/** The form's values for a height and weight, in both unit systems. */
export function toBodyValues({ heightCm, weightKg }) {
  const { feet = null, inches = null } = heightCm
    ? toFeetAndInches(heightCm)
    : {};
  return {
    heightCm,
    feet,
    inches,
    weightKg,
    weightLb: weightKg ? fromKilograms(weightKg, 'us') : null,
  };
}

/** The metric height and weight. An unedited US value keeps its metric source, so rounding never drifts. */
export function readBodyValues({
  unitSystem,
  heightCm,
  weightKg,
  feet,
  inches,
  weightLb,
}) {
  if (unitSystem !== 'us') {
    return { heightCm, weightKg };
  }
  const unedited = toBodyValues({ heightCm, weightKg });
  const editedHeightCm = feet
    ? toCentimeters({ feet, inches: inches ?? 0 })
    : null;
  const editedWeightKg = weightLb ? toKilograms(weightLb, 'us') : null;
  return {
    heightCm:
      feet === unedited.feet && inches === unedited.inches
        ? heightCm
        : editedHeightCm,
    weightKg: weightLb === unedited.weightLb ? weightKg : editedWeightKg,
  };
}

/** `drafts` holds the text that is typed into each list question but not yet added. */
export function toFormValues(profile) {
  const { allergies, otherAllergies } = profile;
  return {
    ...profile,
    ...toBodyValues(profile),
    allergies:
      allergies || otherAllergies
        ? [...(allergies ?? []), ...(otherAllergies ?? [])]
        : null,
    drafts: Object.fromEntries(LIST_QUESTION_NAMES.map(name => [name, ''])),
  };
}

function splitAllergies(entries) {
  const allergens = getQuestionOptions('allergies').map(option => option.value);
  return {
    allergies: entries && entries.filter(entry => allergens.includes(entry)),
    otherAllergies:
      entries && entries.filter(entry => !allergens.includes(entry)),
  };
}

function readAnswer({ name, type }, values) {
  switch (type) {
    case 'name':
      return values[name].trim();
    case 'height':
    case 'weight':
      return readBodyValues(values)[name];
    case 'list':
      return addListEntry(name, values[name], values.drafts[name]);
    default:
      return values[name];
  }
}

/** Returns the `PATCH /profile` body for one section. */
export function toAnswers(section, values) {
  const answers = Object.fromEntries(
    getApplicableQuestions(section, values).map(question => [
      question.name,
      readAnswer(question, values),
    ]),
  );
  return {
    ...answers,
    ...('allergies' in answers && splitAllergies(answers.allergies)),
    ...(answers.sexAtBirth === 'male' && {
      pregnancyStatus: null,
      cycleStatus: null,
    }),
  };
}

/** Turns a member's record into the `{ label, value }` rows of a `FactList`. */
import i18n from '../../i18n';
import { formatHeight, formatWeight } from '../../utils/bodyUnits';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../Results/resultText';
import { formatCompactValue, formatProviders } from '../Wearables/metrics';

const t = i18n.getFixedT(null, 'reviews');

function formatOption(question, option) {
  return option && t(`profile:questions.${question}.options.${option}`);
}

/** A skipped question (null) must not read as "None" (an empty list). */
function formatList(items, separator = ', ') {
  return items && (items.join(separator) || t('facts.none'));
}

function formatFoodAllergies({ allergies, otherAllergies }) {
  const names = [
    ...(allergies ?? []).map(allergen => formatOption('allergies', allergen)),
    ...(otherAllergies ?? []),
  ];
  return allergies || names.length > 0 ? formatList(names) : null;
}

function buildFacts(valuesByKey) {
  return Object.entries(valuesByKey).map(([key, value]) => ({
    label: t(`facts.${key}`),
    value: value || t('facts.unanswered'),
  }));
}

export function listMedicationFacts({ profile }) {
  return buildFacts({
    medications: formatList(profile.medications, '\n'),
    supplements: formatList(profile.supplements, '\n'),
    medicationAllergies: formatList(profile.medicationAllergies),
    foodAllergies: formatFoodAllergies(profile),
  });
}

export function listProfileFacts({ profile, email }) {
  return buildFacts({
    conditions: formatList(profile.conditions),
    ...(profile.sexAtBirth === 'female' && {
      pregnancy: formatOption('pregnancyStatus', profile.pregnancyStatus),
      cycle: formatOption('cycleStatus', profile.cycleStatus),
    }),
    symptoms: formatList(profile.symptoms),
    familyHistory: formatList(profile.familyHistory),
    body: joinDetails(
      profile.heightCm && formatHeight(profile.heightCm, 'metric'),
      profile.weightKg && formatWeight(profile.weightKg, 'metric'),
    ),
    diet: formatOption('diet', profile.diet),
    activity: formatOption('activityLevel', profile.activityLevel),
    smoking: formatOption('smokingStatus', profile.smokingStatus),
    alcohol: formatOption('alcoholUse', profile.alcoholUse),
    dob: formatDate(profile.dob),
    contact: joinDetails(profile.firstName, email),
  });
}

export function listWearableFacts({ wearables }) {
  return wearables.map(({ metric, value, dayCount, sources }) => ({
    label: joinDetails(
      t(`wearables:metrics.${metric}`),
      t('facts.average', { count: dayCount }),
      formatProviders(sources),
    ),
    value: formatCompactValue(metric, value),
  }));
}

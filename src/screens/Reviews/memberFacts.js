/** Turns a member's record into the `{ label, value }` rows of a `FactList`. */
import i18n from '../../i18n';
import { formatHeight, formatWeight } from '../../utils/bodyUnits';
import {
  formatDuration,
  formatLongDate,
  formatShortDate,
} from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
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

function describeSubstance({
  type,
  name,
  amount,
  unit,
  lastTakenAt,
  entryCount,
}) {
  return {
    label: joinDetails(
      t(`facts.logged.${type}`),
      t('facts.entries', {
        count: entryCount,
        date: formatShortDate(lastTakenAt),
      }),
    ),
    // Rounding would misreport a small dose, so the amount is shown as logged.
    value: `${name} ${t(`facts.doses.${unit}`, { amount })}`,
  };
}

function describeCheckIn({ date, energy, mood, sleepQuality, symptoms }) {
  const ratings = t('facts.ratings', { energy, mood, sleepQuality });
  return {
    label: t('facts.checkIn', { date: formatShortDate(date) }),
    value: [ratings, symptoms.join(', ')].filter(Boolean).join('\n'),
  };
}

export function listMedicationFacts({ profile, loggedSubstances }) {
  const profileFacts = buildFacts({
    medications: formatList(profile.medications, '\n'),
    supplements: formatList(profile.supplements, '\n'),
    medicationAllergies: formatList(profile.medicationAllergies),
    foodAllergies: formatFoodAllergies(profile),
  });
  return [...profileFacts, ...loggedSubstances.map(describeSubstance)];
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
    dob: formatLongDate(profile.dob),
    contact: joinDetails(profile.firstName, email),
  });
}

export function listDailyFacts({ logTotals, checkIns }) {
  const { workoutCount, workoutMinutes, meanWeightKg, meanSleepMinutes } =
    logTotals;
  const totals = {
    workouts:
      workoutCount &&
      joinDetails(
        formatNumber(workoutCount, 0),
        formatDuration(workoutMinutes),
      ),
    meanWeight: meanWeightKg && formatWeight(meanWeightKg, 'metric'),
    meanSleep: meanSleepMinutes && formatDuration(meanSleepMinutes),
  };
  const loggedTotals = Object.entries(totals).filter(([, value]) => value);
  return [
    ...checkIns.map(describeCheckIn),
    ...buildFacts(Object.fromEntries(loggedTotals)),
  ];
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

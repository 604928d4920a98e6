/** The API uses kilograms and centimeters. `unitSystem` is `metric` or `us`. */
import i18n from '../i18n';
import { formatNumber, roundNumber } from './numbers';

const KILOGRAMS_PER_POUND = 0.45359237;
const CENTIMETERS_PER_INCH = 2.54;

export function getWeightUnit(unitSystem) {
  return i18n.t(
    unitSystem === 'us' ? 'bodyUnits.pounds' : 'bodyUnits.kilograms',
  );
}

export function fromKilograms(weightKg, unitSystem) {
  return roundNumber(
    unitSystem === 'us' ? weightKg / KILOGRAMS_PER_POUND : weightKg,
    1,
  );
}

export function toKilograms(weight, unitSystem) {
  return roundNumber(
    unitSystem === 'us' ? weight * KILOGRAMS_PER_POUND : weight,
    2,
  );
}

/** "64.2 kg" or "141.5 lb" */
export function formatWeight(weightKg, unitSystem) {
  return `${formatNumber(fromKilograms(weightKg, unitSystem))} ${getWeightUnit(unitSystem)}`;
}

export function toFeetAndInches(heightCm) {
  const totalInches = Math.round(heightCm / CENTIMETERS_PER_INCH);
  return { feet: Math.floor(totalInches / 12), inches: totalInches % 12 };
}

export function toCentimeters({ feet, inches }) {
  return roundNumber((feet * 12 + inches) * CENTIMETERS_PER_INCH, 1);
}

/** "168 cm" or "5 ft 6 in" */
export function formatHeight(heightCm, unitSystem) {
  if (unitSystem !== 'us') {
    return i18n.t('bodyUnits.metricHeight', {
      centimeters: formatNumber(heightCm, 0),
    });
  }
  return i18n.t('bodyUnits.usHeight', toFeetAndInches(heightCm));
}

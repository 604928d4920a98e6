import { set } from 'date-fns';
import { parseDate, toDateString } from '../../../utils/dates';
import { mealForm } from './mealForm';
import { toOptionalText } from './options';
import { peptideForm } from './peptideForm';
import { sleepForm } from './sleepForm';
import { supplementForm } from './supplementForm';
import { weightForm } from './weightForm';
import { workoutForm } from './workoutForm';

/** Each form has `Fields`, `toValues(payload, unitSystem)` and `toPayload(values, unitSystem)`. */
export const FORMS = {
  workout: workoutForm,
  meal: mealForm,
  weight: weightForm,
  supplement: supplementForm,
  sleep: sleepForm,
  peptide: peptideForm,
};

/** Returns the local time of day of `time`, on `day`. */
export function combineDayAndTime({ day, time }) {
  // Rebuilding the date would move a time in the repeated hour of a daylight saving change.
  if (toDateString(time) === day) {
    return parseDate(time);
  }
  const date = parseDate(day);
  return set(parseDate(time), {
    year: date.getFullYear(),
    month: date.getMonth(),
    date: date.getDate(),
  });
}

/** `entry` is undefined for a new entry. */
export function toFormValues(category, entry, unitSystem) {
  const at = entry?.at ?? new Date().toISOString();
  return {
    ...FORMS[category].toValues(entry?.payload ?? {}, unitSystem),
    type: entry?.type ?? category,
    day: toDateString(at),
    time: at,
    note: entry?.payload.note ?? '',
    photo: entry?.photoId ? { id: entry.photoId } : null,
  };
}

export function toEntryFields(category, values, unitSystem) {
  return {
    type: values.type,
    at: combineDayAndTime(values).toISOString(),
    payload: {
      ...FORMS[category].toPayload(values, unitSystem),
      note: toOptionalText(values.note),
    },
    photoId: values.photo?.id ?? null,
  };
}

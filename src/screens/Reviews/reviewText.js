import i18n from '../../i18n';
import { convertToPlainText } from '../Advisor/markdown';

const t = i18n.getFixedT(null, 'reviews');

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;
const MAX_DISPLAYED_HOURS = 48;

/** "Female, 41" */
export function formatMember({ sexAtBirth, age }) {
  const sex = t(`profile:questions.sexAtBirth.options.${sexAtBirth}`);
  return t('member', { sex, age });
}

/** "12 min", "19 h" or "3 days" */
export function formatWaitingTime(minutes) {
  const hours = Math.floor(minutes / MINUTES_PER_HOUR);
  if (hours === 0) {
    return t('waiting.minutes', { minutes: Math.max(minutes, 1) });
  }
  return hours < MAX_DISPLAYED_HOURS
    ? t('waiting.hours', { hours })
    : t('waiting.days', { days: Math.floor(hours / HOURS_PER_DAY) });
}

/** `label` with its `count`, or alone when the count is zero or unknown. */
export function appendCount(label, count) {
  return count ? t('withCount', { label, count }) : label;
}

export function joinSegments(segments) {
  return segments.map(segment => segment.text).join('');
}

/** Only an advisor answer is Markdown; steps and meal plans are plain text already. */
export function getEditableText({ itemType, draft }) {
  const text = joinSegments(draft.text);
  return itemType === 'message' ? convertToPlainText(text) : text;
}

/** Wraps the first line in Markdown's `**` markers. A step's first line is its title. */
export function markFirstLineBold(segments) {
  const lastTitleIndex = segments.findIndex(({ text }) => text.includes('\n'));
  return segments.map((segment, index) => {
    const text =
      index === lastTitleIndex
        ? segment.text.replace('\n', '**\n')
        : segment.text;
    return { ...segment, text: index === 0 ? `**${text}` : text };
  });
}

/** Splits `segments` at Markdown's `**` markers, which it replaces with `isBold`. */
export function applyBoldMarkers(segments) {
  let isBold = false;
  return segments.flatMap(segment =>
    segment.text.split('**').map((text, index) => {
      isBold = index > 0 ? !isBold : isBold;
      return { ...segment, text, isBold };
    }),
  );
}

/** Replaces Markdown's list markers with bullets. A marker starts a line, not merely a segment. */
export function applyListMarkers(segments) {
  return segments.map((segment, index) => {
    const startsLine = index === 0 || segments[index - 1].text.endsWith('\n');
    const text = segment.text.replace(/^[-*] /gm, (marker, offset) =>
      offset > 0 || startsLine ? '•  ' : marker,
    );
    return { ...segment, text };
  });
}

import { format } from 'date-fns/format';

import { getMonthKey, getMonthStart, getYear, parseCalendarDate } from '../domain/dates';
import { getHalfName } from '../domain/halfYears';
import { t } from '.';
import datePatterns from './en/datePatterns.json';

const numberFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 2 });

export function formatNumber(value) {
  return numberFormat.format(value);
}

export function formatHours(hours) {
  return t('common.hours', { hours: formatNumber(hours) });
}

export function formatSignedHours(hours) {
  if (hours === 0) {
    return formatHours(0);
  }
  return `${hours > 0 ? '+' : '−'}${formatHours(Math.abs(hours))}`;
}

/** Formats a calendar date. `patternName` is a key of datePatterns.json. */
export function formatDate(date, patternName = 'medium') {
  return format(parseCalendarDate(date), datePatterns[patternName]);
}

/** Formats an ISO timestamp in the local time zone. */
export function formatTimestamp(timestamp, patternName = 'medium') {
  return format(new Date(timestamp), datePatterns[patternName]);
}

/** Formats a date with its weekday if it is in the year of `today`, and otherwise with its year. */
export function formatCompactDate(date, today) {
  return formatDate(date, getYear(date) === getYear(today) ? 'shortWithWeekday' : 'medium');
}

export function formatMonth(monthKey, patternName = 'monthAndYear') {
  return formatDate(getMonthStart(monthKey), patternName);
}

/** Formats a range such as "10–16 Mar 2025". With `today`, it omits the current year. */
export function formatDateRange(startDate, endDate, today) {
  if (getYear(startDate) !== getYear(endDate)) {
    return `${formatDate(startDate)} – ${formatDate(endDate)}`;
  }
  const isCurrentYear = today !== undefined && getYear(today) === getYear(endDate);
  const endText = formatDate(endDate, isCurrentYear ? 'short' : 'medium');
  if (startDate === endDate) {
    return endText;
  }
  return getMonthKey(startDate) === getMonthKey(endDate)
    ? `${formatDate(startDate, 'day')}–${endText}`
    : `${formatDate(startDate, 'short')} – ${endText}`;
}

export function formatHalfYear(halfYearKey) {
  return `${getHalfName(halfYearKey)} ${getYear(halfYearKey)}`;
}

/** Joins items as "a, b and c". */
export function formatList(items) {
  if (items.length === 1) {
    return items[0];
  }
  return t('common.list', { items: items.slice(0, -1).join(', '), lastItem: items.at(-1) });
}

/** Joins the non-empty `parts` of a caption. */
export function joinCaption(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty `parts` of a screen reader label. */
export function joinLabel(parts) {
  return parts.filter(Boolean).join(', ');
}

/** Joins the non-empty `lines` of a text. */
export function joinLines(lines) {
  return lines.filter(Boolean).join('\n');
}

/** Joins the non-empty `sentences` of a paragraph. */
export function joinSentences(sentences) {
  return sentences.filter(Boolean).join(' ');
}

import { isExclusiveType } from '../domain/entryTypes';
import { t } from '.';
import { formatDate, joinLabel } from './format';

const TYPE_NAMES = t('entryTypes', { returnObjects: true });

function describeEntry({ type, hours }) {
  const typeName = TYPE_NAMES[type].toLowerCase();
  return isExclusiveType(type) || hours === 0
    ? typeName
    : t('calendar.spoken.entryWithHours', { typeName, count: hours });
}

/** Returns the screen reader label of a day. */
export function describeDay(day) {
  return joinLabel([
    formatDate(day.date, 'full'),
    t('calendar.spoken.shift', { shift: day.shift }),
    day.isOwnShift && t('calendar.ownShift'),
    day.holidayName && t(`holidays.${day.holidayName}`),
    ...day.entries.map(describeEntry),
    day.note && t('calendar.spoken.note'),
  ]);
}

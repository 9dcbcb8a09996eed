import { ENTRY_TYPE_ICONS } from '../../components/entryTypeIcons';
import { isEventType, isExclusiveType } from '../../domain/entryTypes';
import { t } from '../../i18n';
import { formatHours } from '../../i18n/format';

export const NOTE_ICON = 'note-text';
export const HOLIDAY_ICON = 'flag-variant';

export function createTypeBadge(type, label) {
  return { icon: ENTRY_TYPE_ICONS[type], tone: type, label };
}

function getEntryBadgeLabel({ type, hours, label }) {
  const typeName = t(`entryTypes.${type}`);
  return isExclusiveType(type) || isEventType(type)
    ? (label ?? typeName)
    : `${typeName} ${formatHours(hours)}`;
}

/** Returns Badge props for each entry of `day`, its public holiday and its note. */
export function listDayBadges({ entries, holidayName, note }) {
  return [
    ...entries.map((entry) => createTypeBadge(entry.type, getEntryBadgeLabel(entry))),
    holidayName && { icon: HOLIDAY_ICON, tone: 'error', label: t(`holidays.${holidayName}`) },
    note && { icon: NOTE_ICON, label: note },
  ].filter(Boolean);
}

import { CONDITIONS } from '../../domain/equipment';
import { t } from '../../i18n';
import { formatDate, joinCaption } from '../../i18n/format';
import { describeDeadline, DUE_STATUS_TONES } from '../describeDeadline';

export const CHECK_STATUS_TONES = {
  ...DUE_STATUS_TONES,
  neverChecked: 'warning',
  noInterval: 'muted',
};

export const CONDITION_OPTIONS = CONDITIONS.map((value) => ({
  value,
  label: t(`equipment.conditions.${value}`),
}));

export function describeLocation({ callSign, location }) {
  return joinCaption([callSign, location]);
}

export function getItemSearchFields(item) {
  return [item.name, item.serial, describeLocation(item)];
}

export function describeCheck({ checkStatus, nextCheck, lastCheck }, today) {
  switch (checkStatus) {
    case 'noInterval':
      return lastCheck
        ? t('equipment.checkedOn', { date: formatDate(lastCheck) })
        : t('equipment.noInterval');
    case 'neverChecked':
      return t('equipment.neverChecked');
    case 'notDue':
      return t('equipment.nextCheck', { date: formatDate(nextCheck) });
    default:
      return describeDeadline(nextCheck, today);
  }
}

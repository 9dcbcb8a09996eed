import { findLatestReading } from '../../domain/vehicleLogs';
import { t } from '../../i18n';
import { formatOdometer } from './describeLog';

/** Lists the key data of a vehicle as `{ label, value }`, with a dash for a missing value. */
export function listKeyData({ plate, year, seats }, logs) {
  const latestReading = findLatestReading(logs);
  return [
    [t('vehicles.plate'), plate || null],
    [t('vehicles.year'), year],
    [t('vehicles.seats'), seats],
    [t('log.odometer'), latestReading && formatOdometer(latestReading)],
  ].map(([label, value]) => ({ label, value: String(value ?? t('common.noValue')) }));
}

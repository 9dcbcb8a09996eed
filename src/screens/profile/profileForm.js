import { z } from 'zod';

import { addFieldRules } from '../../components/form/fieldSchemas';
import { identitySchema, rotationSchema } from '../../components/profile/profileSchema';
import { calendarDateSchema } from '../../domain/schemas';
import { addTransfer, correctOwnShift, listTransfers } from '../../domain/transfers';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';

export const SHIFT_CHANGE_KINDS = ['transfer', 'correction'];

function isTransfer(settings, { ownShift, shiftChangeKind }) {
  return ownShift !== settings.ownShift && shiftChangeKind === 'transfer';
}

export function createProfileFormSchema(settings) {
  const schema = identitySchema.extend({
    ...rotationSchema.shape,
    shiftChangeKind: z.enum(SHIFT_CHANGE_KINDS),
    transferDate: calendarDateSchema,
  });
  const lastTransfer = listTransfers(settings).at(-1);
  return addFieldRules(schema, (values) => ({
    transferDate:
      isTransfer(settings, values) &&
      lastTransfer &&
      values.transferDate <= lastTransfer.startDate &&
      t('transfers.tooEarly', { date: formatDate(lastTransfer.startDate) }),
  }));
}

/** Returns `settings` updated with the form's `values`. */
export function applyProfileValues(settings, values) {
  const { ownShift, shiftChangeKind, transferDate, ...profile } = values;
  return isTransfer(settings, values)
    ? addTransfer({ ...settings, ...profile }, { toShift: ownShift, startDate: transferDate })
    : correctOwnShift({ ...settings, ...profile }, ownShift);
}

import { useWatch } from 'react-hook-form';

import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { DateField } from '../form/DateField';
import { RotationPreview } from './RotationPreview';
import { ShiftField } from './ShiftField';

/** The fields of `rotationSchema`, with a live preview for `ownShift`. */
export function RotationFields({ control, ownShift }) {
  const { rotationRefDate, rotationRefShift } = useWatch({ control });
  return (
    <>
      <DateField
        control={control}
        name="rotationRefDate"
        label={t('profileFields.referenceDate')}
        formatValue={(date) => formatDate(date, 'full')}
      />
      <ShiftField
        control={control}
        name="rotationRefShift"
        label={t('profileFields.referenceShift')}
      />
      <RotationPreview settings={{ ownShift, rotationRefDate, rotationRefShift }} />
    </>
  );
}

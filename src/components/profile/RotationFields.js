import { useWatch } from 'react-hook-form';

import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { DateField } from '../form/DateField';
import { RotationPreview } from './RotationPreview';
import { ShiftField } from './ShiftField';

/** The fields of `rotationSchema`, with a live preview for the own shift and transfers in `profile`. */
export function RotationFields({ control, profile }) {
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
      <RotationPreview settings={{ ...profile, rotationRefDate, rotationRefShift }} />
    </>
  );
}

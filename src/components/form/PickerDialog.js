import { useState } from 'react';

import { t } from '../../i18n';
import { Dialog } from '../overlay/Dialog';

/** Hosts an inline picker, `renderPicker(value, setValue)`, and confirms its value on Done. */
export function PickerDialog({ title, initialValue, renderPicker, onConfirm, onDismiss }) {
  const [value, setValue] = useState(initialValue);
  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      actions={[
        { label: t('common.cancel'), onPress: onDismiss },
        { label: t('common.done'), onPress: () => onConfirm(value) },
      ]}
    >
      {renderPicker(value, setValue)}
    </Dialog>
  );
}

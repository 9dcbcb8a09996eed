import { useRef } from 'react';
import { View } from 'react-native';

import { t } from '../../i18n';
import { layout } from '../../theme/layout';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../overlay/Sheet';
import { useToastDismissal } from '../overlay/toasts';
import { DeleteButton } from './DeleteButton';
import { useFormSubmit } from './useFormSubmit';

/**
 * A sheet with Cancel and Save that closes after `onSave(values)` or the optional `onDelete()`
 * resolves. `summary` stays visible above the buttons.
 */
export function FormSheet({
  form,
  summary,
  failureMessage,
  isSubmitDisabled,
  onSave,
  onDelete,
  deleteLabel,
  submitLabel = t('common.save'),
  ...sheetProps
}) {
  const sheetRef = useRef(null);
  const closeSheet = () => sheetRef.current?.close();
  useToastDismissal();
  const { submitForm, isBusy, errorMessage } = useFormSubmit(form, {
    onSave,
    onSaved: closeSheet,
    failureMessage,
  });

  return (
    <Sheet
      ref={sheetRef}
      isDirty={form.formState.isDirty}
      headerAction={
        onDelete && <DeleteButton label={deleteLabel} onDelete={onDelete} onDeleted={closeSheet} />
      }
      footer={
        <>
          {errorMessage ? <Notice tone="error" message={errorMessage} /> : summary}
          <View style={layout.row}>
            <Button
              mode="outlined"
              label={t('common.cancel')}
              onPress={() => sheetRef.current.requestClose()}
              style={layout.grow}
            />
            <Button
              label={errorMessage ? t('common.retry') : submitLabel}
              isBusy={isBusy}
              disabled={isSubmitDisabled}
              onPress={submitForm}
              style={layout.grow}
            />
          </View>
        </>
      }
      {...sheetProps}
    />
  );
}

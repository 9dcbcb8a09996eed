import { useRef } from 'react';
import { View } from 'react-native';

import { t } from '../../i18n';
import { layout } from '../../theme/layout';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { Sheet } from '../overlay/Sheet';
import { useAction } from '../useAction';
import { useFormSubmit } from './useFormSubmit';

/**
 * A sheet with Cancel and Save that closes once `onSave(values)` resolves. With `onDelete` it has a
 * delete button, and closes if `onDelete` resolves to true. `summary` stays above the buttons.
 */
export function FormSheet({
  form,
  summary,
  onSave,
  onDelete,
  deleteLabel,
  submitLabel = t('common.save'),
  ...sheetProps
}) {
  const sheetRef = useRef(null);
  const closeSheet = () => sheetRef.current?.close();
  const { submitForm, isBusy, errorMessage } = useFormSubmit(form, { onSave, onSaved: closeSheet });
  const [handleDelete, isDeleting] = useAction(async () => {
    if (await onDelete()) {
      closeSheet();
    }
  });

  return (
    <Sheet
      ref={sheetRef}
      isDirty={form.formState.isDirty}
      headerAction={
        onDelete && (
          <IconButton
            icon="trash-can-outline"
            tone="error"
            label={deleteLabel}
            isBusy={isDeleting}
            onPress={handleDelete}
          />
        )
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

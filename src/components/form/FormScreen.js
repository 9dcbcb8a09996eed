import { useNavigation } from '@react-navigation/native';

import { t } from '../../i18n';
import { Button } from '../Button';
import { Header } from '../Header';
import { useDialogs } from '../overlay/ChoiceDialogProvider';
import { useToastDismissal } from '../overlay/toasts';
import { Screen } from '../Screen';
import { DeleteButton } from './DeleteButton';
import { FormLayout } from './FormLayout';
import { useFormSubmit } from './useFormSubmit';
import { useLeaveGuard } from './useLeaveGuard';

/** A full-screen form that closes after `onSave(values)` or the optional `onDelete()` resolves. */
export function FormScreen({
  title,
  form,
  summary,
  submitLabel,
  deleteLabel,
  confirmSave,
  onSave,
  onDelete,
  children,
}) {
  const navigation = useNavigation();
  const { confirmDiscard } = useDialogs();
  const leaveScreen = useLeaveGuard(form.formState.isDirty, confirmDiscard);
  useToastDismissal();
  const { submitForm, isBusy, errorMessage } = useFormSubmit(form, {
    confirmSave,
    onSave,
    onSaved: leaveScreen,
  });
  return (
    <Screen>
      <Header title={title} onClose={navigation.goBack}>
        {onDelete && (
          <DeleteButton label={deleteLabel} onDelete={onDelete} onDeleted={leaveScreen} />
        )}
      </Header>
      <FormLayout
        errorMessage={errorMessage}
        summary={summary}
        footer={
          <Button
            label={errorMessage ? t('common.retry') : submitLabel}
            isBusy={isBusy}
            onPress={submitForm}
          />
        }
      >
        {children}
      </FormLayout>
    </Screen>
  );
}

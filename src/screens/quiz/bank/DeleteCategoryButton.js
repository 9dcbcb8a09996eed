import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { useDialogs } from '../../../components/overlay/ChoiceDialogProvider';
import { showUndoToast } from '../../../components/overlay/toasts';
import { useAction } from '../../../components/useAction';
import { useStores } from '../../../hooks/useStores';
import { t } from '../../../i18n';
import { spacing } from '../../../theme/tokens';

export function DeleteCategoryButton({ category, questionCount }) {
  const stores = useStores();
  const { requestConfirmation } = useDialogs();
  const [handleDelete, isDeleting] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('bank.deleteCategoryTitle', { category }),
      message: t('bank.deleteCategoryMessage', { count: questionCount }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const change = await stores.update('questions', (questions) =>
        questions.filter((question) => question.category !== category),
      );
      showUndoToast(t('bank.categoryDeleted'), change);
    }
  });
  return (
    <Button
      mode="text"
      tone="error"
      isCompact
      icon="trash-can-outline"
      label={t('bank.deleteCategory')}
      isBusy={isDeleting}
      onPress={handleDelete}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', marginTop: -spacing.sm, marginBottom: -spacing.lg },
});

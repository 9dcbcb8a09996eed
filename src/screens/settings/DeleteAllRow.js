import { useDialogs } from '../../components/overlay/ChoiceDialogProvider';
import { showToast } from '../../components/overlay/toasts';
import { Row } from '../../components/Row';
import { useAction } from '../../components/useAction';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { t } from '../../i18n';

export function DeleteAllRow() {
  const stores = useStores();
  const { files } = useServices();
  const { requestConfirmation } = useDialogs();

  function confirmStep(stepName) {
    return requestConfirmation({
      ...t(`deleteAll.${stepName}`, { returnObjects: true }),
      isDestructive: true,
      // The buttons swap positions, so that a double tap cannot confirm both steps.
      isCancelLast: stepName === 'secondStep',
    });
  }

  const [handleDeleteAll, isDeleting] = useAction(async () => {
    if ((await confirmStep('firstStep')) && (await confirmStep('secondStep'))) {
      await files.clearCache();
      await stores.resetAll();
      showToast(t('deleteAll.done'));
    }
  }, t('deleteAll.failed'));

  return (
    <Row
      icon="trash-can"
      tone="error"
      title={t('deleteAll.title')}
      subtitle={t('deleteAll.hint')}
      isBusy={isDeleting}
      onPress={handleDeleteAll}
    />
  );
}

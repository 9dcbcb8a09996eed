import { OverflowMenu } from '../../../components/OverflowMenu';
import { useDialogs } from '../../../components/overlay/ChoiceDialogProvider';
import { showUndoToast } from '../../../components/overlay/toasts';
import { useAction } from '../../../components/useAction';
import { deleteVehicle } from '../../../domain/equipmentMoves';
import { createFileName } from '../../../domain/text';
import { useServices } from '../../../hooks/useServices';
import { useStores } from '../../../hooks/useStores';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { joinLines } from '../../../i18n/format';
import { createLogbookHtml } from '../sharing/createLogbookHtml';

export function VehicleMenu({ vehicle, logs, itemCount, onDeleted }) {
  const stores = useStores();
  const { files } = useServices();
  const { requestChoice } = useDialogs();
  const today = useToday();
  const { callSign } = vehicle;

  const [handleShare, isSharing] = useAction(
    () =>
      files.sharePdf({
        fileName: createFileName(['logbook', callSign, today], 'pdf'),
        html: createLogbookHtml({ vehicle, logs, today }),
      }),
    t('errors.shareFailed'),
  );

  function requestDeleteChoice() {
    const deleteChoice = { value: 'delete', label: t('common.delete'), tone: 'error' };
    const shareChoice = { value: 'share', label: t('logbook.shareFirst') };
    return requestChoice({
      title: t('vehicles.deleteTitle', { callSign }),
      message: joinLines([
        t('vehicles.deleteMessage', { count: logs.length }),
        itemCount > 0 && t('onBoard.deleteMessage', { count: itemCount, callSign }),
      ]),
      choices: logs.length > 0 ? [deleteChoice, shareChoice] : [deleteChoice],
    });
  }

  const [handleDelete] = useAction(async () => {
    let choice = await requestDeleteChoice();
    while (choice === 'share') {
      await handleShare();
      choice = await requestDeleteChoice();
    }
    if (choice === 'delete') {
      const change = await stores.updateMany((states) => deleteVehicle(states, vehicle));
      showUndoToast(t('vehicles.deleted', { callSign }), change);
      onDeleted();
    }
  });

  return (
    <OverflowMenu
      title={callSign}
      isBusy={isSharing}
      items={[
        {
          icon: 'file-pdf-box',
          title: t('logbook.share'),
          subtitle: t('logbook.shareHint'),
          onPress: handleShare,
        },
        {
          icon: 'trash-can-outline',
          tone: 'error',
          title: t('vehicles.delete'),
          onPress: handleDelete,
        },
      ]}
    />
  );
}

import { ActionRow } from '../../components/ActionRow';
import { showUndoToast } from '../../components/overlay/toasts';
import { Row } from '../../components/Row';
import { RowCard } from '../../components/RowCard';
import { useAction } from '../../components/useAction';
import { listTransfers, removeLastTransfer } from '../../domain/transfers';
import { useStores, useStoreState } from '../../hooks/useStores';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';

function getRowProps({ fromShift, toShift, startDate }) {
  return {
    icon: 'swap-horizontal',
    tone: toShift,
    title: t('transfers.title', { fromShift, toShift }),
    subtitle: t('transfers.from', { date: formatDate(startDate) }),
  };
}

export function TransferList() {
  const stores = useStores();
  const [lastTransfer, ...earlierTransfers] = listTransfers(useStoreState('settings')).reverse();
  const [handleRemove, isRemoving] = useAction(async () => {
    showUndoToast(t('transfers.removed'), await stores.update('settings', removeLastTransfer));
  });

  if (!lastTransfer) {
    return null;
  }
  return (
    <RowCard>
      <ActionRow
        {...getRowProps(lastTransfer)}
        action={{ label: t('transfers.remove'), isBusy: isRemoving, onPress: handleRemove }}
      />
      {earlierTransfers.map((transfer) => (
        <Row key={transfer.startDate} {...getRowProps(transfer)} />
      ))}
    </RowCard>
  );
}

import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { showUndoToast } from '../../components/overlay/toasts';
import { useAction } from '../../components/useAction';
import { removeMessage } from '../../domain/chat';
import { useStores } from '../../hooks/useStores';
import { t } from '../../i18n';

/** A pending message may already be on the server, so only a failed one can be deleted. */
export function UnsentActions({ message, outbox }) {
  const stores = useStores();
  const isSending = useStore(outbox.isSendingStore);
  const isFailed = message.status === 'failed';
  const [handleRetry] = useAction(() => outbox.retryMessage(message.id));
  const [handleDelete, isDeleting] = useAction(async () => {
    const change = await stores.update('chat', (chat) => removeMessage(chat, message.id));
    showUndoToast(t('chat.deleted'), change);
  });
  return (
    <>
      {isFailed && (
        <Button
          mode="text"
          tone="error"
          isCompact
          label={t('common.delete')}
          isBusy={isDeleting}
          onPress={handleDelete}
        />
      )}
      <Button
        mode="text"
        isCompact
        label={t('common.retry')}
        isBusy={isSending && !isFailed}
        onPress={handleRetry}
      />
    </>
  );
}

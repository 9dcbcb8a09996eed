import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { ActivityIndicator } from 'react-native-paper';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header, HeaderInset } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { useDialogs } from '../../components/overlay/ChoiceDialogProvider';
import { Screen } from '../../components/Screen';
import { useAction } from '../../components/useAction';
import { isSent } from '../../domain/chat';
import { formatRoomCode } from '../../domain/roomCodes';
import { useServices } from '../../hooks/useServices';
import { useStores, useStoreState } from '../../hooks/useStores';
import { t } from '../../i18n';
import { joinSentences } from '../../i18n/format';
import { changeRoom } from '../../stores/chat/updateChat';
import { layout } from '../../theme/layout';
import { Composer } from './Composer';
import { ConnectionBanner } from './ConnectionBanner';
import { MessageList } from './MessageList';
import { useRoomConnection } from './useRoomConnection';

function LeaveButton({ messages }) {
  const stores = useStores();
  const { requestConfirmation } = useDialogs();
  const [handleLeave] = useAction(async () => {
    const count = messages.filter((message) => !isSent(message)).length;
    const isConfirmed = await requestConfirmation({
      title: t('chat.leaveTitle'),
      message: joinSentences([
        count > 0 && t('chat.unsentWarning', { count }),
        t('chat.leaveMessage'),
      ]),
      confirmLabel: t('chat.leaveConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await changeRoom(stores, null);
    }
  });
  return <Button mode="contained-tonal" isCompact label={t('chat.leave')} onPress={handleLeave} />;
}

function EmptyRoom({ status, formattedCode, onShare }) {
  if (status === 'connecting') {
    return <ActivityIndicator aria-label={t('chat.loading')} style={layout.fill} />;
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.grow}>
      <EmptyState
        icon="forum"
        title={t('chat.emptyTitle')}
        message={t('chat.emptyMessage', { formattedCode })}
      >
        <Button
          mode="contained-tonal"
          icon="share-variant-outline"
          label={t('chat.invite')}
          onPress={onShare}
        />
      </EmptyState>
    </ScrollView>
  );
}

export function RoomScreen({ roomCode }) {
  const { files } = useServices();
  const { messages } = useStoreState('chat');
  const { outbox, status } = useRoomConnection(roomCode);
  const listRef = useRef(null);
  const formattedCode = formatRoomCode(roomCode);
  const [handleShare, isSharing] = useAction(
    () => files.shareText(t('chat.invitation', { formattedCode })),
    t('errors.shareFailed'),
  );

  async function handleSend(body) {
    await outbox.sendMessage(body);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Screen>
        <Header title={t('tabs.chat')} subtitle={t('chat.room', { formattedCode })}>
          <IconButton
            icon="share-variant-outline"
            label={t('chat.shareCode')}
            isBusy={isSharing}
            onPress={handleShare}
          />
          <HeaderInset>
            <LeaveButton messages={messages} />
          </HeaderInset>
        </Header>
        <ConnectionBanner status={status} />
        {messages.length > 0 ? (
          <MessageList ref={listRef} messages={messages} outbox={outbox} />
        ) : (
          <EmptyRoom status={status} formattedCode={formattedCode} onShare={handleShare} />
        )}
        <Composer onSend={handleSend} />
      </Screen>
    </KeyboardAvoidingView>
  );
}

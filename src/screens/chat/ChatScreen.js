import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';
import { useStoreState } from '../../hooks/useStores';
import { t } from '../../i18n';
import { JoinForm } from './JoinForm';
import { RoomScreen } from './RoomScreen';

export function ChatScreen() {
  const { chatApi } = useServices();
  const { chatRoomCode } = useStoreState('settings');
  if (chatApi && chatRoomCode) {
    return <RoomScreen key={chatRoomCode} roomCode={chatRoomCode} />;
  }
  return (
    <Screen>
      <Header title={t('tabs.chat')} />
      {chatApi ? (
        <JoinForm />
      ) : (
        <EmptyState
          icon="forum-remove"
          tone="muted"
          title={t('chat.notSetUpTitle')}
          message={t('chat.notSetUpMessage')}
        />
      )}
    </Screen>
  );
}

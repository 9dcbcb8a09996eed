import { FlatList, StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { addCalendarDays, getCalendarDate } from '../../domain/dates';
import { useStoreState } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { spacing } from '../../theme/tokens';
import { IncomingMessage, OwnMessage } from './MessageBubbles';

// A reader who has scrolled up stays in position; one near the newest message follows new ones.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

/** A message is listed under the day of its arrival, or under today while it is unsent. */
function getListDate({ receivedAt }, today) {
  return receivedAt ? getCalendarDate(new Date(receivedAt)) : today;
}

function formatDay(date, today) {
  if (date === today) {
    return t('common.today');
  }
  return date === addCalendarDays(today, -1)
    ? t('chat.yesterday')
    : formatDate(date, 'fullWithoutYear');
}

export function MessageList({ ref, messages, outbox }) {
  const { deviceId } = useStoreState('settings');
  const today = useToday();
  const newestFirst = [...messages].reverse();

  function renderMessage({ item: message, index }) {
    const listDate = getListDate(message, today);
    const previousMessage = newestFirst[index + 1];
    const startsDay = !previousMessage || getListDate(previousMessage, today) !== listDate;
    const Bubble = message.deviceId === deviceId ? OwnMessage : IncomingMessage;
    return (
      <View style={styles.item}>
        {startsDay && (
          <Text role="heading" variant="bodySmall" tone="muted" isCentered style={styles.day}>
            {formatDay(listDate, today)}
          </Text>
        )}
        <Bubble message={message} listDate={listDate} outbox={outbox} />
      </View>
    );
  }

  return (
    <FlatList
      ref={ref}
      inverted
      data={newestFirst}
      renderItem={renderMessage}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  item: { paddingVertical: spacing.xs },
  day: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});

import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { isSent } from '../../domain/chat';
import { getCalendarDate } from '../../domain/dates';
import { t } from '../../i18n';
import { formatTimestamp, joinCaption } from '../../i18n/format';
import { createStylesHook } from '../../theme/createStylesHook';
import { layout } from '../../theme/layout';
import { radius, spacing, summaryCardGradient } from '../../theme/tokens';
import { UnsentActions } from './UnsentActions';

const AUTHOR_TONES = ['leave', 'training', 'overtime', 'sickLeave', 'drill', 'trip', 'duty24'];
const STATUS_ICONS = { sent: 'check', pending: 'clock-outline', failed: 'alert-circle' };

function getAuthorTone(author) {
  const hash = [...author].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AUTHOR_TONES[hash % AUTHOR_TONES.length];
}

/** Formats the time of writing, with its date if that differs from the day separator's. */
function formatSentAt({ sentAt }, listDate) {
  return formatTimestamp(
    sentAt,
    getCalendarDate(new Date(sentAt)) === listDate ? 'time' : 'dateAndTime',
  );
}

export const IncomingMessage = memo(function IncomingBubble({ message, listDate }) {
  const styles = useStyles();
  return (
    <View accessible style={[styles.bubble, styles.incomingBubble]}>
      <Text variant="bodySmall" tone="muted">
        <Text variant="labelMedium" tone={getAuthorTone(message.author)}>
          {message.author}
        </Text>
        {` · ${formatSentAt(message, listDate)}`}
      </Text>
      <Text variant="bodyLarge" selectable>
        {message.body}
      </Text>
    </View>
  );
});

export const OwnMessage = memo(function OwnBubble({ message, listDate, outbox }) {
  const styles = useStyles();
  const { status, refusalStatus } = message;
  const tone = status === 'failed' ? 'error' : 'muted';
  return (
    <View style={layout.alignEnd}>
      <View style={[styles.bubble, styles.ownBubble]}>
        <Text variant="bodyLarge" tone="onFill" selectable>
          {message.body}
        </Text>
      </View>
      {status === 'failed' && (
        <Text variant="bodySmall" tone="error" style={styles.reason}>
          {t([`chat.refusals.${refusalStatus}`, 'chat.refusals.other'])}
        </Text>
      )}
      <View style={styles.statusLine}>
        <Icon name={STATUS_ICONS[status]} tone={tone} size="sm" />
        <Text variant="bodySmall" tone={tone} style={styles.status}>
          {joinCaption([formatSentAt(message, listDate), t(`chat.statuses.${status}`)])}
        </Text>
        {!isSent(message) && <UnsentActions message={message} outbox={outbox} />}
      </View>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  incomingBubble: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
  ownBubble: { borderBottomRightRadius: spacing.xs, backgroundColor: summaryCardGradient[0] },
  reason: { maxWidth: '82%', paddingTop: spacing.xs, textAlign: 'right' },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
  },
  status: { paddingVertical: spacing.xs },
}));

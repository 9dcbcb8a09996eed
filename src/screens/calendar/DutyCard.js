import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { findNextDutyDate, getDutyStatus } from '../../domain/days';
import { getHalfName, getHalfYearKey } from '../../domain/halfYears';
import { useHoursSummary } from '../../hooks/useHoursSummary';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { formatCompactDate, formatSignedHours, joinLabel } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { ShiftTile } from './ShiftTile';

export function DutyCard({ getDay, onPress }) {
  const today = useToday();
  const halfYearKey = getHalfYearKey(today);
  const { balanceHours } = useHoursSummary(halfYearKey);
  const day = getDay(today);
  const status = t(`calendar.todayStatus.${getDutyStatus(day)}`);
  const nextDuty = t('calendar.nextDuty', {
    date: formatCompactDate(findNextDutyDate(getDay, today), today),
  });
  const balanceLabel = t('calendar.balance', { half: getHalfName(halfYearKey) });
  const balance = formatSignedHours(balanceHours);
  return (
    <Card
      aria-label={joinLabel([status, nextDuty, balanceLabel, balance])}
      onPress={onPress}
      style={[layout.row, styles.card]}
    >
      <ShiftTile day={day} />
      <View style={layout.fill}>
        <Text variant="titleMedium">{status}</Text>
        <Text tone="muted">{nextDuty}</Text>
      </View>
      <View style={layout.alignEnd}>
        <Text variant="titleLarge" tone={balanceHours < 0 ? 'warning' : 'primary'} isTabular>
          {balance}
        </Text>
        <Text variant="bodySmall" tone="muted">
          {balanceLabel}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingLeft: spacing.md, paddingVertical: spacing.md },
});

import { StyleSheet, View } from 'react-native';

import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { getHalfYearEnd } from '../../domain/halfYears';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { formatDate, formatHours, formatSignedHours, joinLabel } from '../../i18n/format';
import { layout, toPercentage } from '../../theme/layout';
import { applyOpacity } from '../../theme/themes';
import { onFill, radius, spacing } from '../../theme/tokens';

function describeBalance(balanceHours) {
  if (balanceHours === 0) {
    return t('hours.onNorm');
  }
  return balanceHours > 0 ? t('hours.overNorm') : t('hours.underNorm');
}

function Figure({ label, hours, alignItems }) {
  const value = formatHours(hours);
  return (
    <View accessible aria-label={joinLabel([label, value])} style={{ alignItems }}>
      <Text variant="bodySmall" tone="onFillMuted">
        {label}
      </Text>
      <Text variant="titleMedium" tone="onFill" isTabular>
        {value}
      </Text>
    </View>
  );
}

function HoursBar({ workedHoursToDate, workedHours, normHours }) {
  const maxHours = Math.max(workedHours, normHours, 1);
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[styles.bar, styles.plannedBar, { width: toPercentage(workedHours / maxHours) }]}
      />
      <View style={[styles.bar, { width: toPercentage(workedHoursToDate / maxHours) }]} />
      <View style={[styles.normMarker, { left: toPercentage(normHours / maxHours) }]} />
    </View>
  );
}

export function BalanceCard({ halfYearKey, summary }) {
  const today = useToday();
  const endDate = getHalfYearEnd(halfYearKey);
  const date = formatDate(endDate, 'dayAndMonth');
  const caption =
    endDate < today ? t('hours.finalBalance', { date }) : t('hours.plannedBalance', { date });
  const balance = formatSignedHours(summary.balanceHours);
  const description = describeBalance(summary.balanceHours);
  return (
    <SummaryCard>
      <View accessible aria-label={joinLabel([caption, balance, description])}>
        <Text tone="onFillMuted">{caption}</Text>
        <View style={styles.balance}>
          <Text variant="displaySmall" tone="onFill" isTabular>
            {balance}
          </Text>
          <Text tone="onFillMuted">{description}</Text>
        </View>
      </View>
      <HoursBar {...summary} />
      <View style={layout.spreadWrap}>
        <Figure
          label={t('hours.soFar')}
          hours={summary.workedHoursToDate}
          alignItems="flex-start"
        />
        <Figure label={t('hours.worked')} hours={summary.workedHours} alignItems="center" />
        <Figure label={t('hours.norm')} hours={summary.normHours} alignItems="flex-end" />
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  balance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  track: {
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: applyOpacity(onFill.default, 0.12),
  },
  bar: {
    position: 'absolute',
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: onFill.default,
  },
  plannedBar: { opacity: 0.25 },
  normMarker: {
    position: 'absolute',
    top: -4,
    width: 4,
    height: 16,
    marginLeft: -2,
    borderRadius: radius.pill,
    backgroundColor: onFill.marker,
  },
});

import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { getMonthKey } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { formatHours, formatMonth, formatNumber } from '../../i18n/format';
import { createStylesHook } from '../../theme/createStylesHook';
import { layout, toPercentage } from '../../theme/layout';
import { GRID_MAX_FONT_SCALE, radius, spacing } from '../../theme/tokens';

function MonthColumn({ month, maxHours }) {
  const styles = useStyles();
  const { monthKey, workedHours, normHours } = month;
  const isFuture = monthKey > getMonthKey(useToday());
  const label = t('hours.monthColumn', {
    month: formatMonth(monthKey),
    workedHours: formatHours(workedHours),
    normHours: formatHours(normHours),
  });
  return (
    <View accessible role="img" aria-label={label} style={layout.fill}>
      <View style={styles.plot}>
        <View
          style={[
            styles.bar,
            isFuture && styles.futureBar,
            { height: toPercentage(workedHours / maxHours) },
          ]}
        />
        <View
          style={[
            styles.normLine,
            styles.normLevel,
            { bottom: toPercentage(normHours / maxHours) },
          ]}
        />
      </View>
      <Text variant="labelMedium" isCentered isTabular maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
        {formatNumber(workedHours)}
      </Text>
      <Text variant="bodySmall" tone="muted" isCentered>
        {formatMonth(monthKey, 'shortMonth')}
      </Text>
    </View>
  );
}

export function MonthChart({ months }) {
  const styles = useStyles();
  const maxHours = Math.max(
    1,
    ...months.flatMap(({ workedHours, normHours }) => [workedHours, normHours]),
  );
  return (
    <Card style={layout.column}>
      <View style={layout.compactRow}>
        <Text role="heading" variant="titleMedium" style={layout.fill}>
          {t('hours.byMonth')}
        </Text>
        <View style={[styles.normLine, styles.legendLine]} />
        <Text aria-hidden variant="bodySmall" tone="muted">
          {t('hours.norm')}
        </Text>
      </View>
      <View style={styles.columns}>
        {months.map((month) => (
          <MonthColumn key={month.monthKey} month={month} maxHours={maxHours} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  columns: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  plot: {
    height: 96,
    justifyContent: 'flex-end',
    marginHorizontal: spacing.xs,
    marginBottom: spacing.sm,
  },
  bar: {
    marginHorizontal: spacing.xs,
    borderRadius: radius.badge,
    backgroundColor: colors.primary,
  },
  futureBar: { opacity: 0.4 },
  normLine: { height: 2, borderRadius: radius.pill, backgroundColor: colors.warning },
  normLevel: { position: 'absolute', left: 0, right: 0 },
  legendLine: { width: 14 },
}));

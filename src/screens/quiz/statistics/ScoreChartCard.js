import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { SelectButton } from '../../../components/form/SelectButton';
import { Text } from '../../../components/Text';
import { createScoreSeries } from '../../../domain/testStatistics';
import { t } from '../../../i18n';
import { formatTimestamp, joinLabel } from '../../../i18n/format';
import { layout } from '../../../theme/layout';
import { spacing } from '../../../theme/tokens';
import { formatScore } from '../quizFormat';
import { GRID_SCORES, PLOT_HEIGHT, ScorePlot } from './ScorePlot';

const MAX_POINT_COUNT = 30;
// The picker takes string values, and no category is empty.
const ALL_CATEGORIES_OPTION = { value: '', label: t('quiz.allCategories') };

function AxisLabel({ text }) {
  return (
    <Text variant="bodyTiny" tone="muted">
      {text}
    </Text>
  );
}

export function ScoreChartCard({ results, categories }) {
  const [selectedValue, setSelectedValue] = useState('');
  const category = categories.includes(selectedValue) ? selectedValue : null;
  const { scores, bucketSize, firstTakenAt, lastTakenAt } = createScoreSeries(
    results,
    category,
    MAX_POINT_COUNT,
  );
  const hasLine = scores.length > 1;
  return (
    <Card style={layout.column}>
      <View style={layout.spreadWrap}>
        <Text role="heading" variant="titleMedium">
          {t('statistics.chart')}
        </Text>
        <View style={layout.shrink}>
          <SelectButton
            label={t('common.category')}
            options={[
              ALL_CATEGORIES_OPTION,
              ...categories.map((value) => ({ value, label: value })),
            ]}
            value={category ?? ''}
            onChange={setSelectedValue}
          />
        </View>
      </View>
      <View
        accessible
        aria-label={joinLabel([t('statistics.chart'), ...scores.map(formatScore)])}
        style={styles.chart}
      >
        <View style={styles.scoreAxis}>
          {GRID_SCORES.map((score) => (
            <AxisLabel key={score} text={formatScore(score)} />
          ))}
        </View>
        <View style={layout.fill}>
          <ScorePlot scores={scores} />
          <View style={hasLine ? layout.spreadRow : layout.center}>
            {hasLine && <AxisLabel text={formatTimestamp(firstTakenAt)} />}
            <AxisLabel text={formatTimestamp(lastTakenAt)} />
          </View>
        </View>
      </View>
      {bucketSize > 1 && (
        <Text variant="bodySmall" tone="muted">
          {t('statistics.buckets', { bucketSize })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  scoreAxis: { height: PLOT_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
});

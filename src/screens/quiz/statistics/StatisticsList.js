import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { GroupedList } from '../../../components/GroupedList';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { StatTile, StatTileRow } from '../../../components/StatTile';
import { Text } from '../../../components/Text';
import { calculateScore, listCategoryScores } from '../../../domain/testStatistics';
import { useStoreState } from '../../../hooks/useStores';
import { t } from '../../../i18n';
import { formatNumber, formatTimestamp, joinCaption, joinLabel } from '../../../i18n/format';
import { layout } from '../../../theme/layout';
import { formatDuration, formatScore, getScoreTone } from '../quizFormat';
import { ScoreChartCard } from './ScoreChartCard';

function ScoreTile({ label, results }) {
  const score = calculateScore(results);
  return <StatTile label={label} value={formatScore(score)} tone={getScoreTone(score)} />;
}

function CategoryScore({ category, score }) {
  return (
    <View
      accessible
      role="img"
      aria-label={joinLabel([category, formatScore(score)])}
      style={layout.tightColumn}
    >
      <View style={layout.spreadRow}>
        <Text style={layout.shrink}>{category}</Text>
        <Text variant="labelLarge" isTabular>
          {formatScore(score)}
        </Text>
      </View>
      <ProgressBar fraction={score} tone={getScoreTone(score)} />
    </View>
  );
}

function StatisticsCards({ results }) {
  const categoryScores = listCategoryScores(results);
  return (
    <>
      <StatTileRow>
        <ScoreTile label={t('statistics.last')} results={results.slice(-1)} />
        <ScoreTile label={t('statistics.average')} results={results} />
        <StatTile label={t('statistics.testCount')} value={formatNumber(results.length)} />
      </StatTileRow>
      <ScoreChartCard
        results={results}
        categories={categoryScores.map(({ category }) => category)}
      />
      <Card style={layout.column}>
        <Text role="heading" variant="titleMedium">
          {t('statistics.byCategory')}
        </Text>
        {categoryScores.map((categoryScore) => (
          <CategoryScore key={categoryScore.category} {...categoryScore} />
        ))}
      </Card>
    </>
  );
}

function renderResult(result) {
  const score = calculateScore([result]);
  return (
    <Row
      title={result.category ?? t('quiz.allCategories')}
      subtitle={joinCaption([
        formatTimestamp(result.takenAt),
        t('common.fraction', { part: result.correct, total: result.total }),
        formatDuration(result.durationSec),
      ])}
    >
      <Badge label={formatScore(score)} tone={getScoreTone(score)} />
    </Row>
  );
}

export function StatisticsList({ header }) {
  const results = useStoreState('testResults');
  return (
    <GroupedList
      sections={[{ title: t('statistics.results'), items: [...results].reverse() }]}
      renderItem={renderResult}
      header={
        <>
          {header}
          {results.length > 0 && <StatisticsCards results={results} />}
        </>
      }
      emptyState={
        <EmptyState
          icon="chart-line"
          title={t('statistics.emptyTitle')}
          message={t('statistics.emptyMessage')}
        />
      }
    />
  );
}

import { ScrollView, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Icon } from '../../../components/Icon';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { SectionTitle } from '../../../components/SectionTitle';
import { SummaryCard } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { isCorrectAnswer } from '../../../domain/quiz';
import { calculateScore } from '../../../domain/testStatistics';
import { t } from '../../../i18n';
import { joinCaption, joinLabel } from '../../../i18n/format';
import { layout } from '../../../theme/layout';
import {
  CORRECT_FEEDBACK,
  formatDuration,
  formatOption,
  formatScore,
  WRONG_FEEDBACK,
} from '../quizFormat';

function AnswerLine({ icon, tone, label, text }) {
  return (
    <View style={layout.compactRow}>
      <Icon name={icon} tone={tone} />
      <Text aria-label={joinLabel([text, label])} tone={tone} style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}

function MissedQuestion({ question, selectedIndex }) {
  return (
    <Card style={layout.compactColumn}>
      <Text variant="titleSmall">{question.prompt}</Text>
      <AnswerLine {...WRONG_FEEDBACK} text={formatOption(question, selectedIndex)} />
      <AnswerLine {...CORRECT_FEEDBACK} text={formatOption(question, question.correctIndex)} />
      {Boolean(question.explanation) && <Text tone="muted">{question.explanation}</Text>}
    </Card>
  );
}

export function QuizResult({ result, answers, onClose }) {
  const missedAnswers = answers.filter((answer) => !isCorrectAnswer(answer));
  return (
    <Screen>
      <Header title={t('quiz.resultTitle')} onClose={onClose} />
      <ScrollView contentContainerStyle={layout.screenContent}>
        <SummaryCard style={layout.tightColumn}>
          <Text tone="onFillMuted">{result.category ?? t('quiz.allCategories')}</Text>
          <Text variant="displaySmall" tone="onFill" isTabular>
            {formatScore(calculateScore([result]))}
          </Text>
          <Text variant="titleMedium" tone="onFill">
            {t('quiz.resultSummary', {
              correct: result.correct,
              total: result.total,
              duration: formatDuration(result.durationSec),
            })}
          </Text>
        </SummaryCard>
        {missedAnswers.length === 0 ? (
          <EmptyState
            icon="trophy"
            tone="success"
            title={t('quiz.perfectTitle')}
            message={t('quiz.perfectMessage')}
          />
        ) : (
          <SectionTitle title={joinCaption([t('quiz.missed'), missedAnswers.length])} />
        )}
        {missedAnswers.map((answer) => (
          <MissedQuestion key={answer.question.id} {...answer} />
        ))}
      </ScrollView>
      <ScreenFooter>
        <Button label={t('common.done')} onPress={onClose} />
      </ScreenFooter>
    </Screen>
  );
}

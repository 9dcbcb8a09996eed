import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { useLeaveGuard } from '../../../components/form/useLeaveGuard';
import { Header } from '../../../components/Header';
import { useDialogs } from '../../../components/overlay/ChoiceDialogProvider';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { useAction } from '../../../components/useAction';
import { upsertRecord } from '../../../domain/collections';
import { createTestResult } from '../../../domain/quiz';
import { useServices } from '../../../hooks/useServices';
import { useStores } from '../../../hooks/useStores';
import { t } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import { QuestionView } from './QuestionView';
import { QuizResult } from './QuizResult';

/** Asks `route.params.questions` one at a time, then saves and shows the result. */
export function QuizScreen({ navigation, route }) {
  const { category, questions } = route.params;
  const stores = useStores();
  const { clock, createId } = useServices();
  const { requestConfirmation } = useDialogs();
  const [attempt] = useState(() => ({ id: createId(), category, startedAt: clock.getNow() }));
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState([]);
  const [result, setResult] = useState(null);
  const question = questions[questionIndex];
  const answer = answers[questionIndex];

  useLeaveGuard(result === null, () =>
    requestConfirmation({ ...t('quiz.leaveDialog', { returnObjects: true }), isDestructive: true }),
  );

  const [handleFinish, isFinishing] = useAction(async () => {
    const testResult = createTestResult({ ...attempt, answers, finishedAt: answer.answeredAt });
    await stores.update('testResults', (results) => upsertRecord(results, testResult));
    setResult(testResult);
  });

  if (result) {
    return <QuizResult result={result} answers={answers} onClose={navigation.goBack} />;
  }

  return (
    <Screen>
      <Header
        title={t('quiz.progress', {
          questionNumber: questionIndex + 1,
          questionCount: questions.length,
        })}
        subtitle={question.category}
        onClose={navigation.goBack}
      />
      <View style={styles.progress}>
        <ProgressBar fraction={answers.length / questions.length} />
      </View>
      <QuestionView
        key={question.id}
        question={question}
        answer={answer}
        onAnswer={(selectedIndex) =>
          setAnswers([...answers, { question, selectedIndex, answeredAt: clock.getNow() }])
        }
      />
      <ScreenFooter>
        {questionIndex < questions.length - 1 ? (
          <Button
            label={t('quiz.next')}
            disabled={!answer}
            onPress={() => setQuestionIndex(questionIndex + 1)}
          />
        ) : (
          <Button
            label={t('quiz.finish')}
            disabled={!answer}
            isBusy={isFinishing}
            onPress={handleFinish}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { isCorrectAnswer } from '../../../domain/quiz';
import { t } from '../../../i18n';
import { joinLabel } from '../../../i18n/format';
import { layout } from '../../../theme/layout';
import { GRID_MAX_FONT_SCALE, radius, spacing } from '../../../theme/tokens';
import { CORRECT_FEEDBACK, getOptionLetter, WRONG_FEEDBACK } from '../quizFormat';

// A longer prompt is set in a smaller font, so that less of it has to be scrolled.
const MAX_HEADLINE_LENGTH = 160;

function getOptionFeedback(answer, index) {
  if (index === answer?.question.correctIndex) {
    return CORRECT_FEEDBACK;
  }
  return index === answer?.selectedIndex ? WRONG_FEEDBACK : null;
}

function OptionCard({ index, text, answer, onPress }) {
  const feedback = getOptionFeedback(answer, index);
  const tone = feedback?.tone ?? 'muted';
  const { color, container } = useTheme().tones[tone];
  const letter = getOptionLetter(index);
  return (
    <Card
      role="radio"
      aria-label={joinLabel([letter, text, feedback?.label])}
      aria-checked={index === answer?.selectedIndex}
      disabled={Boolean(answer)}
      onPress={onPress}
      style={[
        layout.row,
        styles.option,
        feedback && { backgroundColor: container, boxShadow: `inset 0 0 0 1.5px ${color}` },
      ]}
    >
      <View style={[layout.center, styles.letter, { backgroundColor: container }]}>
        <Text variant="labelLarge" tone={tone} maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
          {letter}
        </Text>
      </View>
      <Text variant="bodyLarge" style={layout.fill}>
        {text}
      </Text>
      {feedback && <Icon name={feedback.icon} tone={tone} size="lg" />}
    </Card>
  );
}

function FeedbackCard({ answer, onLayout }) {
  const { correctIndex, explanation } = answer.question;
  const isCorrect = isCorrectAnswer(answer);
  return (
    <Card
      accessible
      role="alert"
      accessibilityLiveRegion="polite"
      onLayout={onLayout}
      style={[layout.tightColumn, styles.feedback]}
    >
      <View style={layout.compactRow}>
        <Icon
          name={isCorrect ? 'check-circle-outline' : 'lightbulb-on-outline'}
          tone={isCorrect ? 'success' : 'warning'}
        />
        <Text variant="titleSmall" style={layout.fill}>
          {isCorrect
            ? t('quiz.correct')
            : t('quiz.wrong', { letter: getOptionLetter(correctIndex) })}
        </Text>
      </View>
      {Boolean(explanation) && <Text tone="muted">{explanation}</Text>}
    </Card>
  );
}

/** Options keep their stored order, because an option can refer to others by letter. */
export function QuestionView({ question, answer, onAnswer }) {
  const scrollViewRef = useRef(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={[layout.screenContent, layout.compactColumn]}
    >
      <Text
        role="heading"
        variant={question.prompt.length > MAX_HEADLINE_LENGTH ? 'titleMedium' : 'headlineSmall'}
        style={styles.prompt}
      >
        {question.prompt}
      </Text>
      {question.options.map((text, index) => (
        <OptionCard
          key={index}
          index={index}
          text={text}
          answer={answer}
          onPress={() => onAnswer(index)}
        />
      ))}
      {answer && (
        <FeedbackCard
          answer={answer}
          onLayout={({ nativeEvent }) =>
            scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y - spacing.xxl })
          }
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  prompt: { marginTop: spacing.lg, marginBottom: spacing.sm },
  option: { paddingHorizontal: spacing.md, paddingVertical: spacing.md },
  letter: { alignSelf: 'flex-start', width: 32, height: 32, borderRadius: radius.pill },
  feedback: { marginTop: spacing.sm },
});

import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { listCategories } from '../../domain/questions';
import { MIN_QUIZ_LENGTH } from '../../domain/quiz';
import { t } from '../../i18n';
import { joinLabel } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { summaryCardButtonTheme } from '../../theme/themes';

export function StartCard({ questions }) {
  const navigation = useNavigation();
  const missingCount = MIN_QUIZ_LENGTH - questions.length;
  const subtitle =
    missingCount > 0
      ? t('quiz.missingQuestions', { count: missingCount })
      : joinLabel([
          t('bank.questionCount', { count: questions.length }),
          t('bank.categoryCount', { count: listCategories(questions).length }),
        ]);
  return (
    <SummaryCard style={layout.row}>
      <View style={layout.fill}>
        <Text variant="titleLarge" tone="onFill">
          {t('quiz.ready')}
        </Text>
        <Text tone="onFillMuted">{subtitle}</Text>
      </View>
      <Button
        icon="play"
        isCompact
        label={t('quiz.start')}
        theme={summaryCardButtonTheme}
        disabled={missingCount > 0}
        onPress={() => navigation.navigate('QuizSetup')}
      />
    </SummaryCard>
  );
}

import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../../../components/Button';
import { createNumberSchema } from '../../../components/form/fieldSchemas';
import { FormLayout } from '../../../components/form/FormLayout';
import { LabelledGroup } from '../../../components/form/LabelledGroup';
import { RadioField } from '../../../components/form/RadioField';
import { ShortcutNumberField } from '../../../components/form/ShortcutNumberField';
import { useFormSubmit } from '../../../components/form/useFormSubmit';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Header } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { useToastDismissal } from '../../../components/overlay/toasts';
import { Screen } from '../../../components/Screen';
import { filterByCategory, listCategories } from '../../../domain/questions';
import { drawQuestions, MAX_QUIZ_LENGTH, MIN_QUIZ_LENGTH } from '../../../domain/quiz';
import { useServices } from '../../../hooks/useServices';
import { useInitialStates } from '../../../hooks/useStores';
import { t } from '../../../i18n';

const LENGTH_SHORTCUTS = ['5', '10', '20', '30', '50'].map((value) => ({ value, label: value }));

const setupSchema = z.object({
  category: z.string().nullable(),
  questionCount: createNumberSchema({
    min: MIN_QUIZ_LENGTH,
    max: MAX_QUIZ_LENGTH,
    isInteger: true,
  }),
});

function listCategoryOptions(questions) {
  return [{ category: null, questionCount: questions.length }, ...listCategories(questions)].map(
    ({ category, questionCount: count }) => ({
      value: category,
      label: category ?? t('quiz.allCategories'),
      description:
        count < MIN_QUIZ_LENGTH
          ? t('quiz.tooFewQuestions', { count, minCount: MIN_QUIZ_LENGTH })
          : t('bank.questionCount', { count }),
      isDisabled: count < MIN_QUIZ_LENGTH,
    }),
  );
}

export function QuizSetupScreen({ navigation }) {
  const { getRandom } = useServices();
  const { questions } = useInitialStates();
  const form = useSchemaForm(setupSchema, { category: null, questionCount: '10' });
  const { control } = form;
  const values = useWatch({ control });
  const availableQuestions = filterByCategory(questions, values.category);
  const isCapped =
    availableQuestions.length < Math.min(Number(values.questionCount), MAX_QUIZ_LENGTH);
  useToastDismissal();
  const { submitForm, isBusy } = useFormSubmit(form, {
    onSave: ({ category, questionCount }) =>
      navigation.replace('Quiz', {
        category,
        questions: drawQuestions(availableQuestions, questionCount, getRandom),
      }),
  });

  return (
    <Screen>
      <Header title={t('quiz.setupTitle')} onClose={navigation.goBack} />
      <FormLayout
        summary={
          isCapped && (
            <Notice message={t('quiz.capped', { questionCount: availableQuestions.length })} />
          )
        }
        footer={<Button label={t('quiz.startTest')} isBusy={isBusy} onPress={submitForm} />}
      >
        <ShortcutNumberField
          control={control}
          name="questionCount"
          label={t('quiz.questionCount')}
          shortcuts={LENGTH_SHORTCUTS}
        />
        <LabelledGroup label={t('common.category')}>
          <RadioField control={control} name="category" options={listCategoryOptions(questions)} />
        </LabelledGroup>
      </FormLayout>
    </Screen>
  );
}

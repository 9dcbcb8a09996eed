import { z } from 'zod';

import { createTextSchema } from '../../../components/form/fieldSchemas';
import { FormScreen } from '../../../components/form/FormScreen';
import { SuggestionField } from '../../../components/form/SuggestionField';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { showToast, showUndoToast } from '../../../components/overlay/toasts';
import { findRecord, removeRecord, upsertRecord } from '../../../domain/collections';
import { listCategories, MAX_OPTION_LENGTH, unifyCategories } from '../../../domain/questions';
import { MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH } from '../../../domain/schemas';
import { useServices } from '../../../hooks/useServices';
import { useInitialStates, useStores } from '../../../hooks/useStores';
import { t } from '../../../i18n';
import { OptionFields } from './OptionFields';

// useFieldArray requires each element to be an object.
const optionSchema = z
  .object({
    text: createTextSchema({
      maxLength: MAX_OPTION_LENGTH,
      requiredMessage: t('questionForm.optionRequired'),
    }),
  })
  .transform(({ text }) => text);

const questionFormSchema = z.object({
  category: createTextSchema({
    maxLength: MAX_NAME_LENGTH,
    requiredMessage: t('questionForm.categoryRequired'),
  }),
  prompt: createTextSchema({
    maxLength: MAX_LONG_TEXT_LENGTH,
    requiredMessage: t('questionForm.promptRequired'),
  }),
  options: z.array(optionSchema),
  correctIndex: z.int(t('questionForm.correctRequired')),
  explanation: createTextSchema({ maxLength: MAX_LONG_TEXT_LENGTH }).transform(
    (text) => text || null,
  ),
});

function getFormValues({
  category = '',
  prompt = '',
  options = ['', ''],
  correctIndex = null,
  explanation,
}) {
  return {
    category,
    prompt,
    options: options.map((text) => ({ text })),
    correctIndex,
    explanation: explanation ?? '',
  };
}

/** Edits the question `route.params.questionId`, or adds one to `route.params.category`. */
export function QuestionFormScreen({ route }) {
  const { questionId, category } = route.params;
  const stores = useStores();
  const { createId } = useServices();
  const { questions } = useInitialStates();
  const form = useSchemaForm(
    questionFormSchema,
    getFormValues(findRecord(questions, questionId) ?? { category }),
  );
  const { control } = form;

  async function handleSave(values) {
    const [question] = unifyCategories(removeRecord(questions, questionId), [
      { id: questionId ?? createId(), ...values },
    ]);
    await stores.update('questions', (state) => upsertRecord(state, question));
    showToast(t('questionForm.saved'));
  }

  async function handleDelete() {
    const change = await stores.update('questions', (state) => removeRecord(state, questionId));
    showUndoToast(t('questionForm.deleted'), change);
  }

  return (
    <FormScreen
      title={questionId ? t('questionForm.editTitle') : t('bank.add')}
      form={form}
      submitLabel={t('questionForm.save')}
      deleteLabel={t('questionForm.delete')}
      onSave={handleSave}
      onDelete={questionId && handleDelete}
    >
      <SuggestionField
        control={control}
        name="category"
        label={t('common.category')}
        suggestions={listCategories(questions).map((item) => item.category)}
      />
      <TextField control={control} name="prompt" label={t('questionForm.prompt')} multiline />
      <OptionFields control={control} />
      <TextField
        control={control}
        name="explanation"
        label={t('questionForm.explanation')}
        multiline
      />
    </FormScreen>
  );
}

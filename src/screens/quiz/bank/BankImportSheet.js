import { useMemo } from 'react';
import { useForm } from 'react-hook-form';

import { ImportSheet } from '../../../components/import/ImportSheet';
import { Notice } from '../../../components/Notice';
import { showUndoToast } from '../../../components/overlay/toasts';
import { mergeQuestions } from '../../../domain/questionBankFile';
import { listCategories } from '../../../domain/questions';
import { useServices } from '../../../hooks/useServices';
import { useInitialStates, useStores } from '../../../hooks/useStores';
import { t } from '../../../i18n';
import { joinSentences } from '../../../i18n/format';

function describeMerge({ addedCount, updatedCount, duplicateCount }) {
  return joinSentences([
    t('bank.adds', { count: addedCount }),
    updatedCount > 0 && t('bank.updates', { count: updatedCount }),
    duplicateCount > 0 && t('bank.duplicates', { count: duplicateCount }),
  ]);
}

export function BankImportSheet({ file, onClose }) {
  const stores = useStores();
  const { createId } = useServices();
  const { questions } = useInitialStates();
  const form = useForm();
  const plan = useMemo(
    () => mergeQuestions(questions, file.questions, createId),
    [questions, file, createId],
  );

  async function handleImport() {
    showUndoToast(t('bank.imported'), await stores.update('questions', () => plan.questions));
  }

  return (
    <ImportSheet
      title={t('bank.import')}
      form={form}
      content={{
        title: t('bank.questionCount', { count: file.questions.length }),
        subtitle: t('bank.categoryCount', { count: listCategories(file.questions).length }),
      }}
      skippedRows={file.skippedRows}
      storeName="questions"
      nextState={plan.questions}
      onSave={handleImport}
      onClose={onClose}
    >
      <Notice message={describeMerge(plan)} />
    </ImportSheet>
  );
}

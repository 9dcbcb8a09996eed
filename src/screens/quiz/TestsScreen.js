import { useState } from 'react';

import { Header } from '../../components/Header';
import { useFileImport } from '../../components/import/useFileImport';
import { OverflowMenu } from '../../components/OverflowMenu';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAction } from '../../components/useAction';
import { createQuestionBankFile, parseQuestionBankFile } from '../../domain/questionBankFile';
import { useServices } from '../../hooks/useServices';
import { useShareJson } from '../../hooks/useShareJson';
import { useStoreState } from '../../hooks/useStores';
import { t } from '../../i18n';
import { BankImportSheet } from './bank/BankImportSheet';
import { QuestionList } from './bank/QuestionList';
import { StartCard } from './StartCard';
import { StatisticsList } from './statistics/StatisticsList';

const VIEW_OPTIONS = ['questions', 'statistics'].map((value) => ({
  value,
  label: t(`quiz.views.${value}`),
}));

export function TestsScreen() {
  const { clock } = useServices();
  const questions = useStoreState('questions');
  const shareJson = useShareJson();
  const [viewName, setViewName] = useState('questions');
  const { parsedFile, pickFile, isPicking, clearFile } = useFileImport(parseQuestionBankFile);
  const [handleExport, isExporting] = useAction(
    () =>
      shareJson(
        'questions',
        createQuestionBankFile({ questions, exportedAt: clock.getTimestamp() }),
      ),
    t('errors.shareFailed'),
  );
  const importItem = {
    icon: 'tray-arrow-down',
    title: t('bank.import'),
    subtitle: t('import.hint'),
    onPress: pickFile,
  };
  const exportItem = {
    icon: 'export-variant',
    title: t('bank.export'),
    subtitle: t('bank.exportHint'),
    onPress: handleExport,
  };
  const header = (
    <>
      <StartCard questions={questions} />
      <SegmentedControl
        label={t('quiz.view')}
        options={VIEW_OPTIONS}
        value={viewName}
        onChange={setViewName}
      />
    </>
  );

  return (
    <Screen>
      <Header title={t('tabs.tests')}>
        <OverflowMenu
          title={t('bank.title')}
          isBusy={isPicking || isExporting}
          items={questions.length > 0 ? [importItem, exportItem] : [importItem]}
        />
      </Header>
      {viewName === 'questions' ? (
        <QuestionList
          questions={questions}
          header={header}
          isImporting={isPicking}
          onImport={pickFile}
        />
      ) : (
        <StatisticsList header={header} />
      )}
      {parsedFile && <BankImportSheet file={parsedFile} onClose={clearFile} />}
    </Screen>
  );
}

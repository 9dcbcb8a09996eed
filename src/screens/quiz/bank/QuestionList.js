import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { Fab } from '../../../components/Fab';
import { FilterBar } from '../../../components/FilterBar';
import { GroupedList } from '../../../components/GroupedList';
import { Icon } from '../../../components/Icon';
import { NoMatchState } from '../../../components/NoMatchState';
import { Row } from '../../../components/Row';
import { groupByKey } from '../../../domain/collections';
import { filterByCategory, listCategories } from '../../../domain/questions';
import { useSearch } from '../../../hooks/useSearch';
import { t } from '../../../i18n';
import { formatOption } from '../quizFormat';
import { DeleteCategoryButton } from './DeleteCategoryButton';

function getSearchFields({ category, prompt, options }) {
  return [category, prompt, ...options];
}

export function QuestionList({ questions, header, isImporting, onImport }) {
  const navigation = useNavigation();
  const categories = useMemo(() => listCategories(questions), [questions]);
  const { query, setQuery, matches } = useSearch(questions, getSearchFields);
  const [selectedCategory, setSelectedCategory] = useState(null);
  // The selected category ceases to exist when its last question is deleted.
  const activeCategory = categories.find(({ category }) => category === selectedCategory);
  const groups = groupByKey(
    filterByCategory(matches, activeCategory?.category ?? null),
    ({ category }) => category,
  );
  const handleAdd = () =>
    navigation.navigate('QuestionForm', { category: activeCategory?.category });

  function handleClear() {
    setQuery('');
    setSelectedCategory(null);
  }

  if (questions.length === 0) {
    const emptyState = (
      <EmptyState
        icon="clipboard-check"
        title={t('bank.emptyTitle')}
        message={t('bank.emptyMessage')}
      >
        <Button icon="plus" label={t('bank.add')} onPress={handleAdd} />
        <Button mode="outlined" label={t('bank.import')} isBusy={isImporting} onPress={onImport} />
      </EmptyState>
    );
    return <GroupedList sections={[]} header={header} emptyState={emptyState} />;
  }

  return (
    <>
      <GroupedList
        sections={categories.map(({ category }) => ({
          title: category,
          items: groups.get(category) ?? [],
        }))}
        renderItem={(question) => (
          <Row
            title={question.prompt}
            subtitle={formatOption(question, question.correctIndex)}
            maxLineCount={3}
            onPress={() => navigation.navigate('QuestionForm', { questionId: question.id })}
          >
            <Icon name="chevron-right" />
          </Row>
        )}
        header={
          <>
            {header}
            <FilterBar searchLabel={t('bank.search')} query={query} onQueryChange={setQuery}>
              <Chip
                label={t('common.all')}
                count={questions.length}
                isSelected={!activeCategory}
                onPress={() => setSelectedCategory(null)}
              />
              {categories.map(({ category, questionCount }) => (
                <Chip
                  key={category}
                  label={category}
                  count={questionCount}
                  isSelected={category === selectedCategory}
                  onPress={() => setSelectedCategory(category)}
                />
              ))}
            </FilterBar>
            {activeCategory && <DeleteCategoryButton {...activeCategory} />}
          </>
        }
        emptyState={
          <NoMatchState
            query={query}
            filterLabels={[activeCategory?.category]}
            onClear={handleClear}
          />
        }
      />
      <Fab label={t('bank.add')} onPress={handleAdd} />
    </>
  );
}

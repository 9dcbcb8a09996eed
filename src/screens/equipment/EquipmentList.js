import { useMemo, useState } from 'react';

import { Chip } from '../../components/Chip';
import { CONDITION_OPTIONS, getItemSearchFields } from '../../components/equipment/describeItem';
import { FilterBar } from '../../components/FilterBar';
import { OptionPicker } from '../../components/form/OptionPicker';
import { GroupedList } from '../../components/GroupedList';
import { NoMatchState } from '../../components/NoMatchState';
import { sortItemOverviews } from '../../domain/equipment';
import { useSearch } from '../../hooks/useSearch';
import { t } from '../../i18n';
import { EquipmentListItem } from './EquipmentListItem';

const ANY_CONDITION = 'any';
const FILTER_OPTIONS = [
  { value: ANY_CONDITION, label: t('equipment.conditions.any') },
  ...CONDITION_OPTIONS,
];

export function EquipmentList({ items }) {
  const sortedItems = useMemo(() => sortItemOverviews(items), [items]);
  const { query, setQuery, matches } = useSearch(sortedItems, getItemSearchFields);
  const [isDueOnly, setIsDueOnly] = useState(false);
  const [condition, setCondition] = useState(ANY_CONDITION);
  const hasCondition = condition !== ANY_CONDITION;
  const conditionLabel = t(`equipment.conditions.${condition}`);
  const visibleItems = matches.filter(
    (item) => (!isDueOnly || item.needsCheck) && (!hasCondition || item.condition === condition),
  );
  const dueCount = items.filter(({ needsCheck }) => needsCheck).length;

  function clearFilters() {
    setIsDueOnly(false);
    setCondition(ANY_CONDITION);
  }

  function handleClear() {
    setQuery('');
    clearFilters();
  }

  return (
    <GroupedList
      sections={[
        {
          title: t('equipment.needsCheck'),
          items: visibleItems.filter(({ needsCheck }) => needsCheck),
          hasSeparateCards: true,
        },
        {
          title: dueCount > 0 ? t('equipment.otherItems') : t('equipment.nothingDue'),
          items: visibleItems.filter(({ needsCheck }) => !needsCheck),
        },
      ]}
      renderItem={(item) => <EquipmentListItem item={item} />}
      header={
        <FilterBar searchLabel={t('equipment.search')} query={query} onQueryChange={setQuery}>
          <Chip
            label={t('common.all')}
            count={items.length}
            isSelected={!isDueOnly && !hasCondition}
            onPress={clearFilters}
          />
          <Chip
            label={t('equipment.dueSoon')}
            count={dueCount}
            isSelected={isDueOnly}
            onPress={() => setIsDueOnly(!isDueOnly)}
          />
          <OptionPicker
            label={t('equipment.condition')}
            options={FILTER_OPTIONS}
            value={condition}
            onChange={setCondition}
            renderAnchor={(openPicker) => (
              <Chip
                label={hasCondition ? conditionLabel : t('equipment.condition')}
                trailingIcon="menu-down"
                isSelected={hasCondition}
                onPress={openPicker}
              />
            )}
          />
        </FilterBar>
      }
      emptyState={
        <NoMatchState
          query={query}
          filterLabels={[isDueOnly && t('equipment.dueSoon'), hasCondition && conditionLabel]}
          onClear={handleClear}
        />
      }
    />
  );
}

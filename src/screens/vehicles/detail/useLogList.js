import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Chip } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { Fab } from '../../../components/Fab';
import { FilterBar } from '../../../components/FilterBar';
import { NoMatchState } from '../../../components/NoMatchState';
import { groupByKey } from '../../../domain/collections';
import { getMonthKey } from '../../../domain/dates';
import { EQUIPMENT_LOG_KINDS } from '../../../domain/fleet';
import { useSearch } from '../../../hooks/useSearch';
import { t } from '../../../i18n';
import { formatMonth } from '../../../i18n/format';
import { LogRow } from './LogRow';

/** Maps each filter, named after the kind that it adds, to the kinds that it shows. */
const FILTERS = {
  inspection: ['inspection'],
  fault: ['fault'],
  addedEquipment: EQUIPMENT_LOG_KINDS,
};

function getSearchFields({ title, text, compartment, resolutionNote, author }) {
  return [title, text, compartment, resolutionNote, author];
}

function groupByMonth(logs) {
  const logsByMonthKey = groupByKey(logs, ({ date }) => getMonthKey(date));
  return [...logsByMonthKey].map(([monthKey, items]) => ({ title: formatMonth(monthKey), items }));
}

/** Returns the GroupedList props for a vehicle's log, its filter `controls` and its `addButton`. */
export function useLogList({ vehicleId, logs, onOpenLog }) {
  const navigation = useNavigation();
  const [kind, setKind] = useState(null);
  const { query, setQuery, matches } = useSearch(logs, getSearchFields);
  const isEmpty = logs.length === 0;

  function handleClear() {
    setQuery('');
    setKind(null);
  }

  return {
    sections: groupByMonth(
      matches.filter((log) => kind === null || FILTERS[kind].includes(log.kind)),
    ),
    renderItem: (log) => <LogRow log={log} onPress={onOpenLog} />,
    emptyState: isEmpty ? (
      <EmptyState
        isCompact
        icon="notebook-outline"
        title={t('log.emptyTitle')}
        message={t('log.emptyMessage')}
      />
    ) : (
      <NoMatchState
        query={query}
        filterLabels={[kind && t(`log.filters.${kind}`)]}
        onClear={handleClear}
      />
    ),
    controls: !isEmpty && (
      <FilterBar searchLabel={t('log.search')} query={query} onQueryChange={setQuery}>
        <Chip label={t('common.all')} isSelected={kind === null} onPress={() => setKind(null)} />
        {Object.keys(FILTERS).map((filterKind) => (
          <Chip
            key={filterKind}
            label={t(`log.filters.${filterKind}`)}
            isSelected={kind === filterKind}
            onPress={() => setKind(filterKind)}
          />
        ))}
      </FilterBar>
    ),
    addButton: (
      <Fab
        isExtended
        label={t('log.add')}
        onPress={() => navigation.navigate('LogForm', { vehicleId, kind: kind ?? 'fault' })}
      />
    ),
  };
}

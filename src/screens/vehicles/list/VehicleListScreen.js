import { useMemo, useState } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Fab } from '../../../components/Fab';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { List } from '../../../components/List';
import { NoMatchState } from '../../../components/NoMatchState';
import { Screen } from '../../../components/Screen';
import { SearchBar } from '../../../components/SearchBar';
import { useAction } from '../../../components/useAction';
import { groupByKey } from '../../../domain/collections';
import { filterOverviews } from '../../../domain/vehicles';
import { useItemOverviews } from '../../../hooks/useItemOverviews';
import { useSearch } from '../../../hooks/useSearch';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { useVehicleOverviews } from '../../../hooks/useVehicleOverviews';
import { t } from '../../../i18n';
import { createHandoverText } from '../sharing/createHandoverText';
import { FleetTiles } from './FleetTiles';
import { VehicleCard } from './VehicleCard';

function getSearchFields({ vehicle }) {
  return [vehicle.callSign, vehicle.type, vehicle.plate];
}

function VehicleList({ overviews }) {
  const items = useItemOverviews();
  const itemsByVehicleId = useMemo(() => groupByKey(items, ({ vehicleId }) => vehicleId), [items]);
  const [filterName, setFilterName] = useState(null);
  const { query, setQuery, matches } = useSearch(overviews, getSearchFields);

  function handleClear() {
    setQuery('');
    setFilterName(null);
  }

  return (
    <List
      items={filterOverviews(matches, filterName)}
      getKey={({ vehicle }) => vehicle.id}
      renderItem={({ vehicle, status }) => (
        <VehicleCard vehicle={vehicle} status={status} items={itemsByVehicleId.get(vehicle.id)} />
      )}
      header={
        <>
          <FleetTiles
            overviews={overviews}
            filterName={filterName}
            onFilterChange={setFilterName}
          />
          <SearchBar label={t('vehicles.search')} value={query} onChange={setQuery} />
        </>
      }
      emptyState={
        <NoMatchState
          query={query}
          filterLabels={[filterName && t(`vehicles.filters.${filterName}`)]}
          onClear={handleClear}
        />
      }
    />
  );
}

export function VehicleListScreen({ navigation }) {
  const { files } = useServices();
  const today = useToday();
  const overviews = useVehicleOverviews();
  const [handleShare, isSharing] = useAction(
    () => files.shareText(createHandoverText(overviews, today)),
    t('errors.shareFailed'),
  );
  const handleAdd = () => navigation.navigate('VehicleForm');

  if (overviews.length === 0) {
    return (
      <Screen>
        <Header title={t('tabs.vehicles')} />
        <EmptyState
          icon="fire-truck"
          title={t('vehicles.emptyTitle')}
          message={t('vehicles.emptyMessage')}
        >
          <Button icon="plus" label={t('vehicles.add')} onPress={handleAdd} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen>
      <Header title={t('tabs.vehicles')}>
        <IconButton
          icon="share-variant-outline"
          label={t('handover.share')}
          isBusy={isSharing}
          onPress={handleShare}
        />
      </Header>
      <VehicleList overviews={overviews} />
      <Fab isExtended label={t('vehicles.add')} onPress={handleAdd} />
    </Screen>
  );
}

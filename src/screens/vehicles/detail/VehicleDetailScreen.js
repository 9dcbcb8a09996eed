import { useMemo, useState } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { GroupedList } from '../../../components/GroupedList';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { findRecord } from '../../../domain/collections';
import { listVehicleLogs } from '../../../domain/fleet';
import { sortNewestFirst } from '../../../domain/vehicleLogs';
import { getVehicleStatus } from '../../../domain/vehicles';
import { useItemOverviews } from '../../../hooks/useItemOverviews';
import { useStoreState } from '../../../hooks/useStores';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { AttentionCards } from './AttentionCards';
import { DeadlineCard } from './DeadlineCard';
import { KeyDataCard } from './KeyDataCard';
import { LogSheet } from './LogSheet';
import { ResolveSheet } from './ResolveSheet';
import { useLogList } from './useLogList';
import { useOnBoardList } from './useOnBoardList';
import { VehicleMenu } from './VehicleMenu';

function VehicleDetail({ vehicle, logs, items }) {
  const today = useToday();
  const status = useMemo(() => getVehicleStatus(logs, today), [logs, today]);
  const [openedLog, setOpenedLog] = useState(null);
  const [faultToResolve, setFaultToResolve] = useState(null);
  const [viewName, setViewName] = useState('log');
  const logList = useLogList({ vehicleId: vehicle.id, logs, onOpenLog: setOpenedLog });
  const onBoardList = useOnBoardList({ vehicleId: vehicle.id, items });
  // Both views fill one list, so that switching between them keeps the scroll position.
  const { controls, addButton, ...listProps } = viewName === 'log' ? logList : onBoardList;
  const viewOptions = [
    { value: 'log', label: t('onBoard.log') },
    { value: 'onBoard', label: t('onBoard.title', { itemCount: items.length }) },
  ];
  return (
    <>
      <GroupedList
        {...listProps}
        header={
          <>
            <KeyDataCard vehicle={vehicle} status={status} logs={logs} />
            <AttentionCards
              status={status}
              logs={logs}
              onOpenLog={setOpenedLog}
              onResolve={setFaultToResolve}
            />
            <DeadlineCard vehicleId={vehicle.id} deadlines={status.inspectionDeadlines} />
            <SegmentedControl
              label={t('onBoard.view')}
              options={viewOptions}
              value={viewName}
              onChange={setViewName}
            />
            {controls}
          </>
        }
      />
      {addButton}
      {openedLog && (
        <LogSheet
          log={openedLog}
          onResolve={setFaultToResolve}
          onClose={() => setOpenedLog(null)}
        />
      )}
      {faultToResolve && (
        <ResolveSheet fault={faultToResolve} onClose={() => setFaultToResolve(null)} />
      )}
    </>
  );
}

export function VehicleDetailScreen({ navigation, route }) {
  const { vehicleId } = route.params;
  const fleet = useStoreState('vehicles');
  const vehicle = findRecord(fleet.vehicles, vehicleId);
  const logs = useMemo(
    () => sortNewestFirst(listVehicleLogs(fleet, vehicleId)),
    [fleet, vehicleId],
  );
  const items = useItemOverviews().filter((item) => item.vehicleId === vehicleId);

  if (!vehicle) {
    return (
      <Screen>
        <Header title={t('tabs.vehicles')} onBack={navigation.goBack} />
        <EmptyState
          icon="truck-remove"
          tone="muted"
          title={t('vehicles.goneTitle')}
          message={t('vehicles.goneMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <Header title={vehicle.callSign} onBack={navigation.goBack}>
        <IconButton
          icon="pencil-outline"
          label={t('vehicles.edit')}
          onPress={() => navigation.navigate('VehicleForm', { vehicleId })}
        />
        <VehicleMenu
          vehicle={vehicle}
          logs={logs}
          itemCount={items.length}
          onDeleted={navigation.goBack}
        />
      </Header>
      <VehicleDetail vehicle={vehicle} logs={logs} items={items} />
    </Screen>
  );
}

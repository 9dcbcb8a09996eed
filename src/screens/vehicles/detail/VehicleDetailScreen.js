import { useMemo, useState } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { GroupedList } from '../../../components/GroupedList';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { findRecord } from '../../../domain/collections';
import { listVehicleLogs } from '../../../domain/fleet';
import { sortNewestFirst } from '../../../domain/vehicleLogs';
import { getVehicleStatus } from '../../../domain/vehicles';
import { useStoreState } from '../../../hooks/useStores';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { AttentionCards } from './AttentionCards';
import { DeadlineCard } from './DeadlineCard';
import { KeyDataCard } from './KeyDataCard';
import { LogSheet } from './LogSheet';
import { ResolveSheet } from './ResolveSheet';
import { useLogList } from './useLogList';
import { VehicleMenu } from './VehicleMenu';

function VehicleDetail({ vehicle, logs }) {
  const today = useToday();
  const status = useMemo(() => getVehicleStatus(logs, today), [logs, today]);
  const [openedLog, setOpenedLog] = useState(null);
  const [faultToResolve, setFaultToResolve] = useState(null);
  const { controls, addButton, ...listProps } = useLogList({
    vehicleId: vehicle.id,
    logs,
    onOpenLog: setOpenedLog,
  });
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
        <VehicleMenu vehicle={vehicle} logs={logs} onDeleted={navigation.goBack} />
      </Header>
      <VehicleDetail vehicle={vehicle} logs={logs} />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DeleteButton } from '../../../components/form/DeleteButton';
import { IconTile } from '../../../components/IconTile';
import { Sheet } from '../../../components/overlay/Sheet';
import { showUndoToast, useToastDismissal } from '../../../components/overlay/toasts';
import { RowCard } from '../../../components/RowCard';
import { Text } from '../../../components/Text';
import { useAction } from '../../../components/useAction';
import { ValueRow } from '../../../components/ValueRow';
import { removeLog, saveLog } from '../../../domain/fleet';
import { isOpenFault, reopenFault } from '../../../domain/vehicleLogs';
import { useStores } from '../../../hooks/useStores';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { formatDate } from '../../../i18n/format';
import { layout } from '../../../theme/layout';
import { describeLog, formatOdometer, listLogDetails } from '../describeLog';

function LogContent({ log }) {
  const details = [
    { label: t('common.date'), value: formatDate(log.date) },
    { label: t('log.author'), value: log.author },
    { label: t('log.odometer'), value: formatOdometer(log) },
    ...listLogDetails(log, useToday()),
  ].filter(({ value }) => value);
  return (
    <>
      {Boolean(log.title) && <Text variant="titleLarge">{log.title}</Text>}
      {log.text !== '' && (
        <Text variant="bodyLarge" selectable>
          {log.text}
        </Text>
      )}
      <RowCard>
        {details.map((detail) => (
          <ValueRow key={detail.label} {...detail} />
        ))}
      </RowCard>
      {Boolean(log.resolutionNote) && (
        <Card>
          <Text tone="muted">{t('log.resolutionNote')}</Text>
          <Text selectable>{log.resolutionNote}</Text>
        </Card>
      )}
    </>
  );
}

/** Shows a whole log record with its actions. */
export function LogSheet({ log, onResolve, onClose }) {
  const navigation = useNavigation();
  const stores = useStores();
  const sheetRef = useRef(null);
  const { icon, tone, stateLabel } = describeLog(log);
  const closeSheet = () => sheetRef.current?.close();
  useToastDismissal();

  const [handleReopen, isReopening] = useAction(async () => {
    const change = await stores.update('vehicles', (fleet) => saveLog(fleet, reopenFault(log)));
    onClose();
    showUndoToast(t('log.reopened'), change);
  });

  async function handleDelete() {
    const change = await stores.update('vehicles', (fleet) => removeLog(fleet, log.id));
    showUndoToast(t('log.deleted'), change);
  }

  function handleEdit() {
    onClose();
    navigation.navigate('LogForm', { vehicleId: log.vehicleId, logId: log.id });
  }

  function handleResolve() {
    onClose();
    onResolve(log);
  }

  return (
    <Sheet
      ref={sheetRef}
      title={t(`log.kinds.${log.kind}`)}
      subtitle={stateLabel}
      leading={<IconTile isLarge icon={icon} tone={tone} />}
      headerAction={
        <DeleteButton label={t('log.delete')} onDelete={handleDelete} onDeleted={closeSheet} />
      }
      footer={
        <View style={layout.row}>
          <Button
            mode="outlined"
            label={t('common.edit')}
            onPress={handleEdit}
            style={layout.fill}
          />
          {isOpenFault(log) && (
            <Button label={t('log.resolve')} onPress={handleResolve} style={layout.fill} />
          )}
          {log.resolved && (
            <Button
              label={t('log.reopen')}
              isBusy={isReopening}
              onPress={handleReopen}
              style={layout.fill}
            />
          )}
        </View>
      }
      onClose={onClose}
    >
      <LogContent log={log} />
    </Sheet>
  );
}

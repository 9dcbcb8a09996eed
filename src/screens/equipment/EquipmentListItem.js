import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import {
  CHECK_STATUS_TONES,
  describeCheck,
  describeLocation,
} from '../../components/equipment/describeItem';
import { ItemRow } from '../../components/equipment/ItemRow';
import { IconButton } from '../../components/IconButton';
import { showUndoToast } from '../../components/overlay/toasts';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useAction } from '../../components/useAction';
import { getDayOffset } from '../../domain/dates';
import { markChecked } from '../../domain/equipment';
import { useStores } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { joinLabel, joinLines } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';

function CheckProgress({ item }) {
  const today = useToday();
  const tone = CHECK_STATUS_TONES[item.checkStatus];
  return (
    <View style={[layout.fill, layout.tightColumn]}>
      <Text variant="labelMedium" tone={tone}>
        {describeCheck(item, today)}
      </Text>
      {item.lastCheck && (
        <ProgressBar
          fraction={getDayOffset(item.lastCheck, today) / item.checkIntervalDays}
          tone={tone}
        />
      )}
    </View>
  );
}

export const EquipmentListItem = memo(function EquipmentListItemContent({ item }) {
  const stores = useStores();
  const today = useToday();
  const checkLabel = joinLabel([t('equipment.markChecked'), item.name]);
  const [handleCheck, isChecking] = useAction(async () => {
    const change = await stores.update('equipment', (items) => markChecked(items, item.id, today));
    showUndoToast(t('equipment.checked', { name: item.name }), change);
  });

  if (item.needsCheck) {
    return (
      <>
        <ItemRow item={item} subtitle={describeLocation(item)} />
        <View style={[layout.row, styles.checkLine]}>
          <CheckProgress item={item} />
          {item.lastCheck === today ? (
            <Badge icon="check" tone="success" label={t('equipment.checkedToday')} />
          ) : (
            <Button
              mode="contained-tonal"
              isCompact
              icon="check"
              label={t('equipment.markChecked')}
              accessibilityLabel={checkLabel}
              isBusy={isChecking}
              onPress={handleCheck}
            />
          )}
        </View>
      </>
    );
  }

  return (
    <View style={styles.compactItem}>
      <View style={layout.fill}>
        <ItemRow
          item={item}
          subtitle={joinLines([describeLocation(item), describeCheck(item, today)])}
          maxLineCount={4}
        />
      </View>
      <IconButton
        icon="check-circle-outline"
        tone={item.lastCheck === today ? 'success' : 'muted'}
        label={checkLabel}
        isBusy={isChecking}
        onPress={handleCheck}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  checkLine: { paddingBottom: spacing.md },
  compactItem: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
});

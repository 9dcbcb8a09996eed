import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { showUndoToast } from '../../components/overlay/toasts';
import { Text } from '../../components/Text';
import { useAction } from '../../components/useAction';
import { removeNormOverride } from '../../domain/norm';
import { useStores } from '../../hooks/useStores';
import { t } from '../../i18n';
import { formatHours } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { NormSheet } from './NormSheet';

export function NormCard({ halfYearKey, norm }) {
  const stores = useStores();
  const [isEditing, setIsEditing] = useState(false);
  const [handleReset, isResetting] = useAction(async () => {
    const change = await stores.update('settings', (settings) =>
      removeNormOverride(settings, halfYearKey),
    );
    showUndoToast(t('norm.wasReset'), change);
  });

  return (
    <Card style={layout.column}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text role="heading" variant="titleMedium">
            {t('norm.title', { hours: formatHours(norm.hours) })}
          </Text>
          <Text tone="muted">
            {norm.isOverridden
              ? t('norm.overridden')
              : t('norm.formula', {
                  weekdayCount: norm.weekdayCount,
                  hours: formatHours(norm.hoursPerWeekday),
                })}
          </Text>
        </View>
        <Button
          mode="contained-tonal"
          isCompact
          label={t('common.edit')}
          accessibilityLabel={t('norm.edit')}
          onPress={() => setIsEditing(true)}
        />
      </View>
      {norm.isOverridden && (
        <Button
          mode="outlined"
          icon="restore"
          label={t('norm.reset', { hours: formatHours(norm.defaultHours) })}
          isBusy={isResetting}
          onPress={handleReset}
        />
      )}
      {isEditing && (
        <NormSheet halfYearKey={halfYearKey} norm={norm} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
}

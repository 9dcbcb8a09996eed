import { useState } from 'react';

import { Button } from '../../components/Button';
import { NormBreakdown } from '../../components/NormBreakdown';
import { showUndoToast } from '../../components/overlay/toasts';
import { Row } from '../../components/Row';
import { RowCard } from '../../components/RowCard';
import { useAction } from '../../components/useAction';
import { removeNormOverride } from '../../domain/norm';
import { useStores } from '../../hooks/useStores';
import { t } from '../../i18n';
import { formatHours } from '../../i18n/format';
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

  const header = (
    <Row
      title={t('norm.title', { hours: formatHours(norm.hours) })}
      subtitle={norm.isOverridden ? t('norm.overridden') : t('norm.default')}
    >
      <Button
        mode="contained-tonal"
        isCompact
        label={t('common.edit')}
        accessibilityLabel={t('norm.edit')}
        onPress={() => setIsEditing(true)}
      />
    </Row>
  );

  return (
    <>
      {norm.isOverridden ? (
        <>
          <RowCard>{header}</RowCard>
          <Button
            mode="outlined"
            icon="restore"
            label={t('norm.reset', { hours: formatHours(norm.defaultHours) })}
            isBusy={isResetting}
            onPress={handleReset}
          />
        </>
      ) : (
        <NormBreakdown norm={norm} header={header} />
      )}
      {isEditing && (
        <NormSheet halfYearKey={halfYearKey} norm={norm} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { useStoreState } from '../../hooks/useStores';
import { t } from '../../i18n';
import { formatDate, joinCaption } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { applyOpacity } from '../../theme/themes';
import { onFill, radius, spacing } from '../../theme/tokens';

export function ProfileCard({ onEdit }) {
  const { displayName, role, ownShift, rotationRefDate, rotationRefShift } =
    useStoreState('settings');
  const [initial] = displayName.toUpperCase();
  return (
    <SummaryCard>
      <View style={[layout.row, styles.identity]}>
        <View aria-hidden style={[layout.center, styles.avatar]}>
          <Text variant="headlineSmall" tone="onFill">
            {initial}
          </Text>
        </View>
        <View style={layout.fill}>
          <Text variant="headlineSmall" tone="onFill">
            {displayName}
          </Text>
          <Text tone="onFillMuted">
            {joinCaption([t(`roles.${role}`), t('common.shift', { shift: ownShift })])}
          </Text>
        </View>
        <IconButton
          icon="pencil-outline"
          tone="onFill"
          label={t('profile.edit')}
          onPress={onEdit}
        />
      </View>
      <View style={[layout.compactRow, styles.rotation]}>
        <Icon name="sync" tone="onFillMuted" />
        <Text tone="onFillMuted" style={layout.fill}>
          {t('profile.rotation', { shift: rotationRefShift, date: formatDate(rotationRefDate) })}
        </Text>
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  identity: { marginRight: -spacing.sm },
  avatar: {
    width: 56,
    height: 56,
    borderRadius: radius.pill,
    backgroundColor: applyOpacity(onFill.default, 0.16),
  },
  rotation: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: applyOpacity(onFill.default, 0.24),
  },
});

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { BadgeList } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { useToday } from '../../../hooks/useToday';
import { joinLabel } from '../../../i18n/format';
import { createStylesHook } from '../../../theme/createStylesHook';
import { layout } from '../../../theme/layout';
import { radius, spacing } from '../../../theme/tokens';
import { createEquipmentBadge, getStatusTone, listStatusBadges } from '../describeStatus';
import { getVehicleIcon } from '../vehicleIcons';

export const VehicleCard = memo(function VehicleCardContent({ vehicle, status, items }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const statusBadges = listStatusBadges(status, useToday());
  const badges = items ? [...statusBadges, createEquipmentBadge(items)] : statusBadges;
  return (
    <Card
      aria-label={joinLabel([
        vehicle.callSign,
        vehicle.type,
        vehicle.plate,
        ...badges.map(({ label }) => label),
      ])}
      onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
      style={[layout.column, styles.card]}
    >
      <View style={layout.row}>
        <IconTile isLarge icon={getVehicleIcon(vehicle.icon)} tone={getStatusTone(status)} />
        <View style={layout.fill}>
          <View style={layout.spreadWrap}>
            <Text variant="titleLarge" style={layout.shrink}>
              {vehicle.callSign}
            </Text>
            {vehicle.plate !== '' && (
              <Text variant="labelMedium" tone="muted" style={styles.plate}>
                {vehicle.plate}
              </Text>
            )}
          </View>
          <Text tone="muted" numberOfLines={2}>
            {vehicle.type}
          </Text>
        </View>
      </View>
      <BadgeList badges={badges} />
    </Card>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  card: { marginTop: spacing.md },
  plate: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderWidth: 1,
    borderRadius: radius.badge,
    borderColor: colors.outline,
    letterSpacing: 0.6,
  },
}));

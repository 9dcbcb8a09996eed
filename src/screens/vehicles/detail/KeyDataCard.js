import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { joinLabel } from '../../../i18n/format';
import { layout } from '../../../theme/layout';
import { createServiceBadge, getStatusTone } from '../describeStatus';
import { listKeyData } from '../listKeyData';
import { getVehicleIcon } from '../vehicleIcons';

export function KeyDataCard({ vehicle, status, logs }) {
  return (
    <Card style={layout.column}>
      <View style={layout.row}>
        <IconTile isLarge icon={getVehicleIcon(vehicle.icon)} tone={getStatusTone(status)} />
        <View style={[layout.fill, layout.spreadWrap]}>
          <Text variant="titleLarge" style={layout.shrink}>
            {vehicle.type}
          </Text>
          <Badge {...createServiceBadge(status)} />
        </View>
      </View>
      <View style={layout.spreadWrap}>
        {listKeyData(vehicle, logs).map(({ label, value }) => (
          <View key={label} accessible aria-label={joinLabel([label, value])}>
            <Text variant="bodySmall" tone="muted">
              {label}
            </Text>
            <Text variant="titleSmall">{value}</Text>
          </View>
        ))}
      </View>
      {vehicle.notes !== '' && <Text tone="muted">{vehicle.notes}</Text>}
    </Card>
  );
}

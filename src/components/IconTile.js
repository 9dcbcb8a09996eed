import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { layout } from '../theme/layout';
import { radius } from '../theme/tokens';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'muted', isLarge }) {
  const backgroundColor = useTheme().tones[tone].container;
  return (
    <View style={[layout.center, styles.tile, isLarge && styles.large, { backgroundColor }]}>
      <Icon name={icon} tone={tone} size={isLarge ? 'lg' : 'md'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: radius.field },
  large: { width: 46, height: 46 },
});

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from 'react-native-paper';

import { iconSize } from '../theme/tokens';

/** A decorative icon, hidden from screen readers. `size` is a key of `iconSize`. */
export function Icon({ name, tone = 'muted', size = 'md' }) {
  const { color } = useTheme().tones[tone];
  return <MaterialCommunityIcons aria-hidden name={name} color={color} size={iconSize[size]} />;
}

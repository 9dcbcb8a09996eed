import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Text } from 'react-native';
import { useTheme } from 'react-native-paper';

import { iconSize } from '../theme/tokens';

const fontFamily = MaterialCommunityIcons.getFontFamily();

/**
 * A decorative icon, hidden from screen readers. `size` is a key of `iconSize`. The font is loaded
 * at start-up, so this renders the glyph without the library's two font-loading wrappers.
 */
export function Icon({ name, tone = 'muted', size = 'md', style }) {
  const { color } = useTheme().tones[tone];
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[{ color, fontFamily, fontSize: iconSize[size] }, style]}
    >
      {String.fromCodePoint(MaterialCommunityIcons.glyphMap[name])}
    </Text>
  );
}

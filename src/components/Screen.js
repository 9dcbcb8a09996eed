import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../theme/layout';

/** The background of a screen, with its content below the status bar. */
export function Screen({ children }) {
  const backgroundColor = useTheme().colors.background;
  const paddingTop = useSafeAreaInsets().top;
  return <View style={[layout.fill, { backgroundColor, paddingTop }]}>{children}</View>;
}

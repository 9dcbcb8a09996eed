import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';

const MIN_FIELD_WIDTH = 150;

/** Lays fields out side by side, and stacks them on a narrow screen or at a large font scale. */
export function FieldRow({ children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View
          key={child.key}
          style={[layout.grow, layout.shrink, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});

import { StyleSheet, View } from 'react-native';

import { joinLabel } from '../i18n/format';
import { layout } from '../theme/layout';
import { spacing } from '../theme/tokens';
import { Text } from './Text';

export function ValueRow({ label, value }) {
  return (
    <View accessible aria-label={joinLabel([label, value])} style={[layout.row, styles.row]}>
      <Text tone="muted" style={layout.fill}>
        {label}
      </Text>
      <Text variant="labelLarge" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  value: { maxWidth: '60%', textAlign: 'right' },
});

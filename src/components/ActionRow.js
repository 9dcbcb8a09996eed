import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { joinLabel } from '../i18n/format';
import { layout } from '../theme/layout';
import { spacing } from '../theme/tokens';
import { Button } from './Button';
import { Row } from './Row';

const MIN_ROW_WIDTH = 190;

/** A Row beside a button (`action`, Button props), which moves below it on a narrow screen. */
export function ActionRow({ action, ...rowProps }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <View style={[layout.grow, layout.shrink, { flexBasis: MIN_ROW_WIDTH * fontScale }]}>
        <Row {...rowProps} />
      </View>
      <Button
        mode="contained-tonal"
        isCompact
        accessibilityLabel={joinLabel([action.label, rowProps.title])}
        style={styles.button}
        {...action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  button: { marginVertical: spacing.sm },
});

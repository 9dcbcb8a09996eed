import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { layout } from '../theme/layout';
import { iconSize, MIN_TOUCH_SIZE } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  label,
  tone = 'default',
  size = 'lg',
  isBusy,
  onPress,
  ...props
}) {
  return (
    <Touchable
      aria-label={label}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[layout.center, styles.button]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator size={iconSize.md} />
      ) : (
        <Icon name={icon} tone={tone} size={size} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});

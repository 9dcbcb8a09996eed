import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { joinLabel } from '../i18n/format';
import { layout } from '../theme/layout';
import { iconSize, spacing } from '../theme/tokens';
import { Badge } from './Badge';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * An icon tile, a title with a `badge` (Badge props), a subtitle, a `value` and trailing `children`.
 * With `onPress` it is a button labelled with its text.
 */
export function Row({
  icon,
  tone,
  title,
  subtitle,
  subtitleTone = 'muted',
  value,
  badge,
  maxLineCount = 2,
  isBusy,
  onPress,
  children,
}) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={layout.fill}>
        <View style={layout.spreadWrap}>
          <Text variant="titleSmall" numberOfLines={maxLineCount} style={layout.shrink}>
            {title}
          </Text>
          {badge && <Badge {...badge} />}
        </View>
        {Boolean(subtitle) && (
          <Text tone={subtitleTone} numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text variant="labelLarge" isTabular>
          {value}
        </Text>
      )}
      {isBusy ? <ActivityIndicator size={iconSize.md} /> : children}
    </>
  );
  if (!onPress) {
    return <View style={[layout.row, styles.row]}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={joinLabel([title, subtitle, value, badge?.label])}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[layout.row, styles.row]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});

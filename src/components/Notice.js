import { View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { layout } from '../theme/layout';
import { radius, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = {
  primary: 'information-outline',
  warning: 'alert-circle-outline',
  error: 'alert-circle',
};

/** An inline `message`, followed by `emphasis` in bold and by `children` such as a button. */
export function Notice({ tone = 'primary', message, emphasis, children }) {
  const styles = useStyles();
  const isError = tone === 'error';
  return (
    <View style={[layout.row, styles.notice, isError && styles.error]}>
      <Icon name={ICONS[tone]} tone={tone} />
      <Text
        role={isError ? 'alert' : undefined}
        accessibilityLiveRegion="polite"
        style={[styles.message, !children && styles.messageWithoutAction]}
      >
        {message}
        {Boolean(emphasis) && <Text variant="labelLarge">{` ${emphasis}`}</Text>}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  notice: {
    paddingLeft: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceVariant,
  },
  error: { backgroundColor: tones.error.container },
  messageWithoutAction: { paddingRight: spacing.md },
  message: { flex: 1, paddingVertical: spacing.md },
}));

import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { createStylesHook } from '../../theme/createStylesHook';
import { FAB_CLEARANCE, floatingShadow, radius, spacing, TAB_BAR_HEIGHT } from '../../theme/tokens';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';

function ToastContent({ tone, message, action, change }) {
  const styles = useStyles();

  useEffect(() => change?.subscribeToExpiry(() => Toast.hide()), [change]);

  function handleAction() {
    Toast.hide();
    action.onPress();
  }

  return (
    <View style={styles.toast}>
      <Icon name={tone === 'error' ? 'alert-circle' : 'check-circle'} tone={tone} />
      <Text style={[styles.message, !action && styles.messageWithoutAction]}>{message}</Text>
      {action && <Button mode="text" isCompact label={action.label} onPress={handleAction} />}
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader could still reach its button.
function renderToast({ type, text1, props, isVisible }) {
  return isVisible && <ToastContent tone={type} message={text1} {...props} />;
}

const TOAST_CONFIG = { success: renderToast, error: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.sm}
      bottomOffset={insets.bottom + TAB_BAR_HEIGHT + FAB_CLEARANCE}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '92%',
    minHeight: 48,
    paddingLeft: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.elevation.level2,
    boxShadow: floatingShadow,
  },
  message: { flexShrink: 1, paddingLeft: spacing.md, paddingVertical: spacing.md },
  messageWithoutAction: { paddingRight: spacing.lg },
}));

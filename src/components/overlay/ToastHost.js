import { useEffect } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { createStylesHook } from '../../theme/createStylesHook';
import { FAB_CLEARANCE, floatingShadow, radius, spacing, TAB_BAR_HEIGHT } from '../../theme/tokens';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useIsOverlayOpen } from './Overlay';
import { useIsToastRaised } from './toastClearance';

function ToastContent({ tone, message, action, change, position, setPosition }) {
  const styles = useStyles();
  const isRaised = useIsToastRaised();
  const isOverlayOpen = useIsOverlayOpen();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const requiredPosition = isOverlayOpen || isKeyboardVisible ? 'top' : 'bottom';

  useEffect(() => {
    if (position !== requiredPosition) {
      setPosition(requiredPosition);
    }
  }, [position, requiredPosition, setPosition]);

  useEffect(() => change?.subscribeToExpiry(() => Toast.hide()), [change]);

  function handleAction() {
    Toast.hide();
    action.onPress();
  }

  return (
    <View style={[styles.toast, isRaised && styles.raised]}>
      <Icon name={tone === 'error' ? 'alert-circle' : 'check-circle'} tone={tone} />
      <Text style={[styles.message, !action && styles.messageWithoutAction]}>{message}</Text>
      {action && <Button mode="text" isCompact label={action.label} onPress={handleAction} />}
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader could still reach its button.
function renderToast({ type, text1, props, position, isVisible }) {
  return isVisible && <ToastContent tone={type} message={text1} position={position} {...props} />;
}

const TOAST_CONFIG = { success: renderToast, error: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.sm}
      bottomOffset={insets.bottom + TAB_BAR_HEIGHT + spacing.md}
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
  raised: { marginBottom: FAB_CLEARANCE - spacing.md },
  message: { flexShrink: 1, paddingLeft: spacing.md, paddingVertical: spacing.md },
  messageWithoutAction: { paddingRight: spacing.lg },
}));

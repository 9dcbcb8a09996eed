// The bottom sheet library instantiates these components itself, so they take their content from
// SheetContext instead of props.
import { BottomSheetFooter } from '@gorhom/bottom-sheet';
import { useContext } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../../i18n';
import { createStylesHook } from '../../theme/createStylesHook';
import { layout } from '../../theme/layout';
import { radius, spacing } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { SheetContext } from './SheetContext';

export function SheetBackdrop({ animatedIndex }) {
  const styles = useStyles();
  const { requestClose } = useContext(SheetContext);
  // animatedIndex runs from -1 (closed) to 0 (open).
  const animatedStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, animatedStyle]}>
      <Pressable onPress={requestClose} style={layout.fill} />
    </Animated.View>
  );
}

export function SheetHeader() {
  const styles = useStyles();
  const { title, subtitle, leading, headerAction, requestClose } = useContext(SheetContext);
  return (
    <View>
      <View style={styles.dragIndicator} />
      <View style={styles.header}>
        <View style={[layout.fill, layout.row]}>
          {leading}
          <View style={layout.fill}>
            <Text role="heading" variant="headlineSmall" numberOfLines={2}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text tone="muted" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </View>
        </View>
        {headerAction}
        <IconButton icon="close" tone="muted" label={t('common.close')} onPress={requestClose} />
      </View>
    </View>
  );
}

export function SheetFooter({ animatedFooterPosition }) {
  const styles = useStyles();
  const { footer, setFooterHeight } = useContext(SheetContext);
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  return (
    <BottomSheetFooter animatedFooterPosition={animatedFooterPosition}>
      <View
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: isKeyboardVisible ? 0 : bottom }]}
      >
        {footer && <View style={styles.footerContent}>{footer}</View>}
      </View>
    </BottomSheetFooter>
  );
}

/** Ends the scrollable content of a sheet with the space that the footer covers. */
export function SheetFooterSpacer() {
  const { footerHeight } = useContext(SheetContext);
  return <View style={{ height: footerHeight }} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  dragIndicator: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  footer: { backgroundColor: colors.surface },
  footerContent: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));

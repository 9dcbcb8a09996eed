import { StyleSheet, View } from 'react-native';

import { useMaxFontScale } from '../hooks/useMaxFontScale';
import { t } from '../i18n';
import { layout } from '../theme/layout';
import { spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Without `onBack` or `onClose` this is a tab's large header. `children` are its actions. */
export function Header({ title, subtitle, onBack, onClose, children }) {
  const isTabRoot = !onBack && !onClose;
  const maxFontScale = useMaxFontScale();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
      {onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
      <View style={[layout.fill, styles.titles]}>
        <Text
          role="heading"
          variant={isTabRoot ? 'headlineMedium' : 'titleLarge'}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale}
        >
          {title}
        </Text>
        {subtitle && (
          <Text variant="bodySmall" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

/** Aligns a header action that has a visible outline or fill with the screen's margin. */
export function HeaderInset({ children }) {
  return <View style={styles.inset}>{children}</View>;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: spacing.xs,
  },
  titles: { paddingLeft: spacing.md, paddingRight: spacing.xs },
  inset: { marginRight: spacing.md },
});

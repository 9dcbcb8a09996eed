import { Searchbar, useTheme } from 'react-native-paper';

import { useMaxFontScale } from '../hooks/useMaxFontScale';
import { t } from '../i18n';
import { createStylesHook } from '../theme/createStylesHook';
import { radius } from '../theme/tokens';
import { IconButton } from './IconButton';

export function SearchBar({ label, value, onChange }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale();
  return (
    <Searchbar
      placeholder={label}
      placeholderTextColor={colors.onSurfaceVariant}
      accessibilityLabel={label}
      searchAccessibilityLabel={t('common.search')}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      maxFontSizeMultiplier={maxFontScale}
      autoCapitalize="none"
      right={() =>
        value !== '' && (
          <IconButton
            icon="close"
            tone="muted"
            size="md"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
      style={styles.bar}
      inputStyle={styles.input}
    />
  );
}

const useStyles = createStylesHook(({ colors, fonts }) => ({
  bar: { height: 48, borderRadius: radius.field, backgroundColor: colors.surface },
  input: { minHeight: 0, fontSize: fonts.bodyMedium.fontSize },
}));

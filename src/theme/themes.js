import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { fontVariants } from './fonts';
import { darkPalette, lightPalette, onFill, shiftFill, summaryCardGradient } from './tokens';

/** Appends an alpha channel to a #RRGGBB colour. */
export function applyOpacity(color, opacity) {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}

/** A tone names a foreground `color` and the translucent `container` colour shown behind it. */
function createTones(palette) {
  const colors = {
    default: palette.onSurface,
    muted: palette.onSurfaceVariant,
    primary: palette.primary,
    onPrimary: palette.onPrimary,
    success: palette.success,
    warning: palette.warning,
    error: palette.error,
    onFill: onFill.default,
    onFillMuted: onFill.muted,
    ...palette.shiftText,
    ...palette.entryType,
  };
  return Object.fromEntries(
    Object.entries(colors).map(([tone, color]) => [
      tone,
      { color, container: applyOpacity(color, palette.containerOpacity) },
    ]),
  );
}

function createTheme(paperTheme, navigationTheme, palette) {
  const { shiftText, shiftTint, entryType, containerOpacity, ...colors } = palette;
  const tones = createTones(palette);
  return {
    ...paperTheme,
    fonts: { ...paperTheme.fonts, ...fontVariants },
    colors: {
      ...paperTheme.colors,
      ...colors,
      onBackground: colors.onSurface,
      primaryContainer: colors.primary,
      onPrimaryContainer: colors.onPrimary,
      secondaryContainer: tones.primary.container,
      onSecondaryContainer: colors.primary,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: paperTheme.dark ? colors.surfaceVariant : colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
    tones,
    shiftFill,
    shiftTint,
    navigation: {
      ...navigationTheme,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: shiftFill.I,
      },
    },
  };
}

export const themes = {
  dark: createTheme(MD3DarkTheme, DarkTheme, darkPalette),
  light: createTheme(MD3LightTheme, DefaultTheme, lightPalette),
};

/** Overrides the colours of a contained button on the summary gradient. */
export const summaryCardButtonTheme = {
  colors: {
    primary: onFill.default,
    onPrimary: summaryCardGradient[1],
    surfaceDisabled: applyOpacity(onFill.default, 0.16),
    onSurfaceDisabled: applyOpacity(onFill.default, 0.6),
  },
};

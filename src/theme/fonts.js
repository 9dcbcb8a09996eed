import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { RobotoSlab_700Bold } from '@expo-google-fonts/roboto-slab/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export const fontAssets = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  RobotoSlab_700Bold,
  ...MaterialCommunityIcons.font,
};

const REGULAR = 'Inter_400Regular';
const SEMIBOLD = 'Inter_600SemiBold';
const BOLD = 'Inter_700Bold';
const NUMERAL = 'RobotoSlab_700Bold';

// Each weight is a separate family. With a fontWeight, Android would select the system font.
function createVariant(fontFamily, fontSize, lineHeight, letterSpacing = 0) {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const fontVariants = {
  default: { fontFamily: REGULAR, letterSpacing: 0 },
  displaySmall: createVariant(BOLD, 40, 48, -0.8),
  headlineLarge: createVariant(BOLD, 28, 34, -0.5),
  headlineMedium: createVariant(BOLD, 24, 30, -0.4),
  headlineSmall: createVariant(BOLD, 20, 26, -0.2),
  titleLarge: createVariant(SEMIBOLD, 18, 24),
  titleMedium: createVariant(SEMIBOLD, 16, 22),
  titleSmall: createVariant(SEMIBOLD, 15, 20),
  bodyLarge: createVariant(REGULAR, 16, 22),
  bodyMedium: createVariant(REGULAR, 14, 20),
  bodySmall: createVariant(REGULAR, 12, 16),
  bodyTiny: createVariant(REGULAR, 11, 14),
  labelLarge: createVariant(SEMIBOLD, 14, 20),
  labelMedium: createVariant(SEMIBOLD, 12, 16),
  labelSmall: createVariant(SEMIBOLD, 11, 14),
  numeralLarge: createVariant(NUMERAL, 20, 26),
  numeralSmall: createVariant(NUMERAL, 12, 16),
};

import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { createStylesHook } from '../../theme/createStylesHook';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';

const STATUS_ICONS = { offline: 'cloud-off-outline', saveFailed: 'database-alert-outline' };

export function ConnectionBanner({ status }) {
  const styles = useStyles();
  if (!STATUS_ICONS[status]) {
    return null;
  }
  return (
    <View style={[layout.compactRow, styles.banner]}>
      <Icon name={STATUS_ICONS[status]} tone="warning" />
      <Text role="alert" accessibilityLiveRegion="polite" tone="warning" style={layout.fill}>
        {t(`chat.banners.${status}`)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: tones.warning.container,
  },
}));

import { useWindowDimensions, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useMaxFontScale } from '../hooks/useMaxFontScale';
import { t } from '../i18n';
import { createStylesHook } from '../theme/createStylesHook';
import { layout } from '../theme/layout';
import { MIN_TOUCH_SIZE, radius, spacing, TAB_BAR_HEIGHT } from '../theme/tokens';
import { TABS } from './routes';
import { useTabBadgeCounts } from './useTabBadgeCounts';

const MAX_BADGE_COUNT = 99;

function TabButton({ tab, badgeCount, isSelected, onPress }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const maxFontScale = useMaxFontScale();
  const label = t(`tabs.${tab.name}`);
  const tone = isSelected ? 'primary' : 'muted';
  // A tab is as wide as its label or its indicator, so that no label is truncated.
  const indicatorWidth = Math.max(MIN_TOUCH_SIZE, width / 7.5);
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? t('common.tabWithBadge', { label, count: badgeCount }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[layout.center, styles.tab]}
    >
      <View
        style={[
          layout.center,
          styles.indicator,
          isSelected && styles.selectedIndicator,
          { width: indicatorWidth },
        ]}
      >
        <Icon name={isSelected ? tab.activeIcon : tab.icon} tone={tone} size="lg" />
      </View>
      {badgeCount > 0 && (
        <Text
          variant="labelSmall"
          tone="onFill"
          isCentered
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.badge}
        >
          {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
        </Text>
      )}
      <Text
        variant={isSelected ? 'labelSmall' : 'bodyTiny'}
        tone={tone}
        maxFontSizeMultiplier={maxFontScale}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const badgeCounts = useTabBadgeCounts();

  function handlePress(index) {
    const { key, name } = state.routes[index];
    // A tab's stack listens for tabPress and returns to its first screen if it is already selected.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (index !== state.index) {
      navigation.navigate(name);
    }
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          badgeCount={badgeCounts[tab.name]}
          isSelected={index === state.index}
          onPress={() => handlePress(index)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, tones, navigation }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, gap: spacing.xxs, height: TAB_BAR_HEIGHT },
  indicator: { height: 30, borderRadius: radius.pill, overflow: 'hidden' },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '58%',
    minWidth: 16,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: navigation.colors.notification,
  },
  selectedIndicator: { backgroundColor: tones.primary.container },
}));

import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { useIsLayoutStacked } from '@/components/ui/TextScaleProvider';
import { createThemedStyles, useTheme } from '@/lib/theme/theme-context';
import { RADII, SHADOWS, SPACING } from '@/lib/theme/tokens';

import { type Tab, TABS } from './tabs';

// The largest scale at which four labels fit a 320 dp screen.
const MAX_LABEL_SCALE = 1.15;

// iOS has no accessibility trait for the tab role and would announce plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function CapsuleTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const isStacked = useIsLayoutStacked();
  const styles = useStyles();
  return (
    <View style={[styles.positioner, { bottom: insets.bottom + SPACING.gap }]}>
      <View role="tablist" style={[styles.capsule, isStacked && styles.squaredCapsule]}>
        {TABS.map((tab, index) => (
          <TabButton
            key={tab.routeName}
            tab={tab}
            routeKey={state.routes[index]?.key}
            isActive={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

type TabButtonProps = Pick<BottomTabBarProps, 'navigation'> & {
  tab: Tab;
  routeKey: string | undefined;
  isActive: boolean;
};

function TabButton({ tab, routeKey, isActive, navigation }: TabButtonProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const isStacked = useIsLayoutStacked();
  const color = isActive ? theme.textOnFill : theme.tones.neutral.text;

  function selectTab(): void {
    // On tabPress the focused tab's stack pops to its root, or scrolls to the top if already there.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isActive) navigation.navigate(tab.routeName);
  }

  return (
    <ScalePressable
      role={TAB_ROLE}
      aria-selected={isActive}
      accessibilityLabel={tab.label}
      onPress={selectTab}
      style={[styles.tab, isStacked && styles.squaredTab, isActive && styles.activeTab]}
    >
      <AppIcon name={isActive ? tab.activeIcon : tab.icon} size={21} color={color} />
      <AppText
        variant="caption"
        isBold
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={{ color }}
      >
        {tab.label}
      </AppText>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  positioner: { position: 'absolute', left: 10, right: 10, alignItems: 'center', pointerEvents: 'box-none' },
  capsule: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 344,
    padding: 5,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.colorScheme === 'dark' ? theme.tones.neutral.tint : theme.card,
    boxShadow: SHADOWS.overlay,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 1, minHeight: 54, borderRadius: 27 },
  // A scaled label would extend beyond fully rounded ends.
  squaredCapsule: { borderRadius: 19 },
  squaredTab: { borderRadius: 14 },
  activeTab: { backgroundColor: theme.tones.primary.text },
}));

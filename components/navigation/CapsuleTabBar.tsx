import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { createThemedStyles, useTheme } from '@/lib/theme/theme-context';
import { RADII, SHADOWS, SPACING } from '@/lib/theme/tokens';

import { TABS } from './tabs';

// The largest scale at which four labels fit a 320 dp screen.
const MAX_LABEL_SCALE = 1.15;

// iOS has no accessibility trait for the tab role and would announce plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function CapsuleTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();

  function selectTab(routeName: string, index: number): void {
    // On tabPress the focused tab's stack pops to its root, or scrolls to the top if already there.
    navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(routeName);
  }

  return (
    <View style={[styles.positioner, { bottom: insets.bottom + SPACING.gap }]}>
      <View role="tablist" style={styles.capsule}>
        {TABS.map(({ routeName, label, icon, activeIcon }, index) => {
          const isActive = index === state.index;
          const color = isActive ? theme.textOnFill : theme.tones.neutral.text;
          return (
            <ScalePressable
              key={routeName}
              role={TAB_ROLE}
              aria-selected={isActive}
              accessibilityLabel={label}
              onPress={() => selectTab(routeName, index)}
              style={[styles.tab, isActive && styles.activeTab]}
            >
              <AppIcon name={isActive ? activeIcon : icon} size={21} color={color} />
              <AppText
                variant="caption"
                isBold
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                style={{ color }}
              >
                {label}
              </AppText>
            </ScalePressable>
          );
        })}
      </View>
    </View>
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
    backgroundColor: theme.card,
    boxShadow: SHADOWS.overlay,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 1, minHeight: 54, borderRadius: 27 },
  activeTab: { backgroundColor: theme.tones.primary.text },
}));

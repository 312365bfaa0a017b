import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/lib/theme/colors';
import { useTheme } from '@/lib/theme/theme-context';
import { RADII } from '@/lib/theme/tokens';
import type { IconName } from '@/types/presentation';

import { AppIcon } from './AppIcon';

type IconChipProps = { icon: IconName; tone: Tone; isLarge?: boolean };

export function IconChip({ icon, tone, isLarge }: IconChipProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.chip, isLarge && styles.large, { backgroundColor: tones[tone].tint }]}>
      <AppIcon name={icon} tone={tone} size={isLarge ? 34 : 20} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    width: 36,
    height: 36,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 68, height: 68, borderRadius: 20 },
});

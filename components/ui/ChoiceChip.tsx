import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layout-styles';
import { createThemedStyles } from '@/lib/theme/theme-context';
import { RADII } from '@/lib/theme/tokens';
import type { IconName } from '@/types/presentation';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { ScalePressable } from './ScalePressable';
import { useTextScale } from './TextScaleProvider';

type ChoiceChipProps = {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  endIcon?: IconName;
  count?: number;
  accessibilityLabel?: string;
};

export function ChoiceChip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  endIcon,
  count,
  accessibilityLabel = label,
}: ChoiceChipProps): ReactElement {
  const styles = useStyles();
  const tone = isSelected ? 'primary' : undefined;
  return (
    <ScalePressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
    >
      <View style={[styles.chip, { gap: 5 * useTextScale() }, isSelected && styles.selected]}>
        {icon && <AppIcon name={icon} size={16} tone={tone} />}
        <AppText variant="secondary" isBold tone={tone} style={layoutStyles.shrink}>
          {label}
        </AppText>
        {count !== undefined && (
          <AppText variant="caption" tone={tone ?? 'neutral'}>
            {count}
          </AppText>
        )}
        {endIcon && <AppIcon name={endIcon} size={16} tone={tone} />}
      </View>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',

    minHeight: 38,
    marginVertical: 4,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADII.overlay,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  selected: { borderColor: theme.tones.primary.text, backgroundColor: theme.tones.primary.tint },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layout-styles';
import { createThemedStyles } from '@/lib/theme/theme-context';
import { RADII, SHADOWS } from '@/lib/theme/tokens';
import type { SelectOption } from '@/types/presentation';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { ScalePressable } from './ScalePressable';
import { useIsLayoutStacked } from './TextScaleProvider';

type SegmentedControlProps<Value> = {
  accessibilityLabel: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isColumn = useIsLayoutStacked() && options.length > 2;
  // Segments are equally wide unless a label needs more than this share.
  const minWidth = isColumn ? '100%' : (`${90 / options.length}%` as const);
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? undefined : 'neutral';
        return (
          <ScalePressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { minWidth }]}
          >
            <View style={[styles.content, isSelected && styles.selected]}>
              {option.icon && <AppIcon name={option.icon} size={16} tone={tone} />}
              <AppText variant="label" tone={tone} isCentered style={layoutStyles.shrink}>
                {option.label}
              </AppText>
            </View>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.tones.neutral.tint,
  },
  segment: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    margin: 3,
    padding: 2,
    borderRadius: 9,
  },
  selected: {
    backgroundColor: theme.colorScheme === 'dark' ? theme.border : theme.card,
    boxShadow: SHADOWS.segment,
  },
}));

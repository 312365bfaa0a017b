import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppCard } from '@/components/ui/AppCard';
import { AppText } from '@/components/ui/AppText';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { createThemedStyles } from '@/lib/theme/theme-context';
import { RADII } from '@/lib/theme/tokens';

import { formatUnitName } from './unit-text';

type UnitBatchPreviewProps = {
  labelsByFloor: readonly string[][];
  excludedLabels: readonly string[];
  onToggleLabel: (label: string) => void;
};

export function UnitBatchPreview({
  labelsByFloor,
  excludedLabels,
  onToggleLabel,
}: UnitBatchPreviewProps): ReactElement {
  const styles = useStyles();
  return (
    <AppCard>
      <AppText variant="secondary" tone="neutral">
        Tap a unit to leave it out.
      </AppText>
      {labelsByFloor.map((labels) => (
        <View key={labels[0]} style={styles.floor}>
          {labels.map((label) => {
            const isIncluded = !excludedLabels.includes(label);
            return (
              <ScalePressable
                key={label}
                role="checkbox"
                aria-checked={isIncluded}
                accessibilityLabel={formatUnitName({ label })}
                onPress={() => onToggleLabel(label)}
                style={[styles.tile, isIncluded ? styles.included : styles.excluded]}
              >
                <AppText
                  variant="label"
                  isCentered
                  tone={isIncluded ? 'primary' : 'neutral'}
                  style={!isIncluded && styles.excludedText}
                >
                  {label}
                </AppText>
              </ScalePressable>
            );
          })}
        </View>
      ))}
    </AppCard>
  );
}

const useStyles = createThemedStyles((theme) => ({
  floor: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  tile: { paddingHorizontal: 6, borderRadius: RADII.control, borderWidth: 1 },
  included: { borderColor: theme.tones.primary.tint, backgroundColor: theme.tones.primary.tint },
  excluded: { borderColor: theme.inputOutline, borderStyle: 'dashed' },
  excludedText: { textDecorationLine: 'line-through' },
}));

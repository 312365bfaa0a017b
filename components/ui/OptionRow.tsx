import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layout-styles';
import { SPACING } from '@/lib/theme/tokens';
import { joinDetails } from '@/lib/utils/format-text';
import type { SelectOption } from '@/types/presentation';

import { AppIcon } from './AppIcon';
import { RowContent } from './ListRow';
import { ScalePressable } from './ScalePressable';

type OptionRowProps = { option: SelectOption<unknown>; isSelected: boolean; onPress: () => void };

export function OptionRow({ option, isSelected, onPress }: OptionRowProps): ReactElement {
  const tone = isSelected ? 'primary' : 'neutral';
  return (
    <ScalePressable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={joinDetails(option.label, option.description)}
      onPress={onPress}
      style={styles.row}
    >
      <View style={layoutStyles.fill}>
        <RowContent title={option.label} subtitle={option.description} icon={option.icon} tone={tone} />
      </View>
      <AppIcon name={isSelected ? 'check-circle' : 'circle-outline'} size={22} tone={tone} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 54, paddingRight: SPACING.card },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/lib/theme/colors';
import { SPACING } from '@/lib/theme/tokens';
import type { IconName } from '@/types/presentation';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { IconChip } from './IconChip';
import { ScalePressable } from './ScalePressable';
import { useIsLayoutStacked } from './TextScaleProvider';

type RowContentProps = {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** A value or badge at the end of the row. It moves under the text when the layout is stacked. */
  trailing?: ReactNode;
  /** An icon at the end of the row in every layout. */
  endIcon?: IconName;
  /** Additional content under the subtitle. */
  children?: ReactNode;
};

export type ListRowProps = RowContentProps & {
  onPress: () => void;
  /** Screen readers announce only this label, so it includes every value that the row displays. */
  accessibilityLabel: string;
};

export function ListRow({ onPress, accessibilityLabel, ...contentProps }: ListRowProps): ReactElement {
  return (
    <ScalePressable accessibilityLabel={accessibilityLabel} onPress={onPress}>
      <RowContent {...contentProps} />
    </ScalePressable>
  );
}

/** The layout of `ListRow` without a press handler. */
export function RowContent({
  title,
  subtitle,
  icon,
  tone = 'primary',
  trailing,
  endIcon,
  children,
}: RowContentProps): ReactElement {
  const isStacked = useIsLayoutStacked();
  return (
    <View style={styles.row}>
      {icon && <IconChip icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText isBold>{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" tone="neutral">
            {subtitle}
          </AppText>
        )}
        {children}
        {trailing && isStacked && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {trailing && !isStacked && <View style={styles.trailing}>{trailing}</View>}
      {endIcon && <AppIcon name={endIcon} tone="neutral" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
  },
  text: { flex: 1, gap: 1 },
  trailing: { alignItems: 'flex-end', gap: 2 },
  stackedTrailing: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginTop: 4 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/lib/theme/colors';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { SPACING } from '@/lib/theme/tokens';
import type { IconName } from '@/types/presentation';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { IconChip } from './IconChip';
import { ScalePressable } from './ScalePressable';
import { useIsLayoutStacked, useTextScale } from './TextScaleProvider';

// Above this scale a long amount needs the width of the decorative icon.
const MAX_TEXT_SCALE_WITH_ICON = 1.75;

type RowContentProps = {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** A value or badge at the end of the row. With large text it is under the title. */
  trailing?: ReactNode;
  /** An icon at the end of the row. A right chevron is omitted when large text needs the width. */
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
  const isIconShown = useTextScale() <= MAX_TEXT_SCALE_WITH_ICON;
  const isEndIconShown = !isStacked || endIcon !== 'chevron-right';
  return (
    <View style={[styles.row, isStacked && styles.stackedRow]}>
      {icon && isIconShown && <IconChip icon={icon} tone={tone} />}
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText isBold>{title}</AppText>
          {trailing && isStacked && (
            <View style={[layoutStyles.wrapRow, styles.stackedTrailing]}>{trailing}</View>
          )}
          {Boolean(subtitle) && (
            <AppText variant="secondary" tone="neutral">
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
        {trailing && !isStacked && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {endIcon && isEndIconShown && <AppIcon name={endIcon} tone="neutral" />}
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
  stackedRow: { alignItems: 'flex-start' },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.inline,
    rowGap: 4,
  },
  // `trailing` wraps under the text if it would leave the text less than flexBasis.
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 100, gap: 1 },
  stackedTrailing: { rowGap: 4, marginVertical: 3 },
  trailing: { marginLeft: 'auto', alignItems: 'flex-end', gap: 2 },
});

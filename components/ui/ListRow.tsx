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

// Above this scale the title needs the width of the decorative icon.
const MAX_TEXT_SCALE_WITH_ICON = 1.75;

type RowContentProps = {
  title: ReactNode;
  titleTone?: Tone;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** A value or badge at the end of the row. With large text it is under the title. */
  trailing?: ReactNode;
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
  titleTone,
  subtitle,
  icon,
  tone = 'primary',
  trailing,
  endIcon,
  children,
}: RowContentProps): ReactElement {
  const isStacked = useIsLayoutStacked();
  const isIconShown = useTextScale() <= MAX_TEXT_SCALE_WITH_ICON;
  const iconChip = icon && isIconShown && <IconChip icon={icon} tone={tone} />;
  const endIconElement = endIcon && <AppIcon name={endIcon} tone="neutral" />;
  const subtitleText = Boolean(subtitle) && (
    <AppText variant="secondary" tone="neutral">
      {subtitle}
    </AppText>
  );

  if (isStacked) {
    return (
      <View style={[styles.padding, styles.stackedRow]}>
        <View style={layoutStyles.row}>
          {iconChip}
          <AppText isBold tone={titleTone} style={layoutStyles.fill}>
            {title}
          </AppText>
          {endIconElement}
        </View>
        {trailing && <View style={layoutStyles.wrapRow}>{trailing}</View>}
        {subtitleText}
        {children}
      </View>
    );
  }
  return (
    <View style={[styles.padding, styles.row]}>
      {iconChip}
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText isBold tone={titleTone}>
            {title}
          </AppText>
          {subtitleText}
          {children}
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {endIconElement}
    </View>
  );
}

const styles = StyleSheet.create({
  padding: { paddingHorizontal: SPACING.card, paddingVertical: SPACING.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  stackedRow: { gap: 4 },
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
  trailing: { marginLeft: 'auto', alignItems: 'flex-end', gap: 2 },
});

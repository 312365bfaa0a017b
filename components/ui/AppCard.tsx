import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { createThemedStyles } from '@/lib/theme/theme-context';
import { RADII, SPACING } from '@/lib/theme/tokens';

type AppCardProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** A flat bordered card with padding. */
export function AppCard({ children, style }: AppCardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.sides, styles.top, styles.bottom, styles.padded, style]}>{children}</View>;
}

/** An unpadded card with a divider between its children. */
export function DividedCard({ children, style }: AppCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.sides, styles.top, styles.bottom, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider bold />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

type CardSegmentProps = { children: ReactNode; isFirst: boolean; isLast: boolean };

/** One item of a virtualized list. Consecutive segments look like one `DividedCard`. */
export function CardSegment({ children, isFirst, isLast }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.sides, isFirst && styles.top, isLast && [styles.bottom, styles.lastSegment]]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  sides: { backgroundColor: theme.card, borderColor: theme.border, borderWidth: 1, borderTopWidth: 0 },
  top: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  bottom: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  lastSegment: { marginBottom: SPACING.gap },
  padded: { padding: SPACING.card, gap: SPACING.gap },
}));

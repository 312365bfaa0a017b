import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/lib/theme/theme-context';
import { SPACING } from '@/lib/theme/tokens';

/** The bar that holds a screen's main action above the bottom safe area. */
export function ScreenFooter(viewProps: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.gap;
  return <View {...viewProps} style={[styles.footer, { paddingBottom }]} />;
}

const useStyles = createThemedStyles((theme) => ({
  footer: {
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
}));

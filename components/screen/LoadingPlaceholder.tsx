import { type ReactElement, useEffect, useState } from 'react';
import { type DimensionValue, View } from 'react-native';

import { AppCard } from '@/components/ui/AppCard';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { createThemedStyles } from '@/lib/theme/theme-context';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/lib/theme/tokens';

const DISPLAY_DELAY_MS = 250;
const ROW_WIDTHS: DimensionValue[] = ['60%', '45%', '70%', '50%'];

export type PlaceholderLayout = 'list' | 'detail' | 'form';

/** A skeleton that appears only after `DISPLAY_DELAY_MS`, so that a fast read does not flash it. */
export function LoadingPlaceholder({ layout }: { layout: PlaceholderLayout }): ReactElement | null {
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), DISPLAY_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isVisible) return null;
  return (
    <View accessible role="progressbar" aria-label="Loading" style={layoutStyles.stack}>
      {layout === 'detail' && (
        <AppCard>
          <View style={[styles.line, styles.shortLine]} />
          <View style={[styles.line, styles.figure]} />
          <View style={styles.line} />
          <View style={[styles.line, styles.shortLine]} />
        </AppCard>
      )}
      <AppCard style={styles.rows}>
        {ROW_WIDTHS.map((width, index) =>
          layout === 'form' ? (
            <View key={index} style={styles.lines}>
              <View style={[styles.line, styles.shortLine]} />
              <View style={[styles.line, styles.input]} />
            </View>
          ) : (
            <View key={index} style={layoutStyles.row}>
              <View style={[styles.line, styles.icon]} />
              <View style={[layoutStyles.fill, styles.lines]}>
                <View style={[styles.line, { width }]} />
                <View style={[styles.line, styles.shortLine]} />
              </View>
            </View>
          ),
        )}
      </AppCard>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  rows: { gap: 22 },
  lines: { gap: SPACING.inline },
  line: { height: 12, borderRadius: RADII.control, backgroundColor: theme.border, opacity: 0.7 },
  shortLine: { width: '30%' },
  figure: { width: '45%', height: 30 },
  input: { height: MIN_TOUCH_SIZE },
  icon: { width: 36, height: 36 },
}));

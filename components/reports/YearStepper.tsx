import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppCard } from '@/components/ui/AppCard';
import { AppText } from '@/components/ui/AppText';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { MIN_YEAR } from '@/lib/constants/limits';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';

type YearStepperProps = { year: number; currentYear: number; onChange: (year: number) => void };

export function YearStepper({ year, currentYear, onChange }: YearStepperProps): ReactElement {
  return (
    <AppCard style={[layoutStyles.row, styles.card]}>
      <View style={styles.buttonSlot}>
        {year > MIN_YEAR && (
          <HeaderButton
            icon="chevron-left"
            accessibilityLabel="Previous year"
            onPress={() => onChange(year - 1)}
          />
        )}
      </View>
      <View aria-live="polite" style={[layoutStyles.wrapRow, styles.year]}>
        <AppText variant="figure">{year}</AppText>
        {year === currentYear && <StatusBadge label="So far" tone="primary" />}
      </View>
      <View style={styles.buttonSlot}>
        {year < currentYear && (
          <HeaderButton
            icon="chevron-right"
            accessibilityLabel="Next year"
            onPress={() => onChange(year + 1)}
          />
        )}
      </View>
    </AppCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 5 },
  buttonSlot: { width: MIN_TOUCH_SIZE },
  year: { flex: 1, justifyContent: 'center' },
});

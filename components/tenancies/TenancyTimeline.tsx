import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { isTenancyActive } from '@/lib/domain/tenancy';
import { useToday } from '@/lib/hooks/use-today';
import type { Tone } from '@/lib/theme/colors';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { createThemedStyles, useTheme } from '@/lib/theme/theme-context';
import { countDaysBetween } from '@/lib/utils/dates';
import { formatDate } from '@/lib/utils/format-date';
import type { IsoDate } from '@/types/common';
import type { Tenancy } from '@/types/tenancy';

const MIN_BAR_WIDTH_PCT = 1.5;

/** Draws each tenancy as a bar on a time axis. The rows under it are its text equivalent. */
export function TenancyTimeline({ tenancies }: { tenancies: readonly Tenancy[] }): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const today = useToday();
  const sortedDates = [
    today,
    ...tenancies.flatMap(({ startDate, endDate }) => [startDate, endDate ?? today]),
  ].sort();
  const firstDate = sortedDates[0] ?? today;
  const lastDate = sortedDates.at(-1) ?? today;
  const pctPerDay = 100 / (countDaysBetween(firstDate, lastDate) + 1);

  return (
    <View aria-hidden style={layoutStyles.cardSection}>
      <View style={styles.track}>
        {tenancies.map((tenancy) => {
          const dayCount = countDaysBetween(tenancy.startDate, tenancy.endDate ?? lastDate) + 1;
          const widthPct = Math.max(dayCount * pctPerDay, MIN_BAR_WIDTH_PCT);
          const leftPct = Math.min(
            countDaysBetween(firstDate, tenancy.startDate) * pctPerDay,
            100 - widthPct,
          );
          const tone = getTenancyTone(tenancy, today);
          return (
            <View key={tenancy.id} style={[styles.slot, { left: `${leftPct}%`, width: `${widthPct}%` }]}>
              <View
                style={[
                  styles.bar,
                  tone === 'neutral' && styles.pastBar,
                  { backgroundColor: tones[tone].graphic },
                ]}
              />
            </View>
          );
        })}
      </View>
      <View style={layoutStyles.spreadRow}>
        <AppText variant="caption" tone="neutral">
          {formatDate(firstDate, 'monthYear')}
        </AppText>
        <AppText variant="caption" tone="neutral">
          {lastDate === today ? 'Today' : formatDate(lastDate, 'monthYear')}
        </AppText>
      </View>
    </View>
  );
}

function getTenancyTone(tenancy: Tenancy, today: IsoDate): Tone {
  if (isTenancyActive(tenancy, today)) return 'primary';
  return tenancy.startDate > today ? 'info' : 'neutral';
}

const useStyles = createThemedStyles((theme) => ({
  track: { height: 14, borderRadius: 5, backgroundColor: theme.tones.neutral.tint },
  slot: { position: 'absolute', height: '100%', paddingHorizontal: 0.5 },
  bar: { flex: 1, borderRadius: 5 },
  pastBar: { opacity: 0.7 },
}));

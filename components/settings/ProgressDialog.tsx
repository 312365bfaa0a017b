import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppDialog } from '@/components/ui/AppDialog';
import { AppText } from '@/components/ui/AppText';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { formatPercent } from '@/lib/utils/format-number';

export type ProgressDialogProps = { title: string; completedFraction: number };

/** Blocks the app until it is unmounted. The backdrop and Android's back button do not close it. */
export function ProgressDialog({ title, completedFraction }: ProgressDialogProps): ReactElement {
  const completedPct = Math.round(completedFraction * 100);
  return (
    <AppDialog title={title} onClose={() => undefined}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={completedPct}
        style={layoutStyles.stack}
      >
        <ProgressTrack valuePct={completedPct} />
        <View style={layoutStyles.spreadRow}>
          <AppText tone="neutral">Keep Munafuda open.</AppText>
          <AppText isBold isTabular>
            {formatPercent(completedPct)}
          </AppText>
        </View>
      </View>
    </AppDialog>
  );
}

import type { ReactElement, ReactNode } from 'react';

import type { Tone } from '@/lib/theme/colors';
import { useTheme } from '@/lib/theme/theme-context';

import { DividedCard } from './AppCard';

/** A `DividedCard` whose leading edge has the colour of `tone`. */
export function AttentionCard({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  const { tones } = useTheme();
  return (
    <DividedCard style={{ borderLeftWidth: 3, borderLeftColor: tones[tone].graphic }}>{children}</DividedCard>
  );
}

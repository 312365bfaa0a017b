import type { ReactElement } from 'react';

import type { Tone } from '@/lib/theme/colors';
import { useTheme } from '@/lib/theme/theme-context';

import { DividedCard } from './AppCard';
import { ListRow, type ListRowProps } from './ListRow';

/** A single-row card whose leading edge has the colour of `tone`. */
export function AttentionRow(props: ListRowProps & { tone: Tone }): ReactElement {
  const { tones } = useTheme();
  return (
    <DividedCard style={{ borderLeftWidth: 3, borderLeftColor: tones[props.tone].graphic }}>
      <ListRow {...props} />
    </DividedCard>
  );
}

import type { ReactElement } from 'react';

import type { Tone } from '@/lib/theme/colors';

import { AppText } from './AppText';
import { useIsLayoutStacked } from './TextScaleProvider';

// The longest value that fits a card at 320 dp with the figure size doubled.
const MAX_STACKED_LENGTH = 11;

type FigureValueProps = { value: string; tone?: Tone; variant?: 'lead' | 'figure' };

/** With large text it uses a smaller variant, so that an amount does not wrap between its digits. */
export function FigureValue({ value, tone, variant = 'figure' }: FigureValueProps): ReactElement {
  const stackedVariant = value.length > MAX_STACKED_LENGTH ? 'secondary' : 'figure';
  return (
    <AppText variant={useIsLayoutStacked() ? stackedVariant : variant} tone={tone} isBold>
      {value}
    </AppText>
  );
}

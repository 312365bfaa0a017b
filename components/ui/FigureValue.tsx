import type { ReactElement } from 'react';

import type { Tone } from '@/lib/theme/colors';

import { AppText } from './AppText';
import { useIsLayoutStacked } from './TextScaleProvider';

// The longest values that fit a card at 320 dp: at the lead size, and at twice the figure size.
const MAX_LEAD_LENGTH = 14;
const MAX_STACKED_LENGTH = 11;

type FigureValueProps = { value: string; tone?: Tone; variant?: 'lead' | 'figure' };

/** A long value uses a smaller variant, so that an amount does not wrap between its digits. */
export function FigureValue({ value, tone, variant = 'figure' }: FigureValueProps): ReactElement {
  const stackedVariant = value.length > MAX_STACKED_LENGTH ? 'secondary' : 'figure';
  const regularVariant = value.length > MAX_LEAD_LENGTH ? 'figure' : variant;
  return (
    <AppText variant={useIsLayoutStacked() ? stackedVariant : regularVariant} tone={tone} isBold>
      {value}
    </AppText>
  );
}

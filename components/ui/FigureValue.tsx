import type { ReactElement } from 'react';

import type { Tone } from '@/lib/theme/colors';

import { AppText } from './AppText';
import { useFittingVariant } from './figure-layout';

type FigureValueProps = {
  value: string;
  tone?: Tone;
  /** `label` is for the amount at the end of a row. */
  variant?: 'lead' | 'figure' | 'body' | 'label';
};

/** A long value uses a smaller variant, so that an amount does not wrap between its digits. */
export function FigureValue({ value, tone, variant = 'figure' }: FigureValueProps): ReactElement {
  return (
    <AppText variant={useFittingVariant(value, variant)} tone={tone} isBold isTabular={variant === 'label'}>
      {value}
    </AppText>
  );
}

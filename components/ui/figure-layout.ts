import { SPACING, TEXT_VARIANTS, type TextVariant } from '@/lib/theme/tokens';

import { useCardWidth, useIsLayoutStacked, useTextScale } from './TextScaleProvider';

// Inter's glyph widths, as fractions of the font size.
const DIGIT_WIDTH = 0.65;
const SEPARATOR_WIDTH = 0.3;

const DESCENDING_VARIANTS: readonly TextVariant[] = ['lead', 'title', 'figure', 'body', 'label', 'secondary'];

/** Returns the largest variant, up to `maxVariant`, at which `figure` fits one line of a card. */
export function useFittingVariant(figure: string, maxVariant: TextVariant): TextVariant {
  const lineWidth = (useCardWidth() - 2 * SPACING.card) / useTextScale();
  const variants = DESCENDING_VARIANTS.slice(DESCENDING_VARIANTS.indexOf(maxVariant));
  return variants.find((variant) => estimateWidth(figure, variant) <= lineWidth) ?? 'caption';
}

/** Returns how many equal columns of a card each fit the widest of `figures` plus `cellPadding`. */
export function useFittingColumnCount(
  figures: readonly string[],
  variant: TextVariant,
  cellPadding: number,
): number {
  const cellWidth =
    Math.max(...figures.map((figure) => estimateWidth(figure, variant))) * useTextScale() + cellPadding;
  const columnCount = Math.floor(useCardWidth() / cellWidth);
  return useIsLayoutStacked() ? 1 : Math.max(columnCount, 1);
}

function estimateWidth(figure: string, variant: TextVariant): number {
  const digitCount = figure.replace(/[,. ]/g, '').length;
  return (
    (digitCount * DIGIT_WIDTH + (figure.length - digitCount) * SEPARATOR_WIDTH) *
    TEXT_VARIANTS[variant].fontSize
  );
}

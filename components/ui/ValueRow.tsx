import type { ReactElement } from 'react';

import { joinDetails } from '@/lib/utils/format-text';

import { FigureValue } from './FigureValue';
import { ListRow, type ListRowProps } from './ListRow';

type ValueRowProps = Pick<ListRowProps, 'icon' | 'tone' | 'endIcon' | 'onPress'> & {
  title: string;
  subtitle?: string;
  value?: string;
};

/** A `ListRow` of plain text, with an optional figure at its end. */
export function ValueRow({ value, ...rowProps }: ValueRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      accessibilityLabel={joinDetails(rowProps.title, rowProps.subtitle, value)}
      trailing={value !== undefined && <FigureValue variant="label" value={value} />}
    />
  );
}

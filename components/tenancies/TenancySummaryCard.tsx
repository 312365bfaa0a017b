import type { ReactElement } from 'react';

import { DividedCard } from '@/components/ui/AppCard';
import { FigureValue } from '@/components/ui/FigureValue';
import { RowContent } from '@/components/ui/ListRow';
import { getRentOnDate } from '@/lib/domain/rent';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { useToday } from '@/lib/hooks/use-today';
import { formatDate } from '@/lib/utils/format-date';
import type { TenancyHistory } from '@/types/tenancy';

/** Identifies the tenancy that a move-out or rent change form applies to. */
export function TenancySummaryCard({
  history: { tenancy, rentChanges },
}: {
  history: TenancyHistory;
}): ReactElement {
  const formatMoney = useMoneyFormatter();
  const rent = getRentOnDate(tenancy, rentChanges, useToday());
  const start = formatDate(tenancy.startDate);
  return (
    <DividedCard>
      <RowContent
        icon="account"
        title={tenancy.tenantName ?? 'Tenancy'}
        subtitle={tenancy.endDate === null ? `From ${start}` : `${start} – ${formatDate(tenancy.endDate)}`}
        trailing={<FigureValue variant="label" value={formatMoney(rent)} />}
      />
    </DividedCard>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DividedCard } from '@/components/ui/AppCard';
import { Section } from '@/components/ui/Section';
import { useCollapsedItems } from '@/components/ui/use-collapsed-items';
import { ValueRow } from '@/components/ui/ValueRow';
import { getRentOnDate } from '@/lib/domain/rent';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { useToday } from '@/lib/hooks/use-today';
import { formatDate } from '@/lib/utils/format-date';
import { joinDetails } from '@/lib/utils/format-text';
import type { IsoDate } from '@/types/common';
import type { Tenancy, TenancyHistory } from '@/types/tenancy';

import { getLinkedFormPath } from './tenancy-routes';
import { TenancyTimeline } from './TenancyTimeline';

export function TenancyHistorySection({ histories }: { histories: readonly TenancyHistory[] }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const today = useToday();
  const { visibleItems, expandButton } = useCollapsedItems(histories, 'tenancies');
  return (
    <Section title="Tenancy history" detail={String(histories.length)}>
      <DividedCard>
        <TenancyTimeline tenancies={histories.map(({ tenancy }) => tenancy)} />
        {visibleItems.map(({ tenancy, rentChanges }) => (
          <ValueRow
            key={tenancy.id}
            title={formatPeriod(tenancy, today)}
            subtitle={joinDetails(tenancy.tenantName, tenancy.moveOutReason)}
            value={formatMoney(getRentOnDate(tenancy, rentChanges, today))}
            onPress={() => router.navigate(getLinkedFormPath('move_in', tenancy.id))}
          />
        ))}
        {expandButton}
      </DividedCard>
    </Section>
  );
}

function formatPeriod({ startDate, endDate }: Tenancy, today: IsoDate): string {
  const start = formatDate(startDate, 'monthYear');
  if (endDate !== null) return `${start} – ${formatDate(endDate, 'monthYear')}`;
  return startDate > today ? `From ${start}` : `${start} – now`;
}

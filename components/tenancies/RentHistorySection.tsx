import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DividedCard } from '@/components/ui/AppCard';
import { Section } from '@/components/ui/Section';
import { useCollapsedItems } from '@/components/ui/use-collapsed-items';
import { ValueRow } from '@/components/ui/ValueRow';
import { EVENT_TYPE_METADATA } from '@/lib/constants/event-metadata';
import { calculateRentChangePct, getInitialRent } from '@/lib/domain/rent';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { useToday } from '@/lib/hooks/use-today';
import { formatDate } from '@/lib/utils/format-date';
import { formatPercent, formatSigned } from '@/lib/utils/format-number';
import { joinDetails } from '@/lib/utils/format-text';
import type { RentChange, TenancyHistory } from '@/types/tenancy';

import { getLinkedFormPath } from './tenancy-routes';

export function RentHistorySection({ histories }: { histories: readonly TenancyHistory[] }): ReactElement {
  const rows = histories.flatMap((history) => [
    ...history.rentChanges.map((change) => <RentChangeRow key={change.id} change={change} />).reverse(),
    <InitialRentRow key={history.tenancy.id} history={history} />,
  ]);
  const { visibleItems, expandButton } = useCollapsedItems(rows, 'rents');
  return (
    <Section title="Rent history" termId="rent-change">
      <DividedCard>
        {visibleItems}
        {expandButton}
      </DividedCard>
    </Section>
  );
}

function RentChangeRow({ change }: { change: RentChange }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const today = useToday();
  const { id, effectiveDate, oldRent, newRent } = change;
  const { icon, tone } = EVENT_TYPE_METADATA.rent_change;
  return (
    <ValueRow
      icon={icon}
      tone={tone}
      title={`${formatMoney(oldRent)} → ${formatMoney(newRent)}`}
      subtitle={joinDetails(formatDate(effectiveDate), effectiveDate > today && 'Scheduled')}
      value={formatSigned(calculateRentChangePct(change), formatPercent)}
      onPress={() => router.navigate(getLinkedFormPath('rent_change', id))}
    />
  );
}

function InitialRentRow({ history: { tenancy, rentChanges } }: { history: TenancyHistory }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { icon, tone } = EVENT_TYPE_METADATA.move_in;
  return (
    <ValueRow
      icon={icon}
      tone={tone}
      title={`${formatMoney(getInitialRent(tenancy, rentChanges))} at move-in`}
      subtitle={formatDate(tenancy.startDate)}
      onPress={() => router.navigate(getLinkedFormPath('move_in', tenancy.id))}
    />
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DividedCard } from '@/components/ui/AppCard';
import { ListRow, RowContent } from '@/components/ui/ListRow';
import { MetricRow } from '@/components/ui/MetricGrid';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { UNIT_STATUS_METADATA } from '@/lib/constants/unit-metadata';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { useToday } from '@/lib/hooks/use-today';
import { addDaysToDate, countMonthsBetween } from '@/lib/utils/dates';
import { formatDate, formatDuration } from '@/lib/utils/format-date';
import { joinDetails } from '@/lib/utils/format-text';
import type { IsoDate } from '@/types/common';
import type { UnitDetail, UnitStatus } from '@/types/occupancy';

import { getLinkedFormPath } from './tenancy-routes';

export function CurrentTenancyCard({ detail }: { detail: UnitDetail }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const today = useToday();
  const { currentTenancy, currentRent, nextTenancy } = detail.unit;
  return (
    <DividedCard>
      {currentTenancy ? (
        <TenancyLinkRow
          status="occupied"
          title={currentTenancy.tenantName ?? 'Current tenancy'}
          subtitle={describeElapsedTime(currentTenancy.startDate, today)}
          path={getLinkedFormPath('move_in', currentTenancy.id)}
        />
      ) : (
        <VacancyRow detail={detail} />
      )}
      {currentTenancy && (
        <MetricRow
          metrics={[
            { label: 'Rent', value: formatMoney(currentRent) },
            { label: 'Common fee', value: formatMoney(currentTenancy.commonFee) },
            { label: 'Deposit', value: formatMoney(currentTenancy.deposit) },
          ]}
        />
      )}
      {currentTenancy?.endDate && (
        <TenancyLinkRow
          status="leaving"
          title={`Leaving ${formatDate(currentTenancy.endDate, 'dayMonth')}`}
          subtitle={currentTenancy.moveOutReason}
          path={getLinkedFormPath('move_out', currentTenancy.id)}
        />
      )}
      {nextTenancy && (
        <TenancyLinkRow
          status="reserved"
          title={`Next tenant ${formatDate(nextTenancy.startDate, 'dayMonth')}`}
          subtitle={nextTenancy.tenantName}
          path={getLinkedFormPath('move_in', nextTenancy.id)}
        />
      )}
    </DividedCard>
  );
}

type TenancyLinkRowProps = { status: UnitStatus; title: string; subtitle: string | null; path: string };

function TenancyLinkRow({ status, title, subtitle, path }: TenancyLinkRowProps): ReactElement {
  const { label, icon, tone } = UNIT_STATUS_METADATA[status];
  const isCurrent = status === 'occupied';
  return (
    <ListRow
      accessibilityLabel={joinDetails(title, subtitle, isCurrent && label)}
      onPress={() => router.navigate(path)}
      icon={icon}
      tone={tone}
      title={title}
      subtitle={subtitle}
      trailing={isCurrent && <StatusBadge label={label} tone={tone} />}
      endIcon={isCurrent ? undefined : 'chevron-right'}
    />
  );
}

function VacancyRow({ detail }: { detail: UnitDetail }): ReactElement {
  const today = useToday();
  const { label, icon, tone } = UNIT_STATUS_METADATA.vacant;
  const lastEndDate = detail.histories.find(({ tenancy }) => tenancy.startDate <= today)?.tenancy.endDate;
  const subtitle = lastEndDate
    ? describeElapsedTime(addDaysToDate(lastEndDate, 1), today)
    : 'Use Move-in to record a tenant.';
  return (
    <RowContent
      icon={icon}
      tone={tone}
      title="No current tenancy"
      subtitle={subtitle}
      trailing={<StatusBadge label={label} tone={tone} />}
    />
  );
}

function describeElapsedTime(startDate: IsoDate, today: IsoDate): string {
  return joinDetails(`Since ${formatDate(startDate)}`, formatDuration(countMonthsBetween(startDate, today)));
}

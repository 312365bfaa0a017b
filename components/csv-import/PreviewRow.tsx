import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { FigureValue } from '@/components/ui/FigureValue';
import { RowContent } from '@/components/ui/ListRow';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { describeUnitSize, formatUnitName } from '@/components/units/unit-text';
import { EVENT_STATUS_METADATA, EVENT_TYPE_METADATA } from '@/lib/constants/event-metadata';
import { UNIT_STATUS_METADATA } from '@/lib/constants/unit-metadata';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { formatDate } from '@/lib/utils/format-date';
import { joinDetails } from '@/lib/utils/format-text';
import type { CsvRowError, RentRollCsvRow, SkippedCsvRow } from '@/types/csv';
import type { PlannedEvent } from '@/types/csv-import';
import type { IconName } from '@/types/presentation';

import { abbreviateCell } from './import-text';

export type PreviewRowData = PlannedEvent | RentRollCsvRow | CsvRowError | SkippedCsvRow;

const SKIP_REASON_METADATA: Record<SkippedCsvRow['reason'], { label: string; icon: IconName }> = {
  title: { label: 'Above the header', icon: 'format-title' },
  repeatedHeader: { label: 'Repeated header', icon: 'table-row' },
  total: { label: 'Total', icon: 'sigma' },
};

export function PreviewRow({ row }: { row: PreviewRowData }): ReactElement {
  if ('event' in row) return <PlannedEventRow {...row} />;
  if ('unit' in row) return <PlannedUnitRow {...row} />;
  if ('reason' in row) return <SkippedRow {...row} />;
  return <ErrorRow {...row} />;
}

function PlannedEventRow({ rowNumber, event, buildingName, unitLabel }: PlannedEvent): ReactElement {
  const { label: typeLabel, icon, tone } = EVENT_TYPE_METADATA[event.type];
  return (
    <RowContent
      icon={icon}
      tone={tone}
      title={event.title}
      subtitle={joinDetails(formatDate(event.date), buildingName, unitLabel)}
      trailing={
        <>
          {event.cost !== null && <AmountText amount={event.cost} />}
          {event.status === 'open' && <StatusBadge {...EVENT_STATUS_METADATA.open} />}
        </>
      }
    >
      <AppText variant="caption" tone="neutral">
        {joinDetails(
          `Row ${rowNumber}`,
          typeLabel,
          event.counterpart,
          event.notes && abbreviateCell(event.notes),
        )}
      </AppText>
    </RowContent>
  );
}

function PlannedUnitRow({ rowNumber, unit, moveIn }: RentRollCsvRow): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { label: statusLabel, icon, tone } = UNIT_STATUS_METADATA[moveIn ? 'occupied' : 'vacant'];
  const endText = moveIn?.endDate ? ` to ${formatDate(moveIn.endDate)}` : '';
  return (
    <RowContent
      icon={icon}
      tone={tone}
      title={formatUnitName(unit)}
      subtitle={
        moveIn
          ? joinDetails(moveIn.tenantName, `From ${formatDate(moveIn.startDate)}${endText}`)
          : statusLabel
      }
      trailing={<AmountText amount={moveIn?.rent ?? unit.standardRent} />}
    >
      <AppText variant="caption" tone="neutral">
        {joinDetails(
          `Row ${rowNumber}`,
          describeUnitSize(unit),
          moveIn && `Fee ${formatMoney(moveIn.commonFee)}`,
          moveIn && `Deposit ${formatMoney(moveIn.deposit)}`,
        )}
      </AppText>
    </RowContent>
  );
}

function SkippedRow({ rowNumber, reason, text }: SkippedCsvRow): ReactElement {
  const { label, icon } = SKIP_REASON_METADATA[reason];
  return (
    <RowContent
      icon={icon}
      tone="neutral"
      title={joinDetails(`Row ${rowNumber}`, label)}
      subtitle={abbreviateCell(text)}
    />
  );
}

function ErrorRow({ rowNumber, column, value, message }: CsvRowError): ReactElement {
  return (
    <RowContent
      icon="alert-circle-outline"
      tone="danger"
      title={joinDetails(`Row ${rowNumber}`, abbreviateCell(column))}
    >
      <AppText tone="danger">{value === '' ? 'Empty cell' : `“${abbreviateCell(value)}”`}</AppText>
      <AppText variant="secondary" tone="neutral">
        {message}
      </AppText>
    </RowContent>
  );
}

function AmountText({ amount }: { amount: number }): ReactElement {
  const formatMoney = useMoneyFormatter();
  return <FigureValue variant="label" value={formatMoney(amount)} />;
}

import { type ReactElement, useState } from 'react';

import { DateField } from '@/components/form/DateField';
import { FormDialog } from '@/components/form/FormDialog';
import { useEntityForm } from '@/components/form/use-entity-form';
import { FilterChip } from '@/components/ui/FilterChip';
import { useToday } from '@/lib/hooks/use-today';
import { getYear, getYearRange } from '@/lib/utils/dates';
import { formatDate } from '@/lib/utils/format-date';
import { dateRangeSchema } from '@/lib/validations/date-range';
import type { EventFilter } from '@/types/event';
import type { SelectOption } from '@/types/presentation';

type DateRange = Pick<EventFilter, 'startDate' | 'endDate'>;
type DateFilterProps = { range: DateRange; onChange: (range: DateRange) => void };

/** A calendar year or a custom range. */
type Period = number | 'custom';

export function DateFilterChip({ range, onChange }: DateFilterProps): ReactElement {
  const currentYear = getYear(useToday());
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const period = findPeriod(range, [currentYear, currentYear - 1]);
  const options: SelectOption<Period>[] = [
    { value: currentYear, label: 'This year' },
    { value: currentYear - 1, label: 'Last year' },
    { value: 'custom', label: 'Choose dates…' },
  ];

  function selectPeriod(selectedPeriod: Period | undefined): void {
    if (selectedPeriod === undefined) onChange({ startDate: undefined, endDate: undefined });
    else if (selectedPeriod === 'custom') setIsDialogOpen(true);
    else onChange(getYearRange(selectedPeriod));
  }

  return (
    <>
      <FilterChip
        label="Dates"
        unfilteredLabel="Any date"
        options={options}
        value={period}
        valueLabel={period === 'custom' ? formatRange(range) : undefined}
        onChange={selectPeriod}
      />
      {isDialogOpen && (
        <DateRangeDialog range={range} onChange={onChange} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}

function DateRangeDialog({
  range,
  onChange,
  onClose,
}: DateFilterProps & { onClose: () => void }): ReactElement {
  const form = useEntityForm({
    schema: dateRangeSchema,
    defaultValues: { startDate: range.startDate ?? null, endDate: range.endDate ?? null },
    fieldOrder: ['startDate', 'endDate'],
  });
  return (
    <FormDialog
      form={form}
      title="Choose dates"
      submitLabel="Show records"
      onClose={onClose}
      onSave={async ({ startDate, endDate }) => {
        onChange({ startDate: startDate ?? undefined, endDate: endDate ?? undefined });
        onClose();
      }}
    >
      <DateField form={form} name="startDate" label="From" />
      <DateField
        form={form}
        name="endDate"
        label="To"
        hint="Both days are included. Either can stay blank."
      />
    </FormDialog>
  );
}

function findPeriod({ startDate, endDate }: DateRange, years: number[]): Period | undefined {
  if (startDate === undefined && endDate === undefined) return undefined;
  const matchingYear = years.find((year) => {
    const yearRange = getYearRange(year);
    return yearRange.startDate === startDate && yearRange.endDate === endDate;
  });
  return matchingYear ?? 'custom';
}

function formatRange({ startDate, endDate }: DateRange): string {
  return [startDate, endDate].map((date) => (date === undefined ? '…' : formatDate(date))).join(' – ');
}

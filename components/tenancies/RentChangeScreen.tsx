import type { ReactElement } from 'react';

import { DateField } from '@/components/form/DateField';
import { FormBoundary } from '@/components/form/FormBoundary';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSection } from '@/components/form/FormSection';
import { MoneyField } from '@/components/form/MoneyField';
import { useEntityForm, useFieldValue } from '@/components/form/use-entity-form';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { formatUnitLocation } from '@/components/units/unit-text';
import { isTenancyActive } from '@/lib/domain/tenancy';
import { useDeleteRentChange, useRentChangeDetail, useSaveRentChange } from '@/lib/hooks/use-rent-changes';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { useTenancyDetail } from '@/lib/hooks/use-tenancies';
import { useToday } from '@/lib/hooks/use-today';
import { rentChangeInputSchema } from '@/lib/validations/tenancy';
import type { TenancyDetail } from '@/types/occupancy';
import type { RentChange, RentChangeInput } from '@/types/tenancy';

import { TenancySummaryCard } from './TenancySummaryCard';

export function NewRentChangeScreen({ tenancyId }: { tenancyId: string }): ReactElement {
  return (
    <FormBoundary query={useTenancyDetail(tenancyId)} title="Rent change" subject="this tenancy">
      {(detail) => <RentChangeForm detail={detail} />}
    </FormBoundary>
  );
}

export function EditRentChangeScreen({ rentChangeId }: { rentChangeId: string }): ReactElement {
  return (
    <FormBoundary
      query={useRentChangeDetail(rentChangeId)}
      title="Edit rent change"
      subject="this rent change"
    >
      {(detail) => <RentChangeForm detail={detail} rentChange={detail.rentChange} />}
    </FormBoundary>
  );
}

function RentChangeForm({
  detail,
  rentChange,
}: {
  detail: TenancyDetail;
  rentChange?: RentChange;
}): ReactElement {
  const formatMoney = useMoneyFormatter();
  const today = useToday();
  const form = useEntityForm<RentChangeInput>({
    schema: rentChangeInputSchema,
    defaultValues: rentChange ?? {
      newRent: null,
      effectiveDate: isTenancyActive(detail.tenancy, today) ? today : null,
    },
    fieldOrder: ['newRent', 'effectiveDate'],
  });
  const saveRentChange = useSaveRentChange(detail.tenancy.id, rentChange?.id);
  const deleteRentChange = useDeleteRentChange();
  const effectiveDate = useFieldValue(form, 'effectiveDate');
  const sameDayChange = detail.rentChanges.find(
    (change) => change.effectiveDate === effectiveDate && change.id !== rentChange?.id,
  );

  async function handleSave(input: RentChangeInput): Promise<void> {
    await saveRentChange(input);
    form.closeForm();
  }

  async function handleDelete(rentChangeId: string): Promise<void> {
    await deleteRentChange(rentChangeId);
    form.closeForm();
  }

  return (
    <FormScreen
      form={form}
      title={rentChange ? 'Edit rent change' : 'Rent change'}
      subtitle={formatUnitLocation(detail)}
      actions={
        rentChange && (
          <DeleteButton
            accessibilityLabel="Delete rent change"
            title="Delete this rent change?"
            describeEffect={() =>
              `This deletes 1 record. The earlier rent of ${formatMoney(rentChange.oldRent)} then runs until the next change, if there is one.`
            }
            onConfirm={() => handleDelete(rentChange.id)}
          />
        )
      }
      onSave={handleSave}
    >
      <TenancySummaryCard history={detail} />
      <FormSection>
        <MoneyField
          form={form}
          name="newRent"
          label="New rent"
          isRequired
          hint="Per month, without the common fee."
        />
        <DateField
          form={form}
          name="effectiveDate"
          label="Effective date"
          isRequired
          hint={
            sameDayChange &&
            `Saving replaces the change to ${formatMoney(sameDayChange.newRent)} on this date.`
          }
        />
      </FormSection>
    </FormScreen>
  );
}

import type { ReactElement } from 'react';

import { DateField } from '@/components/form/DateField';
import { FormBoundary } from '@/components/form/FormBoundary';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSection } from '@/components/form/FormSection';
import { TextField } from '@/components/form/TextField';
import { useEntityForm } from '@/components/form/use-entity-form';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { formatUnitLocation } from '@/components/units/unit-text';
import { useDeleteMoveOut, useRecordMoveOut, useTenancyDetail } from '@/lib/hooks/use-tenancies';
import { useToday } from '@/lib/hooks/use-today';
import { moveOutInputSchema } from '@/lib/validations/tenancy';
import type { TenancyDetail } from '@/types/occupancy';
import type { MoveOutInput } from '@/types/tenancy';

import { TenancySummaryCard } from './TenancySummaryCard';
import { useMoveOutConfirmation } from './use-move-out-confirmation';

export function MoveOutScreen({ tenancyId }: { tenancyId: string }): ReactElement {
  return (
    <FormBoundary query={useTenancyDetail(tenancyId)} title="Move-out" subject="this tenancy">
      {(detail) => <MoveOutForm detail={detail} />}
    </FormBoundary>
  );
}

function MoveOutForm({ detail }: { detail: TenancyDetail }): ReactElement {
  const { tenancy, rentChanges } = detail;
  const today = useToday();
  const isEditing = tenancy.endDate !== null;
  const form = useEntityForm<MoveOutInput>({
    schema: moveOutInputSchema,
    defaultValues: { endDate: tenancy.endDate ?? today, moveOutReason: tenancy.moveOutReason },
    fieldOrder: ['endDate', 'moveOutReason'],
  });
  const recordMoveOut = useRecordMoveOut(tenancy.id);
  const deleteMoveOut = useDeleteMoveOut();
  const confirmMoveOut = useMoveOutConfirmation(rentChanges);

  async function handleSave(input: MoveOutInput): Promise<void> {
    const options = await confirmMoveOut(input.endDate);
    if (options === null) return;
    await recordMoveOut({ input, options });
    form.closeForm();
  }

  async function handleDelete(): Promise<void> {
    await deleteMoveOut(tenancy.id);
    form.closeForm();
  }

  return (
    <FormScreen
      form={form}
      title={isEditing ? 'Edit move-out' : 'Move-out'}
      subtitle={formatUnitLocation(detail)}
      actions={
        isEditing && (
          <DeleteButton
            accessibilityLabel="Delete move-out"
            title="Delete this move-out?"
            describeEffect={() => 'This deletes 1 record, and the tenancy continues with no end date.'}
            onConfirm={handleDelete}
          />
        )
      }
      onSave={handleSave}
    >
      <TenancySummaryCard history={detail} />
      <FormSection>
        <DateField
          form={form}
          name="endDate"
          label="Move-out date"
          isRequired
          hint="The tenant's last day. The unit is vacant from the next."
        />
        <TextField form={form} name="moveOutReason" label="Reason for leaving" placeholder="Job transfer…" />
      </FormSection>
    </FormScreen>
  );
}

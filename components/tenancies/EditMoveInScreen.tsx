import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FormBoundary } from '@/components/form/FormBoundary';
import { FormScreen } from '@/components/form/FormScreen';
import { DashedAddCard } from '@/components/ui/DashedAddCard';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { formatUnitLocation } from '@/components/units/unit-text';
import { useDeleteTenancy, useTenancyDetail, useUpdateMoveIn } from '@/lib/hooks/use-tenancies';
import { describeDependents } from '@/lib/utils/format-row-counts';
import type { TenancyDetail } from '@/types/occupancy';
import type { MoveInInput } from '@/types/tenancy';

import { MoveInFields, useMoveInForm } from './MoveInFields';
import { getNewRentChangePath } from './tenancy-routes';
import { useMoveOutConfirmation } from './use-move-out-confirmation';

export function EditMoveInScreen({ tenancyId }: { tenancyId: string }): ReactElement {
  return (
    <FormBoundary query={useTenancyDetail(tenancyId)} title="Edit move-in" subject="this tenancy">
      {(detail) => <EditMoveInForm detail={detail} />}
    </FormBoundary>
  );
}

function EditMoveInForm({ detail }: { detail: TenancyDetail }): ReactElement {
  const { tenancy, rentChanges, initialRent, moveInNotes } = detail;
  const form = useMoveInForm({ ...tenancy, rent: initialRent, notes: moveInNotes });
  const updateMoveIn = useUpdateMoveIn(tenancy.id);
  const deleteTenancy = useDeleteTenancy();
  const confirmMoveOut = useMoveOutConfirmation(rentChanges);

  async function handleSave(input: MoveInInput): Promise<void> {
    const options = await confirmMoveOut(input.endDate);
    if (options === null) return;
    await updateMoveIn({ input, options });
    form.closeForm();
  }

  function describeDeletion(): string {
    const eventCount = rentChanges.length + (tenancy.endDate === null ? 1 : 2);
    const dependentsText = describeDependents({ rentChanges: rentChanges.length, events: eventCount });
    return `${dependentsText} If the tenant has left, record a move-out instead.`;
  }

  async function handleDelete(): Promise<void> {
    await deleteTenancy(tenancy.id);
    form.closeForm();
  }

  return (
    <FormScreen
      form={form}
      title="Edit move-in"
      subtitle={formatUnitLocation(detail)}
      actions={
        <DeleteButton
          accessibilityLabel="Delete tenancy"
          title="Delete this tenancy?"
          describeEffect={describeDeletion}
          onConfirm={handleDelete}
        />
      }
      onSave={handleSave}
    >
      <MoveInFields form={form} />
      <DashedAddCard
        icon="cash-sync"
        title="Add a rent change"
        message="The rent above is the rent at move-in."
        onPress={() => router.replace(getNewRentChangePath(tenancy.id))}
      />
    </FormScreen>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FormBoundary } from '@/components/form/FormBoundary';
import { FormScreen } from '@/components/form/FormScreen';
import { TextButton } from '@/components/ui/TextButton';
import { formatUnitLocation } from '@/components/units/unit-text';
import { findNextVacantUnit } from '@/lib/domain/unit-summary';
import { useBuildingOverview } from '@/lib/hooks/use-buildings';
import { useRecordMoveIn } from '@/lib/hooks/use-tenancies';
import { useToday } from '@/lib/hooks/use-today';
import { useUnitDetail } from '@/lib/hooks/use-units';
import { addDaysToDate } from '@/lib/utils/dates';
import type { UnitDetail } from '@/types/occupancy';
import type { MoveInInput } from '@/types/tenancy';

import { MoveInFields, useMoveInForm } from './MoveInFields';
import { getNewMoveInPath } from './tenancy-routes';

export function NewMoveInScreen({ unitId }: { unitId: string }): ReactElement {
  return (
    <FormBoundary query={useUnitDetail(unitId)} title="Move-in" subject="this unit">
      {(detail) => <NewMoveInForm detail={detail} />}
    </FormBoundary>
  );
}

function NewMoveInForm({ detail }: { detail: UnitDetail }): ReactElement {
  const { unit, histories } = detail;
  const today = useToday();
  const currentEndDate = unit.currentTenancy?.endDate;
  const form = useMoveInForm({
    startDate: currentEndDate ? addDaysToDate(currentEndDate, 1) : today,
    rent: unit.standardRent,
    commonFee: histories[0]?.tenancy.commonFee ?? 0,
    deposit: 0,
    tenantName: null,
    notes: null,
    endDate: null,
    moveOutReason: null,
  });
  const recordMoveIn = useRecordMoveIn(unit.id);
  const nextUnit = findNextVacantUnit(useBuildingOverview(unit.buildingId).data?.units ?? [], unit.id);
  const openNextUnit = nextUnit && ((): void => router.replace(getNewMoveInPath(nextUnit.id)));

  async function saveMoveIn(input: MoveInInput, navigateAway?: () => void): Promise<void> {
    await recordMoveIn(input);
    form.closeForm(navigateAway);
  }

  return (
    <FormScreen
      form={form}
      title="Move-in"
      subtitle={formatUnitLocation(detail)}
      actions={openNextUnit && <TextButton label="Skip unit" icon="skip-next" onPress={openNextUnit} />}
      onSave={saveMoveIn}
      secondaryAction={
        openNextUnit
          ? { label: 'Save and next unit', onSave: (input) => saveMoveIn(input, openNextUnit) }
          : undefined
      }
    >
      <MoveInFields form={form} />
    </FormScreen>
  );
}

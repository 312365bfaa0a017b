import { type ReactElement, useEffect, useState } from 'react';

import { BuildingPicker } from '@/components/buildings/BuildingPicker';
import { SectionFallback } from '@/components/screen/SectionFallback';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { OptionPicker } from '@/components/ui/OptionPicker';
import { Sheet } from '@/components/ui/Sheet';
import { openNewUnitForm } from '@/components/units/unit-routes';
import { describeScheduledMoves, formatUnitName } from '@/components/units/unit-text';
import { UNIT_STATUS_METADATA } from '@/lib/constants/unit-metadata';
import { useBuildingOverview } from '@/lib/hooks/use-buildings';
import { joinDetails } from '@/lib/utils/format-text';
import type { Building } from '@/types/building';
import type { TenancyEventType } from '@/types/event';
import type { UnitSummary } from '@/types/occupancy';
import type { SelectOption } from '@/types/presentation';

import { getTenancyFormPath } from './tenancy-routes';

const TITLE = 'Which unit?';

type UnitPickerProps = {
  type: TenancyEventType;
  /** Selected without asking, if `type` applies to it. */
  initialUnitId: string | null;
  onSelect: (formPath: string) => void;
  onClose: () => void;
};

type TenancyUnitPickerProps = UnitPickerProps & {
  buildings: readonly Building[];
  initialBuildingId: string | null;
};

/** Asks for the unit of a move-in, move-out or rent change, and first for the building if it is null. */
export function TenancyUnitPicker({
  buildings,
  initialBuildingId,
  ...pickerProps
}: TenancyUnitPickerProps): ReactElement {
  const [buildingId, setBuildingId] = useState(initialBuildingId);
  if (buildingId === null)
    return <BuildingPicker buildings={buildings} onSelect={setBuildingId} onClose={pickerProps.onClose} />;
  return <UnitPicker buildingId={buildingId} {...pickerProps} />;
}

function UnitPicker({
  buildingId,
  type,
  initialUnitId,
  onSelect,
  onClose,
}: UnitPickerProps & { buildingId: string }): ReactElement | null {
  const query = useBuildingOverview(buildingId);
  const overview = query.isStale ? undefined : query.data;
  const initialUnit = overview?.units.find(({ id }) => id === initialUnitId);
  const initialFormPath = initialUnit && getTenancyFormPath(type, initialUnit);

  useEffect(() => {
    if (initialFormPath) onSelect(initialFormPath);
  }, [initialFormPath, onSelect]);

  if (query.isError) {
    return (
      <Sheet title={TITLE} onClose={onClose}>
        <SectionFallback query={query} subject="the units" />
      </Sheet>
    );
  }
  if (!overview || initialFormPath) return null;

  const { building, units } = overview;
  const options = units.flatMap((unit) => buildUnitOption(unit, type) ?? []);
  if (options.length > 0)
    return <OptionPicker title={TITLE} options={options} onSelect={onSelect} onClose={onClose} />;

  function openUnitForm(): void {
    onClose();
    openNewUnitForm(buildingId);
  }

  return (
    <Sheet title={TITLE} onClose={onClose}>
      <AppText tone="neutral">
        {units.length === 0
          ? `${building.name} has no units yet.`
          : `${building.name} has no tenants. Record a move-in first.`}
      </AppText>
      {units.length === 0 && <AppButton label="Add unit" icon="plus" onPress={openUnitForm} />}
    </Sheet>
  );
}

function buildUnitOption(unit: UnitSummary, type: TenancyEventType): SelectOption<string> | null {
  const formPath = getTenancyFormPath(type, unit);
  if (formPath === null) return null;
  const statusText = describeScheduledMoves(unit) || UNIT_STATUS_METADATA[unit.status].label;
  return {
    value: formPath,
    label: formatUnitName(unit),
    description: joinDetails(statusText, unit.currentTenancy?.tenantName),
  };
}

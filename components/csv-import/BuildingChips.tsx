import type { ReactElement } from 'react';

import { PickerChip } from '@/components/ui/PickerChip';
import { useCollapsedItems } from '@/components/ui/use-collapsed-items';
import { buildBuildingOptions } from '@/lib/utils/select-options';
import type { Building } from '@/types/building';
import type { CsvImportOptions, CsvPreview } from '@/types/csv-import';

import { abbreviateCell } from './import-text';

/** The props of each part of the preview that displays or changes an option. */
export type PreviewControlProps = {
  preview: CsvPreview;
  buildings: readonly Building[];
  onChange: (changes: CsvImportOptions) => void;
};

/** Lets the user choose the building of the rows whose Building cell does not identify one. */
export function BuildingChips({ preview, buildings, onChange }: PreviewControlProps): ReactElement {
  const { buildingAssignments, columns } = preview;
  const { visibleItems, expandButton } = useCollapsedItems(buildingAssignments, 'names');
  const options = buildBuildingOptions(buildings);
  const unnamedPrefix = columns.some(({ field }) => field === 'buildingName') ? 'No building → ' : '';

  function assignBuilding(name: string | null, buildingId: string): void {
    const otherAssignments = buildingAssignments.filter((assignment) => assignment.name !== name);
    onChange({ buildingAssignments: [...otherAssignments, { name, buildingId }] });
  }

  return (
    <>
      {visibleItems.map(({ name, buildingId }) => (
        <PickerChip
          key={name ?? ''}
          pickerTitle="Which building?"
          options={options}
          value={buildingId}
          formatLabel={(label) => (name === null ? unnamedPrefix : `“${abbreviateCell(name)}” → `) + label}
          onChange={(selectedId) => assignBuilding(name, selectedId)}
        />
      ))}
      {expandButton}
    </>
  );
}

import type { Building } from '@/types/building';
import type { BuildingAssignment, EventImportRequest } from '@/types/csv-import';

import { createNameLookup, getUniqueMatch } from './name-lookup';

export type BuildingResolution = {
  /** Has an entry for each building name in the rows. The value is null if the name is unresolved. */
  buildingByName: Map<string | null, Building | null>;
  /** The entries that the user can change: every name that does not identify exactly one building. */
  buildingAssignments: BuildingAssignment[];
  /** Explains to the user why `name` is unresolved. */
  describeMismatch: (name: string | null) => string;
};

export function assignBuildings(
  request: EventImportRequest,
  buildings: readonly Building[],
): BuildingResolution {
  const findByName = createNameLookup(buildings, ({ name }) => name);
  const findById = (buildingId: string | null | undefined): Building | null =>
    buildings.find(({ id }) => id === buildingId) ?? null;
  const selectedIds = new Map(request.buildingAssignments?.map(({ name, buildingId }) => [name, buildingId]));
  const names = [...new Set(request.rows.map(({ buildingName }) => buildingName))];
  const buildingByName = new Map(
    names.map((name) => [name, getUniqueMatch(findByName(name)) ?? findById(selectedIds.get(name))]),
  );

  // In a file of several buildings an empty cell can mean "as above", so the default does not apply.
  const defaultBuilding = findById(request.defaultBuildingId) ?? getUniqueMatch(buildings);
  const hasOtherBuilding = names.some(
    (name) => name !== null && buildingByName.get(name) !== defaultBuilding,
  );
  if (buildingByName.get(null) === null && !hasOtherBuilding) buildingByName.set(null, defaultBuilding);

  return {
    buildingByName,
    buildingAssignments: names
      .filter((name) => findByName(name).length !== 1)
      .map((name) => ({ name, buildingId: buildingByName.get(name)?.id ?? null })),
    describeMismatch(name) {
      if (name === null) return 'This row names no building. Choose one above.';
      return findByName(name).length > 1
        ? 'Several of your buildings have this name. Choose one above, or rename them.'
        : 'None of your buildings has this name. Choose one above, or add the building first.';
    },
  };
}

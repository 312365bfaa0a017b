import { createRange, sumValues } from '@/lib/utils/collections';
import { getYear, toLocalDate } from '@/lib/utils/dates';
import type { Building, Structure } from '@/types/building';
import type { IsoDate } from '@/types/common';
import type { UnitStatus } from '@/types/occupancy';
import type { Unit } from '@/types/unit';

import { addEquipment, type SampleCondition } from './generate-equipment';
import { addTenancies } from './generate-tenancies';
import { getCyclicItem, type SampleContext } from './sample-context';
import { BUILDING_NAME_PREFIXES, BUILDING_NAME_SUFFIXES, DISTRICTS } from './sample-text';

type BuildingProfile = Pick<Unit, 'layout' | 'areaM2' | 'standardRent'> & {
  structure: Structure;
  condition: SampleCondition;
  /** The status of each unit that is not occupied, by its index within a group of 24 units. */
  unitStatuses: Record<number, UnitStatus>;
};

const PROFILES: readonly BuildingProfile[] = [
  {
    structure: 'wood',
    layout: '1K',
    areaM2: 25.5,
    standardRent: 60_000,
    condition: 'overdue',
    unitStatuses: { 2: 'vacant', 5: 'leaving' },
  },
  {
    structure: 'steel',
    layout: '1DK',
    areaM2: 31.2,
    standardRent: 66_000,
    condition: 'due_soon',
    unitStatuses: { 6: 'reserved' },
  },
  {
    structure: 'rc',
    layout: '1LDK',
    areaM2: 42,
    standardRent: 73_000,
    condition: 'ok',
    unitStatuses: { 9: 'vacant', 18: 'vacant' },
  },
];

export function addBuilding(
  context: SampleContext,
  buildingIndex: number,
  unitCount: number,
  purchaseDate: IsoDate,
): void {
  const { data, createId, pickInteger } = context;
  const { structure, condition, unitStatuses, ...unitAttributes } = getCyclicItem(PROFILES, buildingIndex);
  const unitsPerFloor = unitCount > 60 ? 20 : 4;
  const createdAt = toLocalDate(purchaseDate).toISOString();
  const purchasePrice =
    Math.round((unitCount * unitAttributes.standardRent * pickInteger(140, 170)) / 1e6) * 1e6;
  const suffixIndex = buildingIndex + Math.floor(buildingIndex / BUILDING_NAME_PREFIXES.length);
  const building: Building = {
    id: createId(),
    name: `${getCyclicItem(BUILDING_NAME_PREFIXES, buildingIndex)} ${getCyclicItem(BUILDING_NAME_SUFFIXES, suffixIndex)}`,
    address: `${pickInteger(1, 5)}-${pickInteger(1, 30)} ${getCyclicItem(DISTRICTS, buildingIndex)}`,
    structure,
    yearBuilt: getYear(purchaseDate) - pickInteger(3, 12),
    floors: Math.ceil(unitCount / unitsPerFloor),
    purchaseDate,
    purchasePrice,
    acquisitionCosts: (purchasePrice / 100) * 7,
    notes:
      buildingIndex % 2 === 0
        ? 'The water stopcock is behind the bicycle shelter.\nBins go out on Tuesday and Friday.'
        : null,
    ownershipStatus: 'owned',
    soldDate: null,
    createdAt,
    updatedAt: createdAt,
  };
  const units = createRange(0, unitCount - 1).map((index) => {
    const label = String((Math.floor(index / unitsPerFloor) + 1) * 100 + (index % unitsPerFloor) + 1);
    return { ...unitAttributes, id: createId(), buildingId: building.id, label };
  });

  data.buildings.push(building);
  data.units.push(...units);
  units.forEach((unit, index) =>
    addTenancies(context, unit, unitStatuses[index % 24] ?? 'occupied', purchaseDate),
  );
  addEquipment(context, building.id, units, condition);
  addScenarios(context, building, 12 * sumValues(units, ({ standardRent }) => standardRent));
}

function addScenarios({ data, createId }: SampleContext, building: Building, annualRentFull: number): void {
  const price = building.purchasePrice ?? 0;
  const sharedInputs = {
    buildingId: building.id,
    createdAt: building.createdAt,
    annualRentFull,
    vacancyRatePct: 5,
    annualOpex: annualRentFull / 5,
    price,
    costs: building.acquisitionCosts ?? 0,
    loanAmount: price / 2,
    annualRentDeclinePct: 0,
  };
  data.scenarios.push(
    { ...sharedInputs, id: createId(), name: 'Current loan', interestPct: 2.8, termYears: 12 },
    { ...sharedInputs, id: createId(), name: 'Refinance at 2.3%', interestPct: 2.3, termYears: 20 },
  );
}

import type { Building } from '@/types/building';
import type { Equipment } from '@/types/equipment';
import type { BuildingEvent } from '@/types/event';
import type { Scenario } from '@/types/scenario';
import type { RentChange, Tenancy } from '@/types/tenancy';
import type { Unit } from '@/types/unit';

// The default ids reference each other: building-1 has unit-1, which has tenancy-1.

const CREATED_AT = '2026-01-01T00:00:00.000Z';

export function buildBuilding(overrides: Partial<Building> = {}): Building {
  return {
    id: 'building-1',
    name: 'Maple Court',
    address: null,
    structure: 'other',
    yearBuilt: null,
    floors: null,
    purchaseDate: null,
    purchasePrice: null,
    acquisitionCosts: null,
    notes: null,
    ownershipStatus: 'owned',
    soldDate: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildUnit(overrides: Partial<Unit> = {}): Unit {
  return {
    id: 'unit-1',
    buildingId: 'building-1',
    label: '101',
    layout: null,
    areaM2: null,
    standardRent: 60_000,
    ...overrides,
  };
}

export function buildTenancy(overrides: Partial<Tenancy> = {}): Tenancy {
  return {
    id: 'tenancy-1',
    unitId: 'unit-1',
    startDate: '2025-04-01',
    endDate: null,
    rent: 60_000,
    commonFee: 0,
    deposit: 0,
    moveOutReason: null,
    tenantName: null,
    ...overrides,
  };
}

export function buildRentChange(overrides: Partial<RentChange> = {}): RentChange {
  return {
    id: 'rent-change-1',
    tenancyId: 'tenancy-1',
    effectiveDate: '2026-04-01',
    oldRent: 60_000,
    newRent: 62_000,
    ...overrides,
  };
}

export function buildEquipment(overrides: Partial<Equipment> = {}): Equipment {
  return {
    id: 'equipment-1',
    buildingId: 'building-1',
    unitId: null,
    name: 'Water pump',
    category: 'water',
    installedDate: null,
    inspectionCycleMonths: null,
    expectedLifeYears: null,
    lastInspectedDate: null,
    manualInspectedDate: null,
    replacementCost: null,
    notes: null,
    ...overrides,
  };
}

export function buildEvent(overrides: Partial<BuildingEvent> = {}): BuildingEvent {
  return {
    id: 'event-1',
    buildingId: 'building-1',
    unitId: null,
    equipmentId: null,
    type: 'repair',
    date: '2027-01-05',
    title: 'Pump pressure switch',
    cost: null,
    costCategory: null,
    counterpart: null,
    status: 'done',
    isReplacement: false,
    notes: null,
    linkedId: null,
    ...overrides,
  };
}

export function buildScenario(overrides: Partial<Scenario> = {}): Scenario {
  return {
    id: 'scenario-1',
    buildingId: 'building-1',
    name: 'Base case',
    annualRentFull: 4_000_000,
    vacancyRatePct: 5,
    annualOpex: 600_000,
    price: 50_000_000,
    costs: 0,
    loanAmount: 40_000_000,
    interestPct: 0,
    termYears: 20,
    annualRentDeclinePct: 0,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

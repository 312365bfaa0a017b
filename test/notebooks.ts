import { buildBuilding, buildEquipment, buildEvent, buildTenancy, buildUnit } from './builders';

/** Maple Court with the vacant units 101 and 102. */
export const VACANT_NOTEBOOK = {
  buildings: [buildBuilding()],
  units: [buildUnit(), buildUnit({ id: 'unit-2', label: '102' })],
};

/** `VACANT_NOTEBOOK` with unit 101 let at 60,000 since 2025-04-01. */
export const OCCUPIED_NOTEBOOK = {
  ...VACANT_NOTEBOOK,
  tenancies: [buildTenancy()],
  events: [
    buildEvent({
      id: 'move-in-1',
      type: 'move_in',
      title: 'Move-in',
      date: '2025-04-01',
      unitId: 'unit-1',
      linkedId: 'tenancy-1',
    }),
  ],
};

export const SECOND_BUILDING = buildBuilding({ id: 'building-2', name: 'Sakura Heights' });

/** Has a 12-month cycle and was last inspected 14 months before 2027-01-08. */
export const OVERDUE_PUMP = buildEquipment({
  inspectionCycleMonths: 12,
  manualInspectedDate: '2025-11-08',
  lastInspectedDate: '2025-11-08',
});

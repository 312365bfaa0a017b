import type { IsoDate } from './common';

export const EQUIPMENT_CATEGORIES = [
  'roof',
  'exterior',
  'water',
  'electrical',
  'gas',
  'hvac',
  'elevator',
  'fire',
  'other',
] as const;
export type EquipmentCategory = (typeof EQUIPMENT_CATEGORIES)[number];

export type EquipmentInput = {
  unitId: string | null;
  name: string;
  category: EquipmentCategory;
  installedDate: IsoDate | null;
  inspectionCycleMonths: number | null;
  expectedLifeYears: number | null;
  /** The last-inspected date entered in the equipment form. */
  manualInspectedDate: IsoDate | null;
  replacementCost: number | null;
  notes: string | null;
};

export type Equipment = EquipmentInput & {
  id: string;
  buildingId: string;
  /** The maximum of `manualInspectedDate` and the dates of the item's done inspections. */
  lastInspectedDate: IsoDate | null;
};

export type EquipmentDetail = Equipment & {
  /** The date of the latest done repair with `isReplacement`. */
  lastReplacedDate: IsoDate | null;
  buildingName: string;
  unitLabel: string | null;
};

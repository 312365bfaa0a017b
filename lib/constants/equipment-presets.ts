import type { EquipmentInput } from '@/types/equipment';

export type EquipmentPreset = Pick<
  EquipmentInput,
  'name' | 'category' | 'expectedLifeYears' | 'inspectionCycleMonths'
>;

/** Values commonly quoted for Japanese rental housing. They are neither legal nor manufacturer figures. */
export const EQUIPMENT_PRESETS: readonly EquipmentPreset[] = [
  { name: 'Water heater', category: 'water', expectedLifeYears: 12, inspectionCycleMonths: null },
  { name: 'Air conditioner', category: 'hvac', expectedLifeYears: 13, inspectionCycleMonths: null },
  { name: 'Water pump', category: 'water', expectedLifeYears: 15, inspectionCycleMonths: null },
  { name: 'Fire extinguisher', category: 'fire', expectedLifeYears: 10, inspectionCycleMonths: 6 },
  { name: 'Roof paint', category: 'roof', expectedLifeYears: 15, inspectionCycleMonths: null },
  { name: 'Exterior paint', category: 'exterior', expectedLifeYears: 15, inspectionCycleMonths: null },
  { name: 'Water tank', category: 'water', expectedLifeYears: null, inspectionCycleMonths: 12 },
  { name: 'Roof waterproofing', category: 'roof', expectedLifeYears: 25, inspectionCycleMonths: null },
  { name: 'Steel stair paint', category: 'exterior', expectedLifeYears: 7, inspectionCycleMonths: null },
  { name: 'Pipes', category: 'water', expectedLifeYears: 30, inspectionCycleMonths: null },
  { name: 'Intercom', category: 'electrical', expectedLifeYears: 15, inspectionCycleMonths: null },
  { name: 'Elevator', category: 'elevator', expectedLifeYears: 30, inspectionCycleMonths: 12 },
  { name: 'Fire alarm system', category: 'fire', expectedLifeYears: 20, inspectionCycleMonths: 6 },
  { name: 'Smoke alarm', category: 'fire', expectedLifeYears: 10, inspectionCycleMonths: null },
  { name: 'Gas alarm', category: 'gas', expectedLifeYears: 5, inspectionCycleMonths: null },
  { name: 'Septic tank', category: 'water', expectedLifeYears: null, inspectionCycleMonths: 12 },
  { name: 'LP gas', category: 'gas', expectedLifeYears: null, inspectionCycleMonths: 48 },
];

import { EQUIPMENT_PRESETS, type EquipmentPreset } from '@/lib/constants/equipment-presets';
import { addDaysToDate, addMonthsToDate } from '@/lib/utils/dates';
import type { Equipment } from '@/types/equipment';
import type { Unit } from '@/types/unit';

import { addEvent } from './generate-events';
import type { SampleContext } from './sample-context';
import { REPLACEMENT_COSTS } from './sample-text';

const SHARED_ITEM_NAMES = [
  'Fire extinguisher',
  'Exterior paint',
  'Water tank',
  'Steel stair paint',
  'Intercom',
];
const UNITS_PER_TRACKED_HEATER = 4;

export type SampleCondition = 'overdue' | 'due_soon' | 'ok';

/** Adds equipment whose worst status is `condition`. An overdue building has every status. */
export function addEquipment(
  context: SampleContext,
  buildingId: string,
  units: readonly Unit[],
  condition: SampleCondition,
): void {
  const { today } = context;
  const isOverdue = condition === 'overdue';
  const pump = addItem(
    context,
    buildingId,
    { ...findPreset('Water pump'), inspectionCycleMonths: 12 },
    isOverdue ? { lastInspectedDate: addMonthsToDate(today, -14) } : {},
  );
  addItem(
    context,
    buildingId,
    findPreset('Roof paint'),
    condition === 'ok' ? {} : { installedDate: addMonthsToDate(today, -164) },
  );
  for (const name of SHARED_ITEM_NAMES) addItem(context, buildingId, findPreset(name), {});
  for (const unit of units.filter((_unit, index) => index % UNITS_PER_TRACKED_HEATER === 0)) {
    addItem(context, buildingId, findPreset('Water heater'), { unitId: unit.id });
  }
  if (!isOverdue) return;

  addItem(context, buildingId, findPreset('Pipes'), {
    installedDate: null,
    notes: 'Ask the previous owner for the drawings.',
  });
  const pumpFields = { buildingId, equipmentId: pump.id, counterpart: 'Midori Plumbing' };
  addEvent(context, {
    ...pumpFields,
    type: 'contact',
    title: 'Call about pump noise',
    date: addDaysToDate(today, -4),
  });
  addEvent(context, {
    ...pumpFields,
    type: 'repair',
    title: 'Pump pressure switch',
    date: addDaysToDate(today, -3),
    cost: 18_000,
    status: 'open',
  });
}

/** Adds an item whose status is ok unless `overrides` changes its dates, with its past inspections. */
function addItem(
  context: SampleContext,
  buildingId: string,
  preset: EquipmentPreset,
  overrides: Partial<Equipment>,
): Equipment {
  const { data, today, createId, pickInteger } = context;
  const { inspectionCycleMonths, expectedLifeYears } = preset;
  const item: Equipment = {
    ...preset,
    id: createId(),
    buildingId,
    unitId: null,
    installedDate: addDaysToDate(today, -pickInteger(500, (expectedLifeYears ?? 10) * 300)),
    lastInspectedDate: inspectionCycleMonths === null ? null : addDaysToDate(today, -pickInteger(10, 100)),
    manualInspectedDate: null,
    replacementCost: REPLACEMENT_COSTS[preset.name] ?? null,
    notes: null,
    ...overrides,
  };
  data.equipment.push(item);

  let date = item.lastInspectedDate;
  while (date !== null && inspectionCycleMonths !== null && date > (item.installedDate ?? today)) {
    const title = `${item.name} inspection`;
    addEvent(context, {
      buildingId,
      equipmentId: item.id,
      type: 'inspection',
      date,
      title,
      cost: pickInteger(16, 36) * 500,
      counterpart: 'Anzen Inspections',
    });
    date = addMonthsToDate(date, -inspectionCycleMonths);
  }
  return item;
}

function findPreset(name: string): EquipmentPreset {
  const preset = EQUIPMENT_PRESETS.find((candidate) => candidate.name === name);
  if (!preset) throw new Error(`no equipment preset has name "${name}"`);
  return preset;
}

import { createRange, sumValues } from '@/lib/utils/collections';
import { getYear } from '@/lib/utils/dates';
import type { IsoDate } from '@/types/common';
import type { Equipment } from '@/types/equipment';

import { PreciseDecimal, roundDecimal } from './decimal';
import { type EquipmentSchedule, getServiceLife } from './equipment-schedule';

type ForecastInput = EquipmentSchedule & Pick<Equipment, 'replacementCost'>;
export type ForecastField = 'installedDate' | 'expectedLifeYears' | 'replacementCost';

export type RepairForecast<Item> = {
  years: { year: number; totalCost: number; replacementItems: Item[] }[];
  totalCost: number;
  monthlyReserve: number;
  /** The items for which `listMissingForecastFields` is not empty. */
  excludedItems: Item[];
};

/** Forecasts `yearCount` calendar years from the current one, at today's replacement costs. */
export function forecastRepairs<Item extends ForecastInput>(
  equipmentList: readonly Item[],
  { today, yearCount }: { today: IsoDate; yearCount: number },
): RepairForecast<Item> {
  const currentYear = getYear(today);
  const schedules: { item: Item; firstYear: number; intervalYears: number }[] = [];
  const excludedItems: Item[] = [];
  for (const item of equipmentList) {
    const serviceLife = getServiceLife(item);
    if (serviceLife === null || item.replacementCost === null) {
      excludedItems.push(item);
    } else {
      schedules.push({
        item,
        firstYear: Math.max(getYear(serviceLife.endDate), currentYear),
        intervalYears: serviceLife.yearCount,
      });
    }
  }

  const years = createRange(currentYear, currentYear + yearCount - 1).map((year) => {
    const replacementItems = schedules
      .filter(({ firstYear, intervalYears }) => year >= firstYear && (year - firstYear) % intervalYears === 0)
      .map(({ item }) => item);
    return {
      year,
      replacementItems,
      totalCost: sumValues(replacementItems, (item) => item.replacementCost ?? 0),
    };
  });
  const totalCost = sumValues(years, (year) => year.totalCost);
  const monthlyReserve = roundDecimal(new PreciseDecimal(totalCost).dividedBy(yearCount * 12), 0);
  return { years, totalCost, monthlyReserve, excludedItems };
}

export function listMissingForecastFields(item: ForecastInput): ForecastField[] {
  const missingFields: ForecastField[] = [];
  if (!item.installedDate && !item.lastReplacedDate) missingFields.push('installedDate');
  if (item.expectedLifeYears === null) missingFields.push('expectedLifeYears');
  if (item.replacementCost === null) missingFields.push('replacementCost');
  return missingFields;
}

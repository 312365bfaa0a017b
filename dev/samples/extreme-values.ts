import { MAX_MONEY } from '@/lib/constants/limits';
import type { NotebookData } from '@/types/notebook';

const LONG_NAME = 'The Grand Residences at Maple Court and Riverside Gardens, East Wing Annex No. 2';
const LONG_JAPANESE_NAME =
  'グランドメゾン青葉台パークサイドレジデンス弐番館・管理組合事務所併設（旧𠮷田第二アパート）';

/** Replaces names and amounts with the longest values that the limits allow, for checking layouts. */
export function applyExtremeValues(data: NotebookData, today: string): NotebookData {
  const pickLongName = (index: number): string => (index % 2 === 0 ? LONG_NAME : LONG_JAPANESE_NAME);
  const ownerships = [
    {},
    {},
    { ownershipStatus: 'prospective' },
    { ownershipStatus: 'sold', soldDate: today },
  ] as const;
  return {
    ...data,
    buildings: data.buildings.map((building, index) => ({
      ...building,
      ...ownerships[index],
      name: index < 2 ? pickLongName(index) : building.name,
      purchasePrice: MAX_MONEY,
    })),
    units: data.units.map((unit, index) => ({
      ...unit,
      label: index === 1 ? `102 ${LONG_JAPANESE_NAME}` : unit.label,
      standardRent: MAX_MONEY,
    })),
    tenancies: data.tenancies.map((tenancy, index) => ({
      ...tenancy,
      tenantName: pickLongName(index),
      commonFee: MAX_MONEY,
      deposit: MAX_MONEY,
    })),
    equipment: data.equipment.map((item, index) => ({
      ...item,
      name: index < 2 ? pickLongName(index) : item.name,
      replacementCost: MAX_MONEY,
    })),
    events: data.events.map((event, index) =>
      event.cost === null ? event : { ...event, title: pickLongName(index), cost: MAX_MONEY },
    ),
    scenarios: data.scenarios.map((scenario, index) => ({
      ...scenario,
      name: pickLongName(index),
      price: MAX_MONEY,
      loanAmount: MAX_MONEY,
    })),
  };
}

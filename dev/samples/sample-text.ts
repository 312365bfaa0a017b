import type { CostCategory, EventType } from '@/types/event';

// Every name, address and company in the samples is invented.

export const BUILDING_NAME_PREFIXES = [
  'Maple',
  'Sakura',
  'Riverside',
  'Hillside',
  'Cedar',
  'Harbour',
  'Ginkgo',
  'Station',
  'Willow',
  'コーポ青葉',
];
export const BUILDING_NAME_SUFFIXES = ['Court', 'Heights', 'House', 'Flats', 'Terrace'];
export const DISTRICTS = ['Midori-cho', 'Sakae-machi', 'Asahi-dai', 'Hon-cho', 'Wakaba'];
export const TENANT_SURNAMES = [
  'Sato',
  'Suzuki',
  'Takahashi',
  'Ito',
  'Nakamura',
  'Kobayashi',
  'Nguyen',
  'Miller',
  'Kim',
  'Santos',
  'Mori',
  'Hayashi',
  '田中',
  '渡辺',
  '𠮷田',
];
export const MOVE_OUT_REASONS = [
  'Job transfer',
  'Graduated',
  'Bought a home',
  'Marriage',
  'Needed more space',
  '実家に戻る',
  null,
];

export type EventTemplate = {
  type: EventType;
  title: string;
  counterpart: string | null;
  /** The lowest cost; generated costs are up to twice this value. */
  baseCost?: number;
  costCategory?: CostCategory;
  notes?: string;
  isUnitEvent?: boolean;
};

const PLUMBER = 'Midori Plumbing';
const MANAGER = 'Asahi Property Management';

export const EVENT_TEMPLATES: readonly EventTemplate[] = [
  { type: 'repair', title: 'Kitchen tap leak', counterpart: PLUMBER, baseCost: 8000, isUnitEvent: true },
  {
    type: 'repair',
    title: 'Blocked bathroom drain',
    counterpart: PLUMBER,
    baseCost: 9000,
    isUnitEvent: true,
  },
  { type: 'repair', title: 'Drain pump float replaced', counterpart: PLUMBER, baseCost: 22_000 },
  { type: 'repair', title: 'Corridor lights', counterpart: 'Hikari Electric', baseCost: 6000 },
  { type: 'repair', title: 'Gutter cleaning', counterpart: 'Sakae Builders', baseCost: 15_000 },
  {
    type: 'repair',
    title: 'New wallpaper',
    counterpart: 'Sakae Builders',
    baseCost: 38_000,
    isUnitEvent: true,
  },
  { type: 'repair', title: 'Screen door mesh', counterpart: null, baseCost: 2500, isUnitEvent: true },
  { type: 'repair', title: '鍵交換', counterpart: 'みどり鍵店', baseCost: 12_000, isUnitEvent: true },
  { type: 'repair', title: '給水ﾎﾟﾝﾌﾟ修理', counterpart: PLUMBER, baseCost: 26_000, notes: 'パッキン交換。' },
  {
    type: 'inspection',
    title: 'Walk-round after storm',
    counterpart: null,
    notes: 'No damage to roof or walls.',
  },
  { type: 'contact', title: 'Monthly report received', counterpart: MANAGER },
  {
    type: 'contact',
    title: 'Noise complaint',
    counterpart: MANAGER,
    notes: 'Notice put in every letterbox.',
    isUnitEvent: true,
  },
  {
    type: 'contact',
    title: 'Low water pressure',
    counterpart: MANAGER,
    notes: 'Worst in the morning. The plumber suspects the pump and will look on the next visit.',
    isUnitEvent: true,
  },
  { type: 'contact', title: 'Lease renewal agreed', counterpart: MANAGER, isUnitEvent: true },
  {
    type: 'other',
    title: 'Property tax instalment',
    counterpart: 'City office',
    baseCost: 70_000,
    costCategory: 'taxes',
  },
  {
    type: 'other',
    title: 'Fire insurance premium',
    counterpart: 'Wakaba Insurance',
    baseCost: 30_000,
    costCategory: 'insurance',
  },
  {
    type: 'other',
    title: 'Management fee',
    counterpart: MANAGER,
    baseCost: 22_000,
    costCategory: 'management',
  },
  {
    type: 'other',
    title: 'Common-area electricity',
    counterpart: null,
    baseCost: 5000,
    costCategory: 'utilities',
  },
  {
    type: 'other',
    title: 'Listing fee',
    counterpart: MANAGER,
    baseCost: 40_000,
    costCategory: 'advertising',
  },
];

/** Keyed by preset name. An item without an entry has no replacement cost. */
export const REPLACEMENT_COSTS: Record<string, number | undefined> = {
  'Water heater': 140_000,
  'Air conditioner': 90_000,
  'Water pump': 420_000,
  'Fire extinguisher': 48_000,
  'Roof paint': 900_000,
  'Exterior paint': 2_400_000,
  'Roof waterproofing': 1_800_000,
  'Steel stair paint': 260_000,
  Intercom: 520_000,
};

import type { Building } from './building';
import type { IsoDate } from './common';
import type { RentChange, Tenancy, TenancyHistory } from './tenancy';
import type { Unit } from './unit';

export type Occupancy = {
  unitCount: number;
  occupiedUnitCount: number;
  /** Null if `unitCount` is 0. */
  occupancyRatePct: number | null;
  rentRoll: number;
};

export type OccupancyPoint = Occupancy & { date: IsoDate };

/** `leaving` is occupied with a move-out scheduled; `reserved` is vacant with a move-in scheduled. */
export type UnitStatus = 'occupied' | 'leaving' | 'reserved' | 'vacant';

export type UnitSummary = Unit & {
  status: UnitStatus;
  currentTenancy: Tenancy | null;
  currentRent: number | null;
  nextTenancy: Tenancy | null;
};

export type BuildingSummary = { building: Building; occupancy: Occupancy; lastEventDate: IsoDate | null };

export type BuildingOverview = {
  building: Building;
  occupancy: Occupancy;
  /** In natural order of label. */
  units: UnitSummary[];
  annualRentFull: number;
  /** Includes ended tenancies. */
  hasTenancies: boolean;
  hasEquipment: boolean;
};

export type UnitDetail = {
  building: Building;
  unit: UnitSummary;
  /** In descending order of `startDate`. */
  histories: TenancyHistory[];
};

export type TenancyDetail = TenancyHistory & {
  building: Building;
  unit: Unit;
  initialRent: number;
  moveInNotes: string | null;
};

export type RentChangeDetail = TenancyDetail & { rentChange: RentChange };

/** A number of months that ends with the current one, or every month since the first tenancy. */
export type TrendRange = 12 | 36 | 'all';

export type OccupancyTrend = { building: Building; points: OccupancyPoint[] };

import type { IsoDate, IsoTimestamp } from './common';

export const STRUCTURES = ['wood', 'steel', 'rc', 'src', 'other'] as const;
export type Structure = (typeof STRUCTURES)[number];

export const OWNERSHIP_STATUSES = ['owned', 'prospective', 'sold'] as const;
export type OwnershipStatus = (typeof OWNERSHIP_STATUSES)[number];

export type BuildingInput = {
  name: string;
  address: string | null;
  structure: Structure;
  yearBuilt: number | null;
  floors: number | null;
  purchaseDate: IsoDate | null;
  purchasePrice: number | null;
  acquisitionCosts: number | null;
  notes: string | null;
  ownershipStatus: OwnershipStatus;
  /** Non-null if and only if `ownershipStatus` is `sold`. */
  soldDate: IsoDate | null;
};

export type Building = BuildingInput & {
  id: string;
  createdAt: IsoTimestamp;
  updatedAt: IsoTimestamp;
};

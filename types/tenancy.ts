import type { IsoDate } from './common';

export type Tenancy = {
  id: string;
  unitId: string;
  startDate: IsoDate;
  /** Inclusive. Null while no move-out is recorded. */
  endDate: IsoDate | null;
  /** The `newRent` of the latest-dated change, which may be in the future. Display `getRentOnDate`. */
  rent: number;
  commonFee: number;
  deposit: number;
  moveOutReason: string | null;
  tenantName: string | null;
};

export type RentChange = {
  id: string;
  tenancyId: string;
  effectiveDate: IsoDate;
  oldRent: number;
  newRent: number;
};

export type MoveOutInput = { endDate: IsoDate; moveOutReason: string | null };

/** `rent` is the initial rent. `notes` is stored in the move_in event. */
export type MoveInInput = Omit<Tenancy, 'id' | 'unitId'> & { notes: string | null };

export type RentChangeInput = Pick<RentChange, 'effectiveDate' | 'newRent'>;

/** A tenancy and its rent changes in ascending order of `effectiveDate`. */
export type TenancyHistory = { tenancy: Tenancy; rentChanges: RentChange[] };

export type MoveOutOptions = {
  /** If false, a move-out date before a rent change is rejected. */
  shouldDeleteLaterRentChanges: boolean;
};

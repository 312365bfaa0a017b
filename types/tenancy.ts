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

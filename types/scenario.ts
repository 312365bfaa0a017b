import type { IsoTimestamp } from './common';

export type ScenarioInput = {
  name: string;
  annualRentFull: number;
  vacancyRatePct: number;
  annualOpex: number;
  price: number;
  costs: number;
  loanAmount: number;
  interestPct: number;
  termYears: number;
  annualRentDeclinePct: number;
};

export type Scenario = ScenarioInput & { id: string; buildingId: string; createdAt: IsoTimestamp };

export type ScenarioListItem = Scenario & { buildingName: string };

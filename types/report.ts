import type { Building } from './building';
import type { CostCategory } from './event';

export type YearFigures = {
  year: number;
  /** The number of the year's months that have ended, on which rent and occupancy are based. */
  endedMonthCount: number;
  rentUnderContract: number;
  /** Null if no unit was owned at any month end. */
  averageOccupancyPct: number | null;
  moveInCount: number;
  moveOutCount: number;
  totalSpent: number;
  spentByCategory: Partial<Record<CostCategory, number>>;
  /** Twelve amounts, from January. */
  spentByMonth: number[];
};

export type YearlySummary = {
  buildings: Building[];
  /** Null if the summary covers all buildings. */
  selectedBuilding: Building | null;
  current: YearFigures;
  previous: YearFigures;
};

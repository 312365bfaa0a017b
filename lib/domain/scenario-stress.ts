import { calculatePercentage, PreciseDecimal } from './decimal';
import { calculateMonthlyPayment, sumPayments } from './loan';
import type { ScenarioFigures } from './scenario';

export function raiseInterestRate(scenario: ScenarioFigures, points: number): ScenarioFigures {
  return { ...scenario, interestPct: new PreciseDecimal(scenario.interestPct).plus(points).toNumber() };
}

/** The resulting rate is capped at 100. */
export function raiseVacancyRate(scenario: ScenarioFigures, points: number): ScenarioFigures {
  const vacancyRatePct = new PreciseDecimal(scenario.vacancyRatePct).plus(points).toNumber();
  return { ...scenario, vacancyRatePct: Math.min(vacancyRatePct, 100) };
}

/** Returns the vacancy rate at which cash flow is 0, or null if no rate from 0 to 100 gives that. */
export function calculateBreakEvenVacancy(scenario: ScenarioFigures): number | null {
  const { annualRentFull, annualOpex } = scenario;
  const annualDebtService = sumPayments(calculateMonthlyPayment(scenario), 12);
  const fullOccupancyCashFlow = new PreciseDecimal(annualRentFull).minus(annualOpex).minus(annualDebtService);
  return fullOccupancyCashFlow.lessThan(0)
    ? null
    : calculatePercentage(fullOccupancyCashFlow, annualRentFull);
}

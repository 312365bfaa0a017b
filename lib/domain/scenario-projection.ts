import { createRange } from '@/lib/utils/collections';
import type { ScenarioInput } from '@/types/scenario';

import { PreciseDecimal, roundDecimal } from './decimal';
import { calculateLoanBalance, calculateMonthlyPayment, sumPayments } from './loan';
import { calculateEffectiveIncome } from './scenario';

const MIN_PROJECTION_YEARS = 10;

export type ProjectedYear = {
  /** 1 for the first year. */
  yearNumber: number;
  income: number;
  operatingExpenses: number;
  repairCost: number;
  interest: number;
  principal: number;
  cashFlow: number;
  cumulativeCashFlow: number;
  /** At the end of the year. */
  balance: number;
};

export function getProjectionYearCount({ termYears }: Pick<ScenarioInput, 'termYears'>): number {
  return Math.max(termYears, MIN_PROJECTION_YEARS);
}

/** `repairCosts[0]` is deducted in year 1. The rent decline compounds from year 2. */
export function projectScenario(
  scenario: Omit<ScenarioInput, 'name'>,
  repairCosts: readonly number[] = [],
): ProjectedYear[] {
  const { annualOpex, termYears, annualRentDeclinePct } = scenario;
  const firstYearIncome = calculateEffectiveIncome(scenario);
  const declineFactor = new PreciseDecimal(100).minus(annualRentDeclinePct).dividedBy(100);
  const payment = calculateMonthlyPayment(scenario);

  const years: ProjectedYear[] = [];
  let openingBalance = new PreciseDecimal(scenario.loanAmount);
  let cumulativeOperatingIncome = new PreciseDecimal(0);
  for (const yearNumber of createRange(1, getProjectionYearCount(scenario))) {
    const income = firstYearIncome.times(declineFactor.pow(yearNumber - 1));
    const repairCost = repairCosts[yearNumber - 1] ?? 0;
    const operatingIncome = income.minus(annualOpex).minus(repairCost);
    const debtService = sumPayments(payment, yearNumber <= termYears ? 12 : 0);
    const cumulativeDebtService = sumPayments(payment, Math.min(yearNumber, termYears) * 12);
    const balance = calculateLoanBalance(scenario, yearNumber);
    const principal = openingBalance.minus(balance);
    cumulativeOperatingIncome = cumulativeOperatingIncome.plus(operatingIncome);
    openingBalance = balance;
    years.push({
      yearNumber,
      income: roundDecimal(income, 0),
      operatingExpenses: annualOpex,
      repairCost,
      interest: roundDecimal(debtService.minus(principal), 0),
      principal: roundDecimal(principal, 0),
      cashFlow: roundDecimal(operatingIncome.minus(debtService), 0),
      cumulativeCashFlow: roundDecimal(cumulativeOperatingIncome.minus(cumulativeDebtService), 0),
      balance: roundDecimal(balance, 0),
    });
  }
  return years;
}

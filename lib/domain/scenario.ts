import type { Decimal } from 'decimal.js';

import type { ScenarioInput } from '@/types/scenario';

import { calculatePercentage, PreciseDecimal, roundIfFinite } from './decimal';
import { calculateGrossYield } from './gross-yield';
import { calculateLoanBalance, calculateMonthlyPayment, sumPayments } from './loan';

export type ScenarioFigures = Omit<ScenarioInput, 'name' | 'annualRentDeclinePct'>;

/** Each figure is rounded once. It is null if it divides by zero or depends on an input that is NaN. */
export type ScenarioResult = Record<
  | 'grossYieldPct'
  | 'effectiveIncome'
  | 'netYieldPct'
  | 'monthlyPayment'
  | 'annualDebtService'
  | 'cashFlow'
  | 'dscr'
  | 'balanceYear5'
  | 'balanceYear10'
  | 'totalInterest',
  number | null
>;

export function calculateScenario(scenario: ScenarioFigures): ScenarioResult {
  const { annualRentFull, annualOpex, price, costs, loanAmount, termYears } = scenario;
  const effectiveIncome = calculateEffectiveIncome(scenario);
  const netOperatingIncome = effectiveIncome.minus(annualOpex);
  const payment = calculateMonthlyPayment(scenario);
  const annualDebtService = sumPayments(payment, 12);
  const dscr = netOperatingIncome.times(payment.denominator).dividedBy(payment.numerator.times(12));
  return {
    grossYieldPct: calculateGrossYield(annualRentFull, price),
    effectiveIncome: roundIfFinite(effectiveIncome, 0),
    netYieldPct: calculatePercentage(netOperatingIncome, price + costs),
    monthlyPayment: roundIfFinite(sumPayments(payment, 1), 0),
    annualDebtService: roundIfFinite(annualDebtService, 0),
    cashFlow: roundIfFinite(netOperatingIncome.minus(annualDebtService), 0),
    dscr: roundIfFinite(dscr, 2),
    balanceYear5: roundIfFinite(calculateLoanBalance(scenario, 5), 0),
    balanceYear10: roundIfFinite(calculateLoanBalance(scenario, 10), 0),
    totalInterest: roundIfFinite(sumPayments(payment, termYears * 12).minus(loanAmount), 0),
  };
}

export function calculateEffectiveIncome({ annualRentFull, vacancyRatePct }: ScenarioFigures): Decimal {
  return new PreciseDecimal(100).minus(vacancyRatePct).times(annualRentFull).dividedBy(100);
}

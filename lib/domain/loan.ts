import type { Decimal } from 'decimal.js';

import type { ScenarioInput } from '@/types/scenario';

import { PreciseDecimal } from './decimal';

type LoanTerms = Pick<ScenarioInput, 'loanAmount' | 'interestPct' | 'termYears'>;

/** An unevaluated quotient, so that a figure derived from it can divide last. */
type Fraction = { numerator: Decimal; denominator: Decimal };

/** Returns L·r·(1+r)^n / ((1+r)^n − 1), or L / n if r is 0. */
export function calculateMonthlyPayment({ loanAmount, interestPct, termYears }: LoanTerms): Fraction {
  const paymentCount = termYears * 12;
  if (interestPct === 0)
    return { numerator: new PreciseDecimal(loanAmount), denominator: new PreciseDecimal(paymentCount) };
  const growthFactor = calculateGrowthFactor(interestPct, paymentCount);
  return {
    numerator: getMonthlyRate(interestPct).times(growthFactor).times(loanAmount),
    denominator: growthFactor.minus(1),
  };
}

export function sumPayments({ numerator, denominator }: Fraction, paymentCount: number): Decimal {
  return numerator.times(paymentCount).dividedBy(denominator);
}

/** Returns L·((1+r)^n − (1+r)^k) / ((1+r)^n − 1) after k payments, or L·(n − k) / n if r is 0. */
export function calculateLoanBalance(
  { loanAmount, interestPct, termYears }: LoanTerms,
  elapsedYears: number,
): Decimal {
  const paymentCount = termYears * 12;
  const paidCount = Math.min(elapsedYears * 12, paymentCount);
  if (interestPct === 0)
    return new PreciseDecimal(loanAmount).times(paymentCount - paidCount).dividedBy(paymentCount);
  const finalFactor = calculateGrowthFactor(interestPct, paymentCount);
  return finalFactor
    .minus(calculateGrowthFactor(interestPct, paidCount))
    .times(loanAmount)
    .dividedBy(finalFactor.minus(1));
}

function getMonthlyRate(interestPct: number): Decimal {
  return new PreciseDecimal(interestPct).dividedBy(12 * 100);
}

function calculateGrowthFactor(interestPct: number, monthCount: number): Decimal {
  return getMonthlyRate(interestPct).plus(1).pow(monthCount);
}

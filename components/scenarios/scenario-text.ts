import { calculateDifference } from '@/lib/domain/decimal';
import type { ScenarioFigures } from '@/lib/domain/scenario';
import type { MoneyFormatter } from '@/lib/hooks/use-settings';
import { formatCount, formatPercent } from '@/lib/utils/format-number';

export function describeLoan(
  { loanAmount, interestPct, termYears }: ScenarioFigures,
  formatMoney: MoneyFormatter,
): string {
  if (loanAmount === 0) return 'No loan';
  return `${formatMoney(loanAmount)} at ${formatPercent(interestPct)} for ${formatCount(termYears, 'year')}`;
}

/** Returns "¥1,073,595 less" or "¥2,099,014 more" for `first` relative to `second`. */
export function describeDifference(
  first: number | null,
  second: number | null,
  formatValue: (value: number) => string,
): string {
  const difference = calculateDifference(first, second);
  if (difference === null) return 'Not comparable';
  if (difference === 0) return 'The same';
  return `${formatValue(Math.abs(difference))} ${difference < 0 ? 'less' : 'more'}`;
}

export function findUnusedScenarioName(usedNames: readonly string[]): string {
  let scenarioNumber = usedNames.length + 1;
  while (usedNames.includes(`Scenario ${scenarioNumber}`)) scenarioNumber += 1;
  return `Scenario ${scenarioNumber}`;
}

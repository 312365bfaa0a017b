import { summarizeBuildingHealth } from '@/lib/domain/building-health';
import { findGlossaryTerm } from '@/lib/domain/glossary';
import { calculateAnnualRentFull } from '@/lib/domain/gross-yield';
import { evaluateEquipmentHealth } from '@/lib/domain/health';
import { calculateOccupancy } from '@/lib/domain/occupancy';
import { calculateRentChangePct } from '@/lib/domain/rent';
import { forecastRepairs } from '@/lib/domain/repair-forecast';
import { calculateScenario } from '@/lib/domain/scenario';
import { projectScenario } from '@/lib/domain/scenario-projection';
import { calculateBreakEvenVacancy } from '@/lib/domain/scenario-stress';
import { summarizeYear } from '@/lib/domain/yearly-summary';
import { formatDate } from '@/lib/utils/format-date';
import {
  formatMoney,
  formatNumber,
  formatPercent,
  formatRatio,
  formatYield,
} from '@/lib/utils/format-number';
import { FIGURE_TERM_IDS } from '@/types/glossary';

import { buildBuilding, buildEquipment, buildEvent, buildScenario, buildTenancy } from '../builders';
import { createInMemoryRepository } from '../in-memory-repository';

const today = '2027-01-08';
const formatYen = (amount) => formatMoney(amount, 'JPY');
const calculateFigures = (overrides) => calculateScenario(buildScenario({ vacancyRatePct: 0, ...overrides }));
const calculateLoan = ([loanAmount, interestPct, termYears]) =>
  calculateFigures({ loanAmount, interestPct, termYears });
// An interest-free loan over one year has an annual debt service equal to its amount.
const buildOneYearLoan = ([annualRentFull, annualOpex, loanAmount]) =>
  buildScenario({ annualRentFull, annualOpex, loanAmount, termYears: 1, vacancyRatePct: 0 });
const buildItem = (overrides) => ({ ...buildEquipment(overrides), lastReplacedDate: null });
const evaluateItem = (overrides) => evaluateEquipmentHealth(buildItem(overrides), { today, dueSoonDays: 60 });
const summarize2026 = (building) =>
  summarizeYear(
    { buildings: [{ ...buildBuilding(), rentChanges: [], ...building }], spending: [] },
    2026,
    today,
  );

/** Each function receives the numbers in an example's text, in order, and returns the app's result. */
const CALCULATIONS = {
  'gross-yield': ([price, annualRentFull]) =>
    formatYield(calculateFigures({ price, annualRentFull }).grossYieldPct),
  'net-yield': ([annualRentFull, annualOpex, price, costs]) =>
    formatYield(calculateFigures({ annualRentFull, annualOpex, price, costs }).netYieldPct),
  'effective-income': ([annualRentFull, vacancyRatePct]) =>
    formatYen(calculateFigures({ annualRentFull, vacancyRatePct }).effectiveIncome),
  'cash-flow': (numbers) => formatYen(calculateScenario(buildOneYearLoan(numbers)).cashFlow),
  dscr: (numbers) => formatRatio(calculateScenario(buildOneYearLoan(numbers)).dscr),
  'break-even-vacancy': (numbers) => formatPercent(calculateBreakEvenVacancy(buildOneYearLoan(numbers))),
  'monthly-payment': (numbers) => formatYen(calculateLoan(numbers).monthlyPayment),
  'annual-debt-service': (numbers) => formatYen(calculateLoan(numbers).annualDebtService),
  'loan-balance': (numbers) => formatYen(calculateLoan(numbers).balanceYear5),
  'total-interest': (numbers) => formatYen(calculateLoan(numbers).totalInterest),
  principal: ([loanAmount, interestPct, termYears]) =>
    formatYen(projectScenario(buildScenario({ loanAmount, interestPct, termYears }))[0].principal),
  'rent-decline': ([annualRentFull, annualRentDeclinePct, yearNumber]) =>
    formatYen(
      projectScenario(buildScenario({ annualRentFull, annualRentDeclinePct, vacancyRatePct: 0 }))[
        yearNumber - 1
      ].income,
    ),
  'cumulative-cash-flow': ([cashFlow, yearNumber, repairCost]) =>
    formatYen(
      projectScenario(buildOneYearLoan([cashFlow, 0, 0]), [0, 0, repairCost])[yearNumber - 1]
        .cumulativeCashFlow,
    ),
  'annual-rent-full': ([rentRoll, standardRent]) =>
    formatYen(calculateAnnualRentFull(rentRoll, [{ currentTenancy: null, standardRent }])),
  'occupancy-rate': ([tenancyCount, unitCount]) =>
    formatPercent(
      calculateOccupancy(
        { unitCount, tenancies: Array(tenancyCount).fill(buildTenancy()), rentChanges: [] },
        today,
      ).occupancyRatePct,
    ),
  'rent-roll'([firstRent, secondRent, commonFee]) {
    const tenancies = [firstRent, secondRent].map((rent) => buildTenancy({ rent, commonFee }));
    return formatYen(calculateOccupancy({ unitCount: 2, tenancies, rentChanges: [] }, today).rentRoll);
  },
  'average-occupancy': ([unitCount]) =>
    formatPercent(
      summarize2026({ unitCount, tenancies: [buildTenancy(), buildTenancy({ endDate: '2026-06-30' })] })
        .averageOccupancyPct,
    ),
  'rent-under-contract'([rent]) {
    const tenancies = [buildTenancy({ startDate: '2026-04-15', rent })];
    return formatYen(
      summarize2026({ unitCount: 1, tenancies, ownershipStatus: 'sold', soldDate: '2026-10-10' })
        .rentUnderContract,
    );
  },
  'rent-change': ([oldRent, newRent]) => formatPercent(calculateRentChangePct({ oldRent, newRent })),
  'health-score'([itemCount, okCount]) {
    const items = Array.from({ length: itemCount }, (_item, index) => ({
      status: index < okCount ? 'ok' : 'overdue',
    }));
    return formatNumber(summarizeBuildingHealth(items).scorePct);
  },
  'next-due-date': ([, year, inspectionCycleMonths]) =>
    formatDate(evaluateItem({ lastInspectedDate: `${year}-11-08`, inspectionCycleMonths }).nextDueDate),
  'life-used': ([ageInYears, expectedLifeYears]) =>
    formatPercent(
      evaluateItem({ installedDate: `${2027 - ageInYears}-01-08`, expectedLifeYears }).lifeUsedPct,
    ),
  'repair-forecast': ([year, expectedLifeYears, replacementCost, yearCount]) =>
    formatYen(
      forecastRepairs([buildItem({ installedDate: `${year}-03-01`, expectedLifeYears, replacementCost })], {
        today,
        yearCount,
      }).totalCost,
    ),
  'repair-reserve': ([yearCount, replacementCost]) =>
    formatYen(
      forecastRepairs([buildItem({ installedDate: '2000-01-01', expectedLifeYears: 30, replacementCost })], {
        today,
        yearCount,
      }).monthlyReserve,
    ),
  async spending(costs) {
    const events = ['done', 'done', 'open'].map((status, index) =>
      buildEvent({ id: `event-${index}`, status, cost: costs[index] }),
    );
    const { repository } = await createInMemoryRepository({ buildings: [buildBuilding()], events });
    return formatYen((await repository.getEventTotals({})).totalSpent);
  },
};

test.each(FIGURE_TERM_IDS)('the example of %s states the result that the app calculates', async (termId) => {
  const { example } = findGlossaryTerm(termId);
  const numbers = example
    .replaceAll(',', '')
    .match(/\d+(\.\d+)?/g)
    .map(Number);

  expect(await CALCULATIONS[termId](numbers)).toBe(example.split(' = ').at(-1));
});

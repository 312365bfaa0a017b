import * as fc from 'fast-check';

import { calculateScenario } from '@/lib/domain/scenario';
import { projectScenario } from '@/lib/domain/scenario-projection';
import { calculateBreakEvenVacancy, raiseInterestRate, raiseVacancyRate } from '@/lib/domain/scenario-stress';

import { buildScenario } from '../builders';
import scenarioCases from './scenario-cases.json';

describe('calculateScenario', () => {
  test.each(scenarioCases)('returns the expected figures: $name', ({ input, expected }) => {
    expect(calculateScenario(input)).toEqual(expected);
  });

  test('rounds a DSCR tie away from zero when the debt service is a repeating decimal', () => {
    const scenario = buildScenario({
      annualRentFull: 6_700_000,
      vacancyRatePct: 0,
      annualOpex: 0,
      loanAmount: 20_000_000,
      termYears: 3,
    });

    expect(calculateScenario(scenario).dscr).toBe(1.01);
  });

  const LOAN_FIGURES = [
    'monthlyPayment',
    'annualDebtService',
    'cashFlow',
    'dscr',
    'balanceYear5',
    'balanceYear10',
    'totalInterest',
  ];

  test.each([
    ['price', ['grossYieldPct', 'netYieldPct']],
    ['costs', ['netYieldPct']],
    ['annualOpex', ['netYieldPct', 'cashFlow', 'dscr']],
    ['vacancyRatePct', ['effectiveIncome', 'netYieldPct', 'cashFlow', 'dscr']],
    ['annualRentFull', ['grossYieldPct', 'effectiveIncome', 'netYieldPct', 'cashFlow', 'dscr']],
    ['loanAmount', LOAN_FIGURES],
    ['interestPct', LOAN_FIGURES],
    ['termYears', LOAN_FIGURES],
  ])('returns null only for the figures that depend on a NaN %s', (inputName, expectedNames) => {
    const result = calculateScenario(buildScenario({ interestPct: 2, [inputName]: NaN }));

    expect(Object.keys(result).filter((name) => result[name] === null)).toEqual(expectedNames);
  });
});

describe('projectScenario', () => {
  test.each([
    [7, 10],
    [35, 35],
  ])('projects a term of %i years over %i years', (termYears, expectedLength) => {
    expect(projectScenario(buildScenario({ termYears }))).toHaveLength(expectedLength);
  });

  test('splits the debt service into interest and principal', () => {
    expect(projectScenario(buildScenario({ interestPct: 2 }))[0]).toMatchObject({
      interest: 784_991,
      principal: 1_643_249,
      balance: 38_356_751,
      cashFlow: 771_760,
    });
  });

  test('deducts no debt service after the term', () => {
    const years = projectScenario(buildScenario({ loanAmount: 4_000_000, termYears: 2 }));

    expect(
      years.slice(0, 3).map(({ cashFlow, cumulativeCashFlow }) => [cashFlow, cumulativeCashFlow]),
    ).toEqual([
      [1_200_000, 1_200_000],
      [1_200_000, 2_400_000],
      [3_200_000, 5_600_000],
    ]);
  });

  test('compounds the rent decline from year 2', () => {
    const years = projectScenario(buildScenario({ annualRentDeclinePct: 1 }));

    expect(years.slice(0, 3).map(({ income }) => income)).toEqual([3_800_000, 3_762_000, 3_724_380]);
  });

  test('deducts each repair cost in its own year', () => {
    const years = projectScenario(buildScenario(), [0, 2_000_000]);

    expect(years.slice(0, 3).map(({ cashFlow }) => cashFlow)).toEqual([1_200_000, -800_000, 1_200_000]);
  });
});

describe('stress cases', () => {
  test('raiseInterestRate has no binary floating-point error', () => {
    expect(raiseInterestRate(buildScenario({ interestPct: 0.235 }), 1).interestPct).toBe(1.235);
  });

  test('raiseVacancyRate caps the rate at 100', () => {
    expect(raiseVacancyRate(buildScenario({ vacancyRatePct: 95 }), 10).vacancyRatePct).toBe(100);
  });

  test.each([
    [600_000, 35],
    [2_000_000, 0],
    [2_000_001, null],
  ])('calculateBreakEvenVacancy with annualOpex %i returns %p', (annualOpex, expected) => {
    expect(calculateBreakEvenVacancy(buildScenario({ annualOpex }))).toBe(expected);
  });
});

describe('for every valid input', () => {
  const money = fc.oneof(fc.nat(100), fc.integer({ min: 0, max: 100_000_000_000 }));
  const percentage = fc.oneof(
    fc.constantFrom(0, 100),
    fc.nat(100_000).map((thousandths) => thousandths / 1000),
  );
  const validScenario = fc.record({
    annualRentFull: money,
    vacancyRatePct: percentage,
    annualOpex: money,
    price: money,
    costs: money,
    loanAmount: money,
    interestPct: percentage,
    termYears: fc.integer({ min: 1, max: 50 }),
    annualRentDeclinePct: percentage,
  });
  const assertProperty = (predicate) =>
    fc.assert(fc.property(validScenario, predicate), { seed: 4, numRuns: 200 });

  test('the balance never increases', () => {
    assertProperty((scenario) => {
      const balances = [scenario.loanAmount, ...projectScenario(scenario).map(({ balance }) => balance)];
      expect(balances).toEqual([...balances].sort((first, second) => second - first));
    });
  });

  test('the balance is 0 at the end of the term', () => {
    assertProperty((scenario) => {
      expect(projectScenario(scenario)[scenario.termYears - 1].balance).toBe(0);
    });
  });

  test('no figure is NaN, infinite or -0', () => {
    assertProperty((scenario) => {
      const figures = [
        calculateBreakEvenVacancy(scenario),
        ...[calculateScenario(scenario), ...projectScenario(scenario)].flatMap(Object.values),
      ];
      expect(
        figures.filter((figure) => figure !== null && (!Number.isFinite(figure) || Object.is(figure, -0))),
      ).toEqual([]);
    });
  });
});

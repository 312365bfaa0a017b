import type { ReactElement } from 'react';

import { Screen } from '@/components/screen/Screen';
import { DividedCard } from '@/components/ui/AppCard';
import { LeadFigure } from '@/components/ui/LeadFigure';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { Section } from '@/components/ui/Section';
import { TableHeader, TableRow } from '@/components/ui/TableRow';
import { useIsLayoutStacked } from '@/components/ui/TextScaleProvider';
import { calculateScenario, type ScenarioFigures } from '@/lib/domain/scenario';
import { calculateBreakEvenVacancy, raiseInterestRate, raiseVacancyRate } from '@/lib/domain/scenario-stress';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { formatCount, formatPercent, formatRatio } from '@/lib/utils/format-number';

import { getAmountTone } from './amount-tone';
import type { ScenarioViewProps } from './ScenarioStack';

export function StressTestScreen({ draft: { input } }: ScenarioViewProps): ReactElement {
  const isStacked = useIsLayoutStacked();
  const breakEvenPct = calculateBreakEvenVacancy(input);
  const highVacancyFigures = raiseVacancyRate(input, 10);
  return (
    <Screen title="What if" subtitle={input.name}>
      <DividedCard>
        <LeadFigure
          label="Break-even vacancy"
          termId="break-even-vacancy"
          value={formatPercent(breakEvenPct)}
          caption={
            breakEvenPct === null
              ? 'Nothing is left over even with every unit let.'
              : `Cash flow is zero at this vacancy rate. You assume ${formatPercent(input.vacancyRatePct)}.`
          }
        >
          <ProgressTrack valuePct={breakEvenPct ?? 0} />
        </LeadFigure>
      </DividedCard>
      <Section title="If things get worse" detail="per year">
        <DividedCard>
          {!isStacked && <TableHeader columns={['Case', 'DSCR', 'Cash flow']} />}
          <StressCaseRow label="As entered" figures={input} />
          {[1, 2].map((points) => {
            const figures = raiseInterestRate(input, points);
            return (
              <StressCaseRow
                key={points}
                label={`Interest ${formatPercent(figures.interestPct)}`}
                note={`${formatCount(points, 'point')} higher`}
                figures={figures}
              />
            );
          })}
          <StressCaseRow
            label={`Vacancy ${formatPercent(highVacancyFigures.vacancyRatePct)}`}
            note="10 points higher"
            figures={highVacancyFigures}
          />
        </DividedCard>
      </Section>
    </Screen>
  );
}

type StressCaseRowProps = {
  label: string;
  figures: ScenarioFigures;
  note?: string;
};

function StressCaseRow({ label, figures, note }: StressCaseRowProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { cashFlow, dscr } = calculateScenario(figures);
  const tone = getAmountTone(cashFlow);
  return (
    <TableRow
      label={label}
      note={note}
      cells={[
        { column: 'DSCR', value: formatRatio(dscr), tone },
        { column: 'Cash flow', value: formatMoney(cashFlow), tone },
      ]}
    />
  );
}

import { type ReactElement, useEffect, useMemo, useState } from 'react';

import { FormSection } from '@/components/form/FormSection';
import { NumberField } from '@/components/form/NumberField';
import { useEntityForm, useFieldValue } from '@/components/form/use-entity-form';
import { QueryBoundary } from '@/components/screen/QueryBoundary';
import {
  buildContentEntry,
  buildSectionEntries,
  type ListEntry,
  SectionListScreen,
} from '@/components/screen/SectionListScreen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { forecastRepairs } from '@/lib/domain/repair-forecast';
import {
  getProjectionYearCount,
  type ProjectedYear,
  projectScenario,
} from '@/lib/domain/scenario-projection';
import { useBuildingEquipment } from '@/lib/hooks/use-equipment';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { useToday } from '@/lib/hooks/use-today';
import { getYear } from '@/lib/utils/dates';
import { scenarioInputSchema } from '@/lib/validations/scenario';
import type { EquipmentDetail } from '@/types/equipment';

import { ProjectedYearRow } from './ProjectedYearRow';
import { ProjectionCharts, ShortfallCard } from './ProjectionSummary';
import type { ScenarioViewProps } from './ScenarioStack';

const declineSchema = scenarioInputSchema.pick({ annualRentDeclinePct: true });

export function ProjectionScreen({ draft }: ScenarioViewProps): ReactElement {
  return (
    <QueryBoundary
      query={useBuildingEquipment(draft.buildingId)}
      title="Year by year"
      subject="this building"
    >
      {({ items }) => <Projection draft={draft} equipment={items} />}
    </QueryBoundary>
  );
}

function Projection({
  draft: { input, setRentDecline },
  equipment,
}: ScenarioViewProps & { equipment: EquipmentDetail[] }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const today = useToday();
  const [isForecastSubtracted, setIsForecastSubtracted] = useState(false);
  const form = useEntityForm({
    schema: declineSchema,
    defaultValues: input,
    fieldOrder: ['annualRentDeclinePct'],
    shouldValidateOnBlur: true,
  });
  // Undefined while the typed text is invalid.
  const declinePct = declineSchema.shape.annualRentDeclinePct.safeParse(
    useFieldValue(form, 'annualRentDeclinePct'),
  ).data;

  useEffect(() => {
    if (declinePct !== undefined) setRentDecline(declinePct);
  }, [declinePct, setRentDecline]);

  const forecast = forecastRepairs(equipment, { today, yearCount: getProjectionYearCount(input) });
  const years = useMemo(() => {
    if (declinePct === undefined) return [];
    const repairCosts = isForecastSubtracted ? forecast.years.map(({ totalCost }) => totalCost) : [];
    return projectScenario({ ...input, annualRentDeclinePct: declinePct }, repairCosts);
  }, [input, declinePct, isForecastSubtracted, forecast]);

  return (
    <SectionListScreen
      title="Year by year"
      subtitle={input.name}
      header={
        <FormSection>
          <NumberField
            form={form}
            name="annualRentDeclinePct"
            label="Yearly rent decline"
            termId="rent-decline"
            suffix="%"
            maxFractionDigits={3}
          />
          <SwitchRow
            label="Subtract the repair forecast"
            hint={
              forecast.totalCost > 0
                ? `${formatMoney(forecast.totalCost)} over ${forecast.years.length} years`
                : 'Nothing is forecast for this building yet.'
            }
            value={isForecastSubtracted}
            onChange={setIsForecastSubtracted}
          />
        </FormSection>
      }
      entries={buildProjectionEntries(years, getYear(today))}
    />
  );
}

function buildProjectionEntries(years: readonly ProjectedYear[], firstCalendarYear: number): ListEntry[] {
  if (years.length === 0) return [];
  return [
    buildContentEntry('shortfall', <ShortfallCard years={years} firstCalendarYear={firstCalendarYear} />),
    buildContentEntry('charts', <ProjectionCharts years={years} firstCalendarYear={firstCalendarYear} />),
    ...buildSectionEntries({
      key: 'years',
      heading: <Section title="Each year" termId="principal" />,
      items: years,
      renderItem: (year) => (
        <ProjectedYearRow year={year} calendarYear={firstCalendarYear + year.yearNumber - 1} />
      ),
    }),
  ];
}

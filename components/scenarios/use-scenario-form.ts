import { useWatch } from 'react-hook-form';

import { type EntityForm, useEntityForm } from '@/components/form/use-entity-form';
import type { ScenarioFigures } from '@/lib/domain/scenario';
import { scenarioInputSchema } from '@/lib/validations/scenario';
import type { ScenarioInput } from '@/types/scenario';

export type ScenarioFormProps = { form: EntityForm<ScenarioInput> };

const FIELD_ORDER = [
  'name',
  'annualRentFull',
  'vacancyRatePct',
  'annualOpex',
  'price',
  'costs',
  'loanAmount',
  'interestPct',
  'termYears',
] as const;

export function useScenarioForm(defaultValues: ScenarioInput): EntityForm<ScenarioInput> {
  return useEntityForm<ScenarioInput>({
    schema: scenarioInputSchema,
    defaultValues,
    fieldOrder: FIELD_ORDER,
    shouldValidateOnBlur: true,
  });
}

/** Returns the current inputs with NaN for each invalid one, which `calculateScenario` propagates. */
export function useLiveFigures(form: EntityForm<ScenarioInput>): ScenarioFigures {
  const values = useWatch({ control: form.methods.control });
  const parseFigure = (name: keyof ScenarioFigures): number =>
    scenarioInputSchema.shape[name].safeParse(values[name]).data ?? NaN;
  return {
    annualRentFull: parseFigure('annualRentFull'),
    vacancyRatePct: parseFigure('vacancyRatePct'),
    annualOpex: parseFigure('annualOpex'),
    price: parseFigure('price'),
    costs: parseFigure('costs'),
    loanAmount: parseFigure('loanAmount'),
    interestPct: parseFigure('interestPct'),
    termYears: parseFigure('termYears'),
  };
}

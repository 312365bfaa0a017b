import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ignoreDoubleTap } from '@/components/form/double-tap-guard';
import { FormBoundary } from '@/components/form/FormBoundary';
import { FormScreen } from '@/components/form/FormScreen';
import { useFormSubmission } from '@/components/form/use-form-submission';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { MAX_NAME_LENGTH } from '@/lib/constants/limits';
import {
  type ScenarioPrefill,
  useCreateScenario,
  useDeleteScenario,
  useScenario,
  useScenarioPrefill,
  useUpdateScenario,
} from '@/lib/hooks/use-scenarios';
import { appendWithinLength, joinDetails } from '@/lib/utils/format-text';
import type { ScenarioInput, ScenarioListItem } from '@/types/scenario';

import { findUnusedScenarioName } from './scenario-text';
import { ScenarioFields } from './ScenarioFields';
import { FooterCashFlow, ScenarioResults } from './ScenarioResults';
import { ScenarioViewLinks } from './ScenarioViewLinks';
import { useScenarioForm } from './use-scenario-form';

const DEFAULT_ASSUMPTIONS = {
  vacancyRatePct: 5,
  annualOpex: 0,
  loanAmount: 0,
  interestPct: 2,
  termYears: 20,
  annualRentDeclinePct: 0,
};

export function NewScenarioScreen({ buildingId }: { buildingId: string }): ReactElement {
  return (
    <FormBoundary query={useScenarioPrefill(buildingId)} title="New scenario" subject="this building">
      {(prefill) => <NewScenarioEditor prefill={prefill} />}
    </FormBoundary>
  );
}

export function EditScenarioScreen({ scenarioId }: { scenarioId: string }): ReactElement {
  return (
    <FormBoundary query={useScenario(scenarioId)} title="Scenario" subject="this scenario">
      {(scenario) => <StoredScenarioEditor scenario={scenario} />}
    </FormBoundary>
  );
}

function NewScenarioEditor({ prefill }: { prefill: ScenarioPrefill }): ReactElement {
  const { building, annualRentFull, scenarioNames, lastYearSpending } = prefill;
  const form = useScenarioForm({
    ...DEFAULT_ASSUMPTIONS,
    name: findUnusedScenarioName(scenarioNames),
    annualRentFull,
    price: building.purchasePrice ?? 0,
    costs: building.acquisitionCosts ?? 0,
  });
  const createScenario = useCreateScenario(building.id, 'Scenario saved');

  async function handleSave(input: ScenarioInput): Promise<void> {
    await createScenario(input);
    form.closeForm();
  }

  return (
    <FormScreen
      form={form}
      title="New scenario"
      subtitle={formatSubtitle(building.name)}
      onSave={handleSave}
      footerContent={<FooterCashFlow form={form} />}
    >
      <ScenarioResults form={form} />
      <ScenarioViewLinks form={form} buildingId={building.id} />
      <ScenarioFields form={form} lastYearSpending={lastYearSpending} />
    </FormScreen>
  );
}

function StoredScenarioEditor({ scenario }: { scenario: ScenarioListItem }): ReactElement {
  const form = useScenarioForm(scenario);
  const { submitForm } = useFormSubmission(form);
  const updateScenario = useUpdateScenario(scenario.id);
  const createScenario = useCreateScenario(scenario.buildingId, 'Saved as a copy');
  const deleteScenario = useDeleteScenario();

  async function handleSave(input: ScenarioInput): Promise<void> {
    await updateScenario(input);
    form.closeForm();
  }

  /** The copy receives any unsaved edits; the original stays as stored. */
  async function handleDuplicate(input: ScenarioInput): Promise<void> {
    const copy = await createScenario({
      ...input,
      name: appendWithinLength(input.name, ' (copy)', MAX_NAME_LENGTH),
    });
    form.closeForm(() => router.replace(`/scenario/${copy.id}`));
  }

  async function handleDelete(): Promise<void> {
    await deleteScenario(scenario.id);
    form.closeForm();
  }

  return (
    <FormScreen
      form={form}
      title={scenario.name}
      subtitle={formatSubtitle(scenario.buildingName)}
      actions={
        <>
          <HeaderButton
            icon="content-copy"
            accessibilityLabel="Duplicate scenario"
            onPress={() => ignoreDoubleTap(form, () => submitForm(handleDuplicate))}
          />
          <DeleteButton
            accessibilityLabel="Delete scenario"
            title="Delete this scenario?"
            describeEffect={() => `Only “${scenario.name}” is deleted.`}
            onConfirm={handleDelete}
          />
        </>
      }
      onSave={handleSave}
      footerContent={<FooterCashFlow form={form} />}
    >
      <ScenarioResults form={form} />
      <ScenarioViewLinks form={form} buildingId={scenario.buildingId} scenarioId={scenario.id} />
      <ScenarioFields form={form} />
    </FormScreen>
  );
}

function formatSubtitle(buildingName: string): string {
  return joinDetails(buildingName, 'estimate before tax');
}

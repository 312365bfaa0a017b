import { type ReactElement, useState } from 'react';

import { navigateBack } from '@/components/screen/navigate-back';
import { QueryBoundary } from '@/components/screen/QueryBoundary';
import { Screen } from '@/components/screen/Screen';
import { AppButton } from '@/components/ui/AppButton';
import { DividedCard } from '@/components/ui/AppCard';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { MetricGrid } from '@/components/ui/MetricGrid';
import { OptionPicker } from '@/components/ui/OptionPicker';
import { ValueRow } from '@/components/ui/ValueRow';
import { calculateScenario } from '@/lib/domain/scenario';
import { useScenarios } from '@/lib/hooks/use-scenarios';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import type { ScenarioInput, ScenarioListItem } from '@/types/scenario';

import { type ComparedScenario, ComparisonTable } from './ComparisonTable';
import { describeDifference, describeLoan } from './scenario-text';
import type { ScenarioViewProps } from './ScenarioStack';

export function ComparisonScreen({ draft }: ScenarioViewProps): ReactElement {
  return (
    <QueryBoundary query={useScenarios(undefined)} title="Compare" subject="your scenarios">
      {(scenarios) => (
        <Screen title="Compare" subtitle={draft.input.name}>
          <Comparison draft={draft} candidates={scenarios.filter(({ id }) => id !== draft.scenarioId)} />
        </Screen>
      )}
    </QueryBoundary>
  );
}

function Comparison({
  draft,
  candidates,
}: ScenarioViewProps & { candidates: ScenarioListItem[] }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [selectedId, setSelectedId] = useState(
    candidates.find(({ buildingId }) => buildingId === draft.buildingId)?.id,
  );
  const other = candidates.find(({ id }) => id === selectedId) ?? candidates[0];

  if (!other) {
    return (
      <EmptyMessage
        icon="scale-balance"
        title="Nothing to compare with yet"
        message="Save this scenario, duplicate it, and change the figures in the copy."
      >
        <AppButton label="Back to the scenario" variant="tonal" onPress={navigateBack} />
      </EmptyMessage>
    );
  }

  const evaluateScenario = (scenario: ScenarioInput): ComparedScenario => ({
    name: scenario.name,
    loanText: describeLoan(scenario, formatMoney),
    result: calculateScenario(scenario),
  });
  const first = evaluateScenario(draft.input);
  const second = evaluateScenario(other);

  function selectScenario(scenarioId: string): void {
    setSelectedId(scenarioId);
    setIsPickerOpen(false);
  }

  return (
    <>
      <DividedCard>
        <ValueRow
          icon="scale-balance"
          tone="accent"
          title={`Against ${other.name}`}
          subtitle={other.buildingName}
          endIcon="chevron-down"
          onPress={() => setIsPickerOpen(true)}
        />
        <MetricGrid
          metrics={[
            {
              label: 'This one pays',
              value: describeDifference(
                first.result.annualDebtService,
                second.result.annualDebtService,
                formatMoney,
              ),
              caption: 'on the loan each year',
            },
            {
              label: 'Over the whole term',
              value: describeDifference(first.result.totalInterest, second.result.totalInterest, formatMoney),
              caption: 'in interest',
            },
          ]}
        />
      </DividedCard>
      <ComparisonTable first={first} second={second} />
      {isPickerOpen && (
        <OptionPicker
          title="Compare with"
          options={candidates.map(({ id, name, buildingName }) => ({
            value: id,
            label: name,
            description: buildingName,
          }))}
          selectedValue={other.id}
          onSelect={selectScenario}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

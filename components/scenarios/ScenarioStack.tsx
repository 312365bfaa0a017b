import { type Dispatch, type ReactElement, useState } from 'react';

import { HeaderlessStack } from '@/components/navigation/HeaderlessStack';
import { UnknownRouteScreen } from '@/components/navigation/UnknownRouteScreen';
import { createRequiredContext } from '@/lib/utils/required-context';
import type { ScenarioInput } from '@/types/scenario';

/** The editor's validated, possibly unsaved values, which its three views display. */
type ScenarioDraft = {
  input: ScenarioInput;
  buildingId: string;
  scenarioId: string | undefined;
  /** Writes the value back to the editor's form, so that it is saved with the scenario. */
  setRentDecline: (annualRentDeclinePct: number) => void;
};

export type ScenarioViewProps = { draft: ScenarioDraft };

const [DraftStateContext, useScenarioDraftState] =
  createRequiredContext<[ScenarioDraft | null, Dispatch<ScenarioDraft>]>('DraftStateContext');
export { useScenarioDraftState };

/** The stack of the scenario editor and its views. */
export function ScenarioStack(): ReactElement {
  return (
    <DraftStateContext value={useState<ScenarioDraft | null>(null)}>
      <HeaderlessStack />
    </DraftStateContext>
  );
}

/** Renders a view of the draft. There is no draft if a deep link bypassed the editor. */
export function ScenarioView({
  screen: ViewScreen,
}: {
  screen: (props: ScenarioViewProps) => ReactElement;
}): ReactElement {
  const [draft] = useScenarioDraftState();
  return draft ? <ViewScreen draft={draft} /> : <UnknownRouteScreen />;
}

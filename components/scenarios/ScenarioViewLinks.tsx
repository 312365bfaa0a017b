import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { setFieldValue } from '@/components/form/use-entity-form';
import { useFormSubmission } from '@/components/form/use-form-submission';
import { ActionTiles } from '@/components/ui/ActionTiles';

import { useScenarioDraftState } from './ScenarioStack';
import type { ScenarioFormProps } from './use-scenario-form';

type ScenarioViewLinksProps = ScenarioFormProps & { buildingId: string; scenarioId?: string };

export function ScenarioViewLinks({ form, buildingId, scenarioId }: ScenarioViewLinksProps): ReactElement {
  const [, setDraft] = useScenarioDraftState();
  const { submitForm } = useFormSubmission(form);

  function openView(path: string): Promise<void> {
    return submitForm(async (input) => {
      setDraft({
        input,
        buildingId,
        scenarioId,
        setRentDecline: (declinePct) => setFieldValue(form, 'annualRentDeclinePct', declinePct),
      });
      router.navigate(path);
    });
  }

  return (
    <ActionTiles
      actions={[
        { label: 'Year by year', icon: 'chart-bar', onPress: () => openView('/scenario/years') },
        { label: 'What if', icon: 'tune-variant', onPress: () => openView('/scenario/what-if') },
        { label: 'Compare', icon: 'scale-balance', onPress: () => openView('/scenario/compare') },
      ]}
    />
  );
}

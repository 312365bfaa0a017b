import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionFallback } from '@/components/screen/SectionFallback';
import { DashedAddCard } from '@/components/ui/DashedAddCard';
import { Section } from '@/components/ui/Section';
import { useScenarios } from '@/lib/hooks/use-scenarios';
import { layoutStyles } from '@/lib/theme/layout-styles';

import { ScenarioCard } from './ScenarioCard';

const MAX_CARD_COUNT = 3;

export function ScenariosSection({ buildingId }: { buildingId: string }): ReactElement {
  const query = useScenarios(buildingId);
  const addScenario = (): void => router.navigate(`/scenario/new?buildingId=${buildingId}`);
  return (
    <Section
      title="Analysis"
      seeAllAction={{
        accessibilityLabel: 'See all scenarios',
        onPress: () => router.navigate(`/buildings/${buildingId}/scenarios`),
      }}
      addAction={{ accessibilityLabel: 'Add scenario', onPress: addScenario }}
    >
      {query.isSuccess ? (
        <View style={layoutStyles.stack}>
          {query.data.slice(-MAX_CARD_COUNT).map((scenario) => (
            <ScenarioCard key={scenario.id} scenario={scenario} />
          ))}
          {query.data.length === 0 && (
            <DashedAddCard
              icon="calculator-variant"
              title="No scenarios yet"
              message="Work out yield, cash flow and loan payments."
              onPress={addScenario}
            />
          )}
        </View>
      ) : (
        <SectionFallback query={query} subject="the scenarios" />
      )}
    </Section>
  );
}

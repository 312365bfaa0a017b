import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { buildEquipmentHeader } from '@/components/equipment/equipment-header';
import { EquipmentBoundary } from '@/components/equipment/EquipmentBoundary';
import { buildSectionEntries, SectionListScreen } from '@/components/screen/SectionListScreen';
import { Section } from '@/components/ui/Section';
import { forecastRepairs } from '@/lib/domain/repair-forecast';
import { useToday } from '@/lib/hooks/use-today';
import type { BuildingEquipment } from '@/types/health';

import { ForecastCard } from './ForecastCard';
import { HealthItemCard, HealthItemRow } from './HealthItem';
import { HealthScoreCard } from './HealthScoreCard';

export function HealthCheckScreen({ buildingId }: { buildingId: string }): ReactElement {
  return (
    <EquipmentBoundary buildingId={buildingId} title="Health check">
      {(equipment) => <HealthCheck equipment={equipment} />}
    </EquipmentBoundary>
  );
}

function HealthCheck({
  equipment: { building, items, health },
}: {
  equipment: BuildingEquipment;
}): ReactElement {
  const today = useToday();
  const attentionItems = items.filter(({ status }) => status !== 'ok');
  const okItems = items.filter(({ status }) => status === 'ok');
  const openForecast = (): void => router.navigate(`/buildings/${building.id}/forecast`);
  return (
    <SectionListScreen
      title="Health check"
      {...buildEquipmentHeader(building, items.length)}
      header={<HealthScoreCard health={health} />}
      entries={[
        ...buildSectionEntries({
          key: 'attention',
          heading: <Section title="Needs attention" detail={String(attentionItems.length)} />,
          items: attentionItems,
          renderItem: (item) => <HealthItemCard item={item} />,
          hasSeparateCards: true,
        }),
        ...buildSectionEntries({
          key: 'forecast',
          heading: (
            <Section
              title="Repair forecast"
              seeAllAction={{ accessibilityLabel: 'See all of the repair forecast', onPress: openForecast }}
            />
          ),
          items: [forecastRepairs(items, { today, yearCount: 10 })],
          renderItem: (forecast) => <ForecastCard forecast={forecast} />,
          hasSeparateCards: true,
        }),
        ...buildSectionEntries({
          key: 'ok',
          heading: <Section title="In good order" detail={String(okItems.length)} />,
          items: okItems,
          renderItem: (item) => <HealthItemRow item={item} />,
        }),
      ]}
    />
  );
}

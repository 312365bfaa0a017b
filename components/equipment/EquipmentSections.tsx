import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { openNewEventForm } from '@/components/events/event-routes';
import { BuildingHealthRow } from '@/components/health/BuildingHealthRow';
import { SectionFallback } from '@/components/screen/SectionFallback';
import { DividedCard } from '@/components/ui/AppCard';
import { DashedAddCard } from '@/components/ui/DashedAddCard';
import { Section } from '@/components/ui/Section';
import { useBuildingEquipment } from '@/lib/hooks/use-equipment';

import { openNewEquipmentForm } from './equipment-routes';
import { EquipmentRow } from './EquipmentRow';

const MAX_ROW_COUNT = 4;

/** The Equipment and Health check sections of a building's detail screen. */
export function EquipmentSections({ buildingId }: { buildingId: string }): ReactElement {
  const query = useBuildingEquipment(buildingId);
  if (query.isError || !query.data) return <SectionFallback query={query} subject="the equipment" />;

  const { items, health } = query.data;
  const addEquipment = (): void => openNewEquipmentForm(buildingId);
  const openHealthCheck = (): void => router.navigate(`/buildings/${buildingId}/health`);
  return (
    <>
      <Section
        title="Equipment"
        detail={String(items.length)}
        seeAllAction={{
          accessibilityLabel: 'See all equipment',
          onPress: () => router.navigate(`/buildings/${buildingId}/equipment`),
        }}
        addAction={{ accessibilityLabel: 'Add equipment', onPress: addEquipment }}
      >
        {items.length === 0 ? (
          <DashedAddCard
            icon="water-pump"
            title="No equipment yet"
            message="Add the roof, pumps, heaters and alarms."
            onPress={addEquipment}
          />
        ) : (
          <DividedCard>
            {items.slice(0, MAX_ROW_COUNT).map((item) => (
              <EquipmentRow key={item.id} item={item} />
            ))}
          </DividedCard>
        )}
      </Section>
      <Section
        title="Health check"
        seeAllAction={{ accessibilityLabel: 'See all of the health check', onPress: openHealthCheck }}
        addAction={{
          accessibilityLabel: 'Add inspection',
          onPress: () => openNewEventForm({ buildingId, type: 'inspection' }),
        }}
      >
        <DividedCard>
          <BuildingHealthRow health={health} itemCount={items.length} onPress={openHealthCheck} />
        </DividedCard>
      </Section>
    </>
  );
}

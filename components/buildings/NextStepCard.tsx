import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getNewMoveInPath } from '@/components/tenancies/tenancy-routes';
import { AttentionCard } from '@/components/ui/AttentionCard';
import { ValueRow } from '@/components/ui/ValueRow';
import { getUnitBatchPath } from '@/components/units/unit-routes';
import type { BuildingOverview } from '@/types/occupancy';
import type { IconName } from '@/types/presentation';

type SetupStep = { icon: IconName; title: string; subtitle: string; path: string };

/** Guides the setup of an owned building: units, then tenants, then equipment. */
export function NextStepCard({ overview }: { overview: BuildingOverview }): ReactElement | null {
  const step = findNextStep(overview);
  if (step === null) return null;
  return (
    <AttentionCard tone="primary">
      <ValueRow
        icon={step.icon}
        title={step.title}
        subtitle={step.subtitle}
        endIcon="chevron-right"
        onPress={() => router.navigate(step.path)}
      />
    </AttentionCard>
  );
}

function findNextStep({ building, units, hasTenancies, hasEquipment }: BuildingOverview): SetupStep | null {
  const [firstUnit] = units;
  if (building.ownershipStatus !== 'owned') return null;
  if (!firstUnit) {
    return {
      icon: 'door',
      title: 'Next: add the units',
      subtitle: 'Step 1 of 3 · whole floors at once',
      path: getUnitBatchPath(building.id),
    };
  }
  if (!hasTenancies) {
    return {
      icon: 'account-plus',
      title: 'Next: add the tenants',
      subtitle: 'Step 2 of 3 · one unit after another',
      path: getNewMoveInPath(firstUnit.id),
    };
  }
  if (!hasEquipment) {
    return {
      icon: 'water-pump',
      title: 'Next: add the equipment',
      subtitle: 'Step 3 of 3 · for the health check',
      path: `/forms/equipment/new?buildingId=${building.id}`,
    };
  }
  return null;
}

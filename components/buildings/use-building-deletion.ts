import type { Deletion } from '@/components/ui/use-confirmed-deletion';
import { useCountBuildingDependents, useDeleteBuilding } from '@/lib/hooks/use-buildings';
import { formatCount } from '@/lib/utils/format-number';
import { joinWithAnd } from '@/lib/utils/format-text';
import type { Building } from '@/types/building';

export function useBuildingDeletion(building: Building, onDeleted: () => void): Deletion {
  const countDependents = useCountBuildingDependents();
  const deleteBuilding = useDeleteBuilding();
  return {
    title: `Delete ${building.name}?`,
    async describeEffect() {
      const counts = await countDependents(building.id);
      const dependents = joinWithAnd([
        formatCount(counts.unitCount, 'unit'),
        formatCount(counts.tenancyCount, 'tenancy', 'tenancies'),
        formatCount(counts.equipmentCount, 'equipment item'),
        formatCount(counts.eventCount, 'record'),
        formatCount(counts.scenarioCount, 'scenario'),
      ]);
      return `This also deletes its ${dependents}.`;
    },
    async onConfirm() {
      await deleteBuilding(building.id);
      onDeleted();
    },
  };
}

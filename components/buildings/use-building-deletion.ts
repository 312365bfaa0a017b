import type { Deletion } from '@/components/ui/use-confirmed-deletion';
import { useCountBuildingDependents, useDeleteBuilding } from '@/lib/hooks/use-buildings';
import { describeDependents } from '@/lib/utils/format-row-counts';
import type { Building } from '@/types/building';

export function useBuildingDeletion(building: Building, onDeleted: () => void): Deletion {
  const countDependents = useCountBuildingDependents();
  const deleteBuilding = useDeleteBuilding();
  return {
    title: `Delete ${building.name}?`,
    describeEffect: async () => describeDependents(await countDependents(building.id)),
    async onConfirm() {
      await deleteBuilding(building.id);
      onDeleted();
    },
  };
}

import type { ScreenHeaderProps } from '@/components/screen/ScreenFrame';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { formatCount } from '@/lib/utils/format-number';
import { joinDetails } from '@/lib/utils/format-text';
import type { Building } from '@/types/building';

import { openNewEquipmentForm } from './equipment-routes';

/** Returns the subtitle and the add button of a screen that lists a building's equipment. */
export function buildEquipmentHeader(
  building: Building,
  itemCount: number,
): Pick<ScreenHeaderProps, 'subtitle' | 'actions'> {
  return {
    subtitle: joinDetails(building.name, formatCount(itemCount, 'item')),
    actions: (
      <HeaderButton
        icon="plus"
        accessibilityLabel="Add equipment"
        isPrimary
        onPress={() => openNewEquipmentForm(building.id)}
      />
    ),
  };
}

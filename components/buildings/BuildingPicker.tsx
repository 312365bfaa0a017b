import type { ReactElement } from 'react';

import { OptionPicker } from '@/components/ui/OptionPicker';
import { buildBuildingOptions } from '@/lib/utils/select-options';
import type { Building } from '@/types/building';

type BuildingPickerProps = {
  buildings: readonly Building[];
  onSelect: (buildingId: string) => void;
  onClose: () => void;
};

export function BuildingPicker({ buildings, ...pickerProps }: BuildingPickerProps): ReactElement {
  return <OptionPicker title="Which building?" options={buildBuildingOptions(buildings)} {...pickerProps} />;
}

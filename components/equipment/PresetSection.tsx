import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { FormSection } from '@/components/form/FormSection';
import { type EntityForm, setFieldValue, useFieldValue } from '@/components/form/use-entity-form';
import { AppText } from '@/components/ui/AppText';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { EQUIPMENT_PRESETS, type EquipmentPreset } from '@/lib/constants/equipment-presets';
import { layoutStyles } from '@/lib/theme/layout-styles';
import type { EquipmentInput } from '@/types/equipment';

const COLLAPSED_PRESET_COUNT = 7;
const PRESET_FIELD_NAMES = ['name', 'category', 'inspectionCycleMonths', 'expectedLifeYears'] as const;

export function PresetSection({ form }: { form: EntityForm<EquipmentInput> }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const name = useFieldValue(form, 'name');
  const presets = isExpanded ? EQUIPMENT_PRESETS : EQUIPMENT_PRESETS.slice(0, COLLAPSED_PRESET_COUNT);

  function applyPreset(preset: EquipmentPreset): void {
    for (const fieldName of PRESET_FIELD_NAMES) setFieldValue(form, fieldName, preset[fieldName]);
    setIsExpanded(false);
  }

  return (
    <FormSection title="Start from a preset" icon="auto-fix">
      <View style={layoutStyles.wrapRow}>
        {presets.map((preset) => (
          <ChoiceChip
            key={preset.name}
            label={preset.name}
            isSelected={preset.name === name}
            onPress={() => applyPreset(preset)}
          />
        ))}
        {!isExpanded && (
          <ChoiceChip
            label="More"
            accessibilityLabel="More presets"
            endIcon="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
      <AppText variant="secondary" tone="neutral">
        Presets fill in typical values. Check them against the maker’s guidance and local rules.
      </AppText>
    </FormSection>
  );
}

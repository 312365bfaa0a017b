import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowContent } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { THEME_MODE_METADATA } from '@/lib/constants/theme-metadata';
import { usePreferences, useUpdatePreferences } from '@/lib/hooks/use-settings';
import { SPACING } from '@/lib/theme/tokens';
import { buildEnumOptions } from '@/lib/utils/select-options';
import { reportWriteError } from '@/lib/utils/toasts';
import { THEME_MODES } from '@/types/settings';

import { TitledCard } from './TitledCard';

const THEME_OPTIONS = buildEnumOptions(THEME_MODES, THEME_MODE_METADATA);

export function AppearanceCard(): ReactElement {
  const settings = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return (
    <TitledCard title="Appearance">
      <View>
        <RowContent
          title="Theme"
          subtitle="Follow your phone, or choose one"
          icon="palette-outline"
          tone="accent"
        />
        <View style={styles.control}>
          <SegmentedControl
            accessibilityLabel="Theme"
            options={THEME_OPTIONS}
            value={settings.theme}
            onChange={(theme) => updatePreferences({ theme }).catch(reportWriteError)}
          />
        </View>
      </View>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: SPACING.card, paddingBottom: SPACING.card },
});

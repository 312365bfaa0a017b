import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/screen/Screen';
import { ValueRow } from '@/components/ui/ValueRow';

import { AppearanceCard } from './AppearanceCard';
import { BackupCard } from './BackupCard';
import { DataFlowRow } from './DataFlowRow';
import { PreferencesCard } from './PreferencesCard';
import { VERSION_TEXT } from './settings-text';
import { TitledCard } from './TitledCard';
import { useEraseFlow } from './use-erase-flow';

export function AppSettingsScreen(): ReactElement {
  const eraseFlow = useEraseFlow();
  return (
    <Screen title="Settings" subtitle="Your notebook is kept only on this phone">
      <PreferencesCard />
      <AppearanceCard />
      <BackupCard />
      <TitledCard title="App">
        <ValueRow
          title="About Munafuda"
          subtitle={`${VERSION_TEXT}, privacy, changing phones`}
          icon="information-outline"
          tone="neutral"
          endIcon="chevron-right"
          onPress={() => router.navigate('/settings/about')}
        />
      </TitledCard>
      <TitledCard title="Start over">
        <DataFlowRow
          flow={eraseFlow}
          title="Erase all data"
          hint="Deletes the whole notebook"
          icon="trash-can-outline"
          tone="danger"
        />
      </TitledCard>
    </Screen>
  );
}

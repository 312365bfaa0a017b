import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/screen/Screen';
import { AppButton } from '@/components/ui/AppButton';
import { AppCard } from '@/components/ui/AppCard';
import { AppText } from '@/components/ui/AppText';
import { RowContent } from '@/components/ui/ListRow';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { RADII } from '@/lib/theme/tokens';

import { VERSION_TEXT } from './settings-text';
import { TitledCard } from './TitledCard';
import { useExportFlow } from './use-export-flow';

export function AboutMunafudaScreen(): ReactElement {
  const exportFlow = useExportFlow();
  return (
    <Screen title="About">
      <AppCard>
        <View style={layoutStyles.wrapRow}>
          <Image aria-hidden source={require('@/assets/icon.png')} style={styles.appIcon} />
          <View>
            <AppText variant="figure">Munafuda</AppText>
            <AppText tone="neutral" selectable>
              {VERSION_TEXT}
            </AppText>
          </View>
        </View>
        <AppText tone="neutral">
          A munafuda is the wooden tablet under the roof of a Japanese building that records its construction
          and repairs.
        </AppText>
      </AppCard>

      <TitledCard title="Privacy">
        <RowContent
          icon="shield-check-outline"
          title="Nothing is collected"
          subtitle="Munafuda has no account, advertising, analytics or crash reports. It never connects to the internet."
        />
        <RowContent
          icon="cellphone-lock"
          title="Your records stay on this phone"
          subtitle="The app shares a file only when you export one, and you choose where it goes. Anyone who has that file can read it."
        />
        <RowContent
          icon="apple"
          tone="neutral"
          title="On an iPhone"
          subtitle="Your own backup of the whole iPhone, to iCloud or a computer, includes this notebook. To leave it out of iCloud, open the iPhone's Settings, tap your name, then iCloud, Storage, Backups and this iPhone, and switch off Munafuda."
        />
        <RowContent
          icon="android"
          tone="neutral"
          title="On Android"
          subtitle="The notebook is left out of the phone's Google backup. If the phone is lost, only an export brings it back."
        />
      </TitledCard>

      <TitledCard title="Moving to a new phone">
        <RowContent
          icon="numeric-1-circle"
          tone="info"
          title="Export on the old phone"
          subtitle="In Settings, tap “Export all data”."
        />
        <RowContent
          icon="numeric-2-circle"
          tone="info"
          title="Send the file to the new phone"
          subtitle="Use AirDrop, Quick Share, a cable or any storage you trust."
        />
        <RowContent
          icon="numeric-3-circle"
          tone="info"
          title="Import on the new phone"
          subtitle="In Settings, tap “Import from a file”. Check your records before you erase the old phone."
        />
      </TitledCard>
      <AppButton label="Export now" icon="export-variant" variant="tonal" onPress={exportFlow.startFlow} />
      {exportFlow.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  appIcon: { width: 56, height: 56, marginRight: 4, borderRadius: RADII.card },
});

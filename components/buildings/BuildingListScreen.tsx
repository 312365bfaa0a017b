import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AttentionSummaryRow } from '@/components/health/AttentionSummaryRow';
import { ListScreen } from '@/components/screen/ListScreen';
import { QueryBoundary } from '@/components/screen/QueryBoundary';
import { Screen } from '@/components/screen/Screen';
import { ExportReminderRow } from '@/components/settings/ExportReminderRow';
import { RestoreButton } from '@/components/settings/RestoreButton';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { OWNERSHIP_METADATA } from '@/lib/constants/building-metadata';
import { sumOccupancies } from '@/lib/domain/occupancy';
import { type Portfolio, usePortfolio } from '@/lib/hooks/use-buildings';
import { useModulePreloading } from '@/lib/hooks/use-module-preloading';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { formatCount } from '@/lib/utils/format-number';
import { joinDetails } from '@/lib/utils/format-text';
import { OWNERSHIP_STATUSES, type OwnershipStatus } from '@/types/building';
import type { BuildingSummary } from '@/types/occupancy';

import { BuildingCard } from './BuildingCard';
import { NoBuildingsMessage } from './NoBuildingsMessage';
import { PortfolioTotals } from './PortfolioTotals';
import { SoldBuildingCard } from './SoldBuildingCard';

const SETTINGS_BUTTON = (
  <HeaderButton
    icon="cog-outline"
    accessibilityLabel="Settings"
    onPress={() => router.navigate('/settings')}
  />
);
const HEADER_PROPS = { title: 'Buildings', isTabRoot: true, actions: SETTINGS_BUTTON };

export function BuildingListScreen(): ReactElement {
  return (
    <QueryBoundary {...HEADER_PROPS} query={usePortfolio()} subject="your buildings">
      {(portfolio) =>
        portfolio.summaries.length > 0 ? (
          <BuildingList portfolio={portfolio} />
        ) : (
          <Screen {...HEADER_PROPS} subtitle="Your notebook, kept on this phone">
            <NoBuildingsMessage message="Keep its units, tenants, repairs and equipment in one place. No account needed.">
              <RestoreButton />
            </NoBuildingsMessage>
          </Screen>
        )
      }
    </QueryBoundary>
  );
}

function BuildingList({ portfolio: { summaries, attention } }: { portfolio: Portfolio }): ReactElement {
  useModulePreloading();
  const filterByStatus = (status: OwnershipStatus): BuildingSummary[] =>
    summaries.filter(({ building }) => building.ownershipStatus === status);
  const ownedSummaries = filterByStatus('owned');
  const totals = sumOccupancies(ownedSummaries.map(({ occupancy }) => occupancy));
  const items = OWNERSHIP_STATUSES.flatMap((status) =>
    filterByStatus(status).map((summary, index) => ({
      summary,
      heading: status !== 'owned' && index === 0 ? OWNERSHIP_METADATA[status].label : null,
    })),
  );

  return (
    <ListScreen
      {...HEADER_PROPS}
      subtitle={joinDetails(
        formatCount(ownedSummaries.length, 'building'),
        formatCount(totals.unitCount, 'unit'),
      )}
      actions={
        <>
          {SETTINGS_BUTTON}
          <HeaderButton
            icon="plus"
            accessibilityLabel="Add building"
            isPrimary
            onPress={() => router.navigate('/forms/building/new')}
          />
        </>
      }
      header={
        <>
          {ownedSummaries.length >= 2 && <PortfolioTotals occupancy={totals} />}
          <AttentionSummaryRow attention={attention} />
          <ExportReminderRow />
        </>
      }
      data={items}
      keyExtractor={({ summary }) => summary.building.id}
      renderItem={({ item }) => (
        <View style={layoutStyles.listItem}>
          {item.heading !== null && <GroupHeading title={item.heading} />}
          {item.summary.building.ownershipStatus === 'sold' ? (
            <SoldBuildingCard summary={item.summary} />
          ) : (
            <BuildingCard
              summary={item.summary}
              healthStatus={attention.statusByBuildingId[item.summary.building.id] ?? null}
            />
          )}
        </View>
      )}
    />
  );
}

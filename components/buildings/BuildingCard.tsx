import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { DividedCard } from '@/components/ui/AppCard';
import { AppText } from '@/components/ui/AppText';
import { RowContent } from '@/components/ui/ListRow';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { OWNERSHIP_METADATA } from '@/lib/constants/building-metadata';
import { BUILDING_HEALTH_METADATA } from '@/lib/constants/equipment-metadata';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { SPACING } from '@/lib/theme/tokens';
import { formatDate } from '@/lib/utils/format-date';
import { formatCount, formatPercent } from '@/lib/utils/format-number';
import { joinDetails } from '@/lib/utils/format-text';
import type { HealthStatus } from '@/types/health';
import type { BuildingSummary } from '@/types/occupancy';

import { getStructureLabel } from './building-text';

type BuildingCardProps = { summary: BuildingSummary; healthStatus: HealthStatus | null };

export const BuildingCard = memo(function BuildingCard({
  summary,
  healthStatus,
}: BuildingCardProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { building, occupancy, lastEventDate } = summary;
  const { icon, tone } = OWNERSHIP_METADATA[building.ownershipStatus];
  const badge = BUILDING_HEALTH_METADATA[healthStatus ?? 'none'];
  const details = joinDetails(
    formatCount(occupancy.unitCount, 'unit'),
    getStructureLabel(building),
    building.yearBuilt?.toString(),
  );
  const occupancyText = formatPercent(occupancy.occupancyRatePct);
  const rentRollText = formatMoney(occupancy.rentRoll);
  const lastEventText = lastEventDate ? `Last record ${formatDate(lastEventDate)}` : 'Nothing recorded yet';

  return (
    <ScalePressable
      accessibilityLabel={joinDetails(
        building.name,
        details,
        badge.label,
        `Occupancy ${occupancyText}`,
        `${rentRollText} a month`,
        lastEventText,
      )}
      onPress={() => router.navigate(`/buildings/${building.id}`)}
    >
      <DividedCard>
        <View>
          <RowContent
            icon={icon}
            tone={tone}
            title={building.name}
            subtitle={details}
            trailing={<StatusBadge {...badge} />}
          />
          <View style={styles.figures}>
            <Divider bold style={styles.divider} />
            <View style={layoutStyles.spreadRow}>
              <AppText variant="secondary" tone="neutral">
                Occupancy
              </AppText>
              <AppText variant="secondary" tone="neutral" style={styles.endAligned}>
                <AppText variant="label">{occupancyText}</AppText>
                {occupancy.unitCount > 0 && ` · ${occupancy.occupiedUnitCount} of ${occupancy.unitCount}`}
              </AppText>
            </View>
            <ProgressTrack valuePct={occupancy.occupancyRatePct ?? 0} tone={tone} />
            <View style={[layoutStyles.spreadRow, styles.footer]}>
              <AppText variant="secondary" tone="neutral">
                {lastEventText}
              </AppText>
              <AppText variant="secondary" tone="neutral" style={styles.endAligned}>
                <AppText variant="label">{rentRollText}</AppText> /mo
              </AppText>
            </View>
          </View>
        </View>
      </DividedCard>
    </ScalePressable>
  );
});

const styles = StyleSheet.create({
  figures: { gap: 5, paddingHorizontal: SPACING.card, paddingBottom: SPACING.card },
  divider: { marginBottom: 6 },
  footer: { marginTop: 6 },
  endAligned: { marginLeft: 'auto' },
});

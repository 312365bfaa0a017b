import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DashedAddCard } from '@/components/ui/DashedAddCard';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { useIsLayoutStacked } from '@/components/ui/TextScaleProvider';
import { formatCount } from '@/lib/utils/format-number';
import type { UnitSummary } from '@/types/occupancy';

import { openNewUnitForm } from './unit-routes';
import { UnitTile } from './UnitTile';

const MAX_TILE_COUNT = 24;

type UnitTilesSectionProps = { buildingId: string; units: readonly UnitSummary[] };

export function UnitTilesSection({ buildingId, units }: UnitTilesSectionProps): ReactElement {
  const isStacked = useIsLayoutStacked();
  const openUnitList = (): void => router.navigate(`/buildings/${buildingId}/units`);
  const openUnitForm = (): void => openNewUnitForm(buildingId);
  return (
    <Section
      title="Units"
      detail={String(units.length)}
      seeAllAction={{ accessibilityLabel: 'See all units', onPress: openUnitList }}
      addAction={{ accessibilityLabel: 'Add unit', onPress: openUnitForm }}
    >
      {units.length === 0 ? (
        <DashedAddCard
          icon="door"
          title="No units yet"
          message="Add each room or flat that you let."
          onPress={openUnitForm}
        />
      ) : (
        <View style={styles.grid}>
          {units.slice(0, MAX_TILE_COUNT).map((unit) => (
            <View key={unit.id} style={[styles.cell, isStacked && styles.wideCell]}>
              <UnitTile unit={unit} />
            </View>
          ))}
        </View>
      )}
      {units.length > MAX_TILE_COUNT && (
        <TextButton label={formatCount(units.length - MAX_TILE_COUNT, 'more unit')} onPress={openUnitList} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { minWidth: '25%', maxWidth: '100%', padding: 4 },
  wideCell: { minWidth: '50%' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openEquipmentForm, openMaintenanceForm } from '@/components/equipment/equipment-routes';
import { formatEquipmentName, formatHealthReasons } from '@/components/equipment/equipment-text';
import { AttentionCard } from '@/components/ui/AttentionCard';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { TextButton } from '@/components/ui/TextButton';
import { EQUIPMENT_CATEGORY_METADATA, HEALTH_STATUS_METADATA } from '@/lib/constants/equipment-metadata';
import { evaluateEquipmentHealth } from '@/lib/domain/health';
import { useHealthOptions } from '@/lib/hooks/use-health';
import { joinDetails } from '@/lib/utils/format-text';
import type { EquipmentWithStatus } from '@/types/health';

type HealthItemProps = { item: EquipmentWithStatus; isBuildingShown?: boolean };

/** An item that needs attention, as a card of its own. */
export function HealthItemCard(props: HealthItemProps): ReactElement {
  const { id, name, status } = props.item;
  return (
    <AttentionCard tone={HEALTH_STATUS_METADATA[status].tone}>
      <HealthItemRow {...props} />
      {status === 'unknown' && (
        <TextButton
          label="Add dates"
          icon="calendar-plus"
          accessibilityLabel={`Add dates to ${name}`}
          onPress={() => openEquipmentForm(id)}
        />
      )}
    </AttentionCard>
  );
}

export function HealthItemRow({ item, isBuildingShown }: HealthItemProps): ReactElement {
  const { status, reasons, isAgeCause, lifeUsedPct } = evaluateEquipmentHealth(item, useHealthOptions());
  const { label, tone } = HEALTH_STATUS_METADATA[status];
  const title = formatEquipmentName(item);
  const reasonText = formatHealthReasons(reasons);
  return (
    <ListRow
      accessibilityLabel={joinDetails(title, label, isBuildingShown && item.buildingName, ...reasons)}
      onPress={() => openMaintenanceForm(item, isAgeCause ? 'repair' : 'inspection')}
      icon={EQUIPMENT_CATEGORY_METADATA[item.category].icon}
      tone={tone}
      title={title}
      subtitle={isBuildingShown ? `${item.buildingName}\n${reasonText}` : reasonText}
      trailing={<StatusBadge label={label} tone={tone} />}
    >
      {isAgeCause && lifeUsedPct !== null && (
        <View style={styles.lifeBar}>
          <ProgressTrack valuePct={lifeUsedPct} tone={tone} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ lifeBar: { marginTop: 5 } });

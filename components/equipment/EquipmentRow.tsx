import { memo, type ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { EQUIPMENT_CATEGORY_METADATA, HEALTH_STATUS_METADATA } from '@/lib/constants/equipment-metadata';
import { formatDate } from '@/lib/utils/format-date';
import { joinDetails } from '@/lib/utils/format-text';
import type { EquipmentWithStatus } from '@/types/health';

import { openEquipmentDetail } from './equipment-routes';
import { formatEquipmentName } from './equipment-text';

export const EquipmentRow = memo(function EquipmentRow({
  item,
}: {
  item: EquipmentWithStatus;
}): ReactElement {
  const { icon, tone } = EQUIPMENT_CATEGORY_METADATA[item.category];
  const statusMetadata = HEALTH_STATUS_METADATA[item.status];
  const title = formatEquipmentName(item);
  const subtitle = describeInstallation(item);
  return (
    <ListRow
      accessibilityLabel={joinDetails(title, statusMetadata.label, subtitle)}
      onPress={() => openEquipmentDetail(item.id)}
      icon={icon}
      tone={tone}
      title={title}
      subtitle={subtitle}
      trailing={<StatusBadge {...statusMetadata} />}
    />
  );
});

function describeInstallation({ lastReplacedDate, installedDate, category }: EquipmentWithStatus): string {
  if (lastReplacedDate && lastReplacedDate > (installedDate ?? ''))
    return `Replaced ${formatDate(lastReplacedDate, 'monthYear')}`;
  return installedDate
    ? `Installed ${formatDate(installedDate, 'monthYear')}`
    : EQUIPMENT_CATEGORY_METADATA[category].label;
}

import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { BUILDING_HEALTH_METADATA } from '@/lib/constants/equipment-metadata';
import { formatCount, formatNumber } from '@/lib/utils/format-number';
import { joinDetails } from '@/lib/utils/format-text';
import type { BuildingHealth } from '@/types/health';

type BuildingHealthRowProps = { health: BuildingHealth; itemCount: number; onPress: () => void };

export function BuildingHealthRow({ health, itemCount, onPress }: BuildingHealthRowProps): ReactElement {
  const metadata = BUILDING_HEALTH_METADATA[health.status ?? 'none'];
  const title = `Score ${formatNumber(health.scorePct)}`;
  const subtitle =
    itemCount === 0
      ? 'Nothing to check yet'
      : `${health.countByStatus.ok} of ${formatCount(itemCount, 'item')} OK`;
  return (
    <ListRow
      accessibilityLabel={joinDetails('Health check', metadata.label, title, subtitle)}
      onPress={onPress}
      icon="heart-pulse"
      tone={metadata.tone}
      title={title}
      subtitle={subtitle}
      trailing={<StatusBadge {...metadata} />}
    />
  );
}

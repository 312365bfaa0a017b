import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DividedCard } from '@/components/ui/AppCard';
import { ValueRow } from '@/components/ui/ValueRow';
import { OWNERSHIP_METADATA } from '@/lib/constants/building-metadata';
import { formatDate } from '@/lib/utils/format-date';
import { formatCount } from '@/lib/utils/format-number';
import { joinDetails } from '@/lib/utils/format-text';
import type { BuildingSummary } from '@/types/occupancy';

/** Omits today's occupancy and rent, which are no longer the user's. */
export function SoldBuildingCard({
  summary: { building, occupancy },
}: {
  summary: BuildingSummary;
}): ReactElement {
  const { icon, tone } = OWNERSHIP_METADATA.sold;
  return (
    <DividedCard>
      <ValueRow
        icon={icon}
        tone={tone}
        title={building.name}
        subtitle={joinDetails(
          building.soldDate && `Sold ${formatDate(building.soldDate)}`,
          formatCount(occupancy.unitCount, 'unit'),
        )}
        endIcon="chevron-right"
        onPress={() => router.navigate(`/buildings/${building.id}`)}
      />
    </DividedCard>
  );
}

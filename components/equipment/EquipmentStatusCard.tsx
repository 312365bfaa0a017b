import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DividedCard } from '@/components/ui/AppCard';
import { AppText } from '@/components/ui/AppText';
import { FigureLabel } from '@/components/ui/FigureLabel';
import { RowContent } from '@/components/ui/ListRow';
import { MetricGrid } from '@/components/ui/MetricGrid';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { HEALTH_STATUS_METADATA } from '@/lib/constants/equipment-metadata';
import { evaluateEquipmentHealth } from '@/lib/domain/health';
import { useEventTotals } from '@/lib/hooks/use-events';
import { useHealthOptions } from '@/lib/hooks/use-health';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { formatDate } from '@/lib/utils/format-date';
import { formatPercent, NULL_VALUE_TEXT } from '@/lib/utils/format-number';
import type { EquipmentDetail } from '@/types/equipment';

import { formatHealthReasons } from './equipment-text';

export function EquipmentStatusCard({ equipment }: { equipment: EquipmentDetail }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { data: totals } = useEventTotals({ equipmentId: equipment.id });
  const { status, reasons, nextDueDate, lifeUsedPct, isAgeCause } = evaluateEquipmentHealth(
    equipment,
    useHealthOptions(),
  );
  const { label, icon, tone } = HEALTH_STATUS_METADATA[status];
  return (
    <DividedCard>
      <RowContent
        icon={icon}
        tone={tone}
        title={label}
        titleTone={tone}
        subtitle={formatHealthReasons(reasons)}
      />
      {lifeUsedPct !== null && (
        <View role="group" aria-label="Life used" style={layoutStyles.cardSection}>
          <View style={layoutStyles.spreadRow}>
            <FigureLabel label="Life used" termId="life-used" />
            <AppText variant="label">{formatPercent(lifeUsedPct)}</AppText>
          </View>
          <ProgressTrack valuePct={lifeUsedPct} tone={isAgeCause ? tone : 'primary'} />
        </View>
      )}
      <MetricGrid
        metrics={[
          {
            label: 'Inspection due',
            termId: 'next-due-date',
            value: nextDueDate ? formatDate(nextDueDate) : NULL_VALUE_TEXT,
          },
          { label: 'Cost so far', termId: 'spending', value: formatMoney(totals?.totalSpent ?? null) },
        ]}
      />
    </DividedCard>
  );
}

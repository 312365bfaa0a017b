import { memo, type ReactElement } from 'react';

import { FigureValue } from '@/components/ui/FigureValue';
import { ListRow } from '@/components/ui/ListRow';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { UNIT_STATUS_METADATA } from '@/lib/constants/unit-metadata';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { joinDetails } from '@/lib/utils/format-text';
import type { UnitSummary } from '@/types/occupancy';

import { openUnitDetail } from './unit-routes';
import { describeScheduledMoves, describeUnitSize, formatUnitName } from './unit-text';

export const UnitRow = memo(function UnitRow({ unit }: { unit: UnitSummary }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { label: statusLabel, icon, tone } = UNIT_STATUS_METADATA[unit.status];
  const subtitle =
    describeScheduledMoves(unit) || joinDetails(describeUnitSize(unit), unit.currentTenancy?.tenantName);
  const rentText = unit.currentRent !== null && formatMoney(unit.currentRent);
  return (
    <ListRow
      accessibilityLabel={joinDetails(formatUnitName(unit), statusLabel, rentText, subtitle)}
      onPress={() => openUnitDetail(unit.id)}
      icon={icon}
      tone={tone}
      title={formatUnitName(unit)}
      subtitle={subtitle}
      trailing={
        <>
          {rentText && <FigureValue variant="label" value={rentText} />}
          {unit.status !== 'occupied' && <StatusBadge label={statusLabel} tone={tone} />}
        </>
      }
    />
  );
});

import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { UNIT_STATUS_METADATA } from '@/lib/constants/unit-metadata';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { createThemedStyles, useTheme } from '@/lib/theme/theme-context';
import { RADII } from '@/lib/theme/tokens';
import { joinDetails } from '@/lib/utils/format-text';
import type { UnitSummary } from '@/types/occupancy';

import { openUnitDetail } from './unit-routes';
import { describeScheduledMoves, formatUnitName } from './unit-text';

export function UnitTile({ unit }: { unit: UnitSummary }): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  const { label: statusLabel, tone } = UNIT_STATUS_METADATA[unit.status];
  const rentText = unit.currentRent !== null && formatMoney(unit.currentRent);
  return (
    <ScalePressable
      accessibilityLabel={joinDetails(
        formatUnitName(unit),
        describeScheduledMoves(unit) || statusLabel,
        rentText,
      )}
      onPress={() => openUnitDetail(unit.id)}
      style={[styles.tile, unit.status === 'vacant' ? styles.vacant : { backgroundColor: tones[tone].tint }]}
    >
      <AppText isBold isCentered tone={tone} numberOfLines={2}>
        {unit.label}
      </AppText>
      <AppText variant="caption" isCentered tone={tone}>
        {unit.status === 'occupied' ? rentText : statusLabel}
      </AppText>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  tile: { flexGrow: 1, minHeight: 60, padding: 4, borderRadius: RADII.control },
  vacant: { borderWidth: 1, borderStyle: 'dashed', borderColor: theme.inputOutline },
}));

import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionTiles } from '@/components/ui/ActionTiles';
import { EVENT_TYPE_METADATA } from '@/lib/constants/event-metadata';
import type { TenancyEventType } from '@/types/event';
import type { UnitSummary } from '@/types/occupancy';

import { getTenancyFormPath } from './tenancy-routes';

const ACTIONS: { type: TenancyEventType; label: string }[] = [
  { type: 'move_in', label: 'Move-in' },
  { type: 'move_out', label: 'Move-out' },
  { type: 'rent_change', label: 'Change rent' },
];

export function TenancyActions({ unit }: { unit: UnitSummary }): ReactElement {
  const actions = ACTIONS.flatMap(({ type, label }) => {
    const path = getTenancyFormPath(type, unit);
    return path === null
      ? []
      : { label, icon: EVENT_TYPE_METADATA[type].icon, onPress: () => router.navigate(path) };
  });
  return <ActionTiles actions={actions} />;
}

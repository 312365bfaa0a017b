import type { EquipmentCategory } from '@/types/equipment';
import type { HealthStatus } from '@/types/health';
import type { EnumMetadata } from '@/types/presentation';

export const EQUIPMENT_CATEGORY_METADATA: Record<EquipmentCategory, EnumMetadata> = {
  roof: { label: 'Roof', icon: 'home-roof', tone: 'accent' },
  exterior: { label: 'Exterior', icon: 'wall', tone: 'accent' },
  water: { label: 'Water', icon: 'water-pump', tone: 'info' },
  electrical: { label: 'Electrical', icon: 'lightning-bolt', tone: 'warning' },
  gas: { label: 'Gas', icon: 'gas-burner', tone: 'warning' },
  hvac: { label: 'Heating and cooling', icon: 'air-conditioner', tone: 'info' },
  elevator: { label: 'Elevator', icon: 'elevator-passenger', tone: 'primary' },
  fire: { label: 'Fire safety', icon: 'fire-extinguisher', tone: 'danger' },
  other: { label: 'Other', icon: 'cog', tone: 'neutral' },
};

export const HEALTH_STATUS_METADATA: Record<HealthStatus, EnumMetadata> = {
  overdue: { label: 'Overdue', icon: 'alert-circle', tone: 'danger' },
  due_soon: { label: 'Due soon', icon: 'clock', tone: 'warning' },
  unknown: { label: 'Unknown', icon: 'help-circle', tone: 'neutral' },
  ok: { label: 'OK', icon: 'check-circle', tone: 'success' },
};

/** Keyed by a building's most severe status. An unknown item makes the building amber. */
export const BUILDING_HEALTH_METADATA: Record<HealthStatus | 'none', EnumMetadata> = {
  ...HEALTH_STATUS_METADATA,
  unknown: { label: 'Needs dates', icon: 'help-circle', tone: 'warning' },
  ok: { label: 'Good', icon: 'check-circle', tone: 'success' },
  none: { label: 'No equipment', icon: 'minus-circle', tone: 'neutral' },
};

import type { Building } from './building';
import type { IsoDate } from './common';
import type { EquipmentDetail } from './equipment';
import type { EventListItem } from './event';

/** In descending order of severity. */
export const HEALTH_STATUSES = ['overdue', 'due_soon', 'unknown', 'ok'] as const;
export type HealthStatus = (typeof HEALTH_STATUSES)[number];

export type HealthOptions = { today: IsoDate; dueSoonDays: number };

export type BuildingHealth = {
  /** The most severe status. Null, like `scorePct`, if the building has no equipment. */
  status: HealthStatus | null;
  scorePct: number | null;
  countByStatus: Record<HealthStatus, number>;
};

export type EquipmentWithStatus = EquipmentDetail & { status: HealthStatus };

export type BuildingEquipment = {
  building: Building;
  /** In descending order of severity, then in natural order of name. */
  items: EquipmentWithStatus[];
  health: BuildingHealth;
};

export type ScheduledMove = {
  type: 'move_in' | 'move_out';
  date: IsoDate;
  tenantName: string | null;
  unitId: string;
  unitLabel: string;
  buildingName: string;
};

/** Covers owned buildings only. */
export type AttentionItems = {
  equipment: EquipmentWithStatus[];
  openEvents: EventListItem[];
  moves: ScheduledMove[];
};

/** `statusByBuildingId` covers every building that has equipment; the counts cover owned buildings. */
export type AttentionSummary = {
  statusByBuildingId: Record<string, HealthStatus | null>;
  countByStatus: Record<HealthStatus, number>;
  openEventCount: number;
  moveCount: number;
};

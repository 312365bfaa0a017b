import type { UnitStatus } from '@/types/occupancy';
import type { EnumMetadata } from '@/types/presentation';

export const UNIT_STATUS_METADATA: Record<UnitStatus, EnumMetadata> = {
  occupied: { label: 'Occupied', icon: 'account', tone: 'primary' },
  leaving: { label: 'Leaving', icon: 'account-arrow-right', tone: 'warning' },
  reserved: { label: 'Tenant due', icon: 'account-clock', tone: 'info' },
  vacant: { label: 'Vacant', icon: 'door-open', tone: 'neutral' },
};

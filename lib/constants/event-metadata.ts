import type { CostCategory, EventStatus, EventType } from '@/types/event';
import type { EnumMetadata } from '@/types/presentation';

export const EVENT_TYPE_METADATA: Record<EventType, EnumMetadata> = {
  repair: { label: 'Repair', icon: 'wrench', tone: 'warning' },
  inspection: { label: 'Inspection', icon: 'clipboard-check', tone: 'primary' },
  contact: { label: 'Contact', icon: 'phone', tone: 'info' },
  move_in: { label: 'Move-in', icon: 'login', tone: 'success' },
  move_out: { label: 'Move-out', icon: 'logout', tone: 'danger' },
  rent_change: { label: 'Rent change', icon: 'cash-sync', tone: 'accent' },
  other: { label: 'Other', icon: 'note-text', tone: 'neutral' },
};

export const EVENT_STATUS_METADATA: Record<EventStatus, Omit<EnumMetadata, 'icon'>> = {
  done: { label: 'Done', tone: 'success' },
  open: { label: 'Open', tone: 'warning' },
};

export const COST_CATEGORY_METADATA: Record<CostCategory, EnumMetadata> = {
  repairs: { label: 'Repairs', icon: 'wrench', tone: 'warning' },
  taxes: { label: 'Taxes', icon: 'bank', tone: 'accent' },
  insurance: { label: 'Insurance', icon: 'shield-check', tone: 'info' },
  management: { label: 'Management', icon: 'briefcase', tone: 'primary' },
  utilities: { label: 'Utilities', icon: 'lightning-bolt', tone: 'success' },
  advertising: { label: 'Advertising', icon: 'bullhorn', tone: 'danger' },
  other: { label: 'Other', icon: 'dots-horizontal', tone: 'neutral' },
};

import type { OwnershipStatus, Structure } from '@/types/building';
import type { EnumMetadata } from '@/types/presentation';

export const STRUCTURE_METADATA: Record<Structure, { label: string; longLabel: string }> = {
  wood: { label: 'Wood', longLabel: 'Wood' },
  steel: { label: 'Steel', longLabel: 'Steel frame' },
  rc: { label: 'RC', longLabel: 'Reinforced concrete' },
  src: { label: 'SRC', longLabel: 'Steel-reinforced concrete' },
  other: { label: 'Other', longLabel: 'Other' },
};

export const OWNERSHIP_METADATA: Record<OwnershipStatus, EnumMetadata> = {
  owned: { label: 'Owned', icon: 'office-building', tone: 'primary' },
  prospective: { label: 'Considering', icon: 'home-search', tone: 'accent' },
  sold: { label: 'Sold', icon: 'archive', tone: 'neutral' },
};

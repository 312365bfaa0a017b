import { STRUCTURE_METADATA } from '@/lib/constants/building-metadata';
import type { Building } from '@/types/building';

/** Returns null for `other`, the default, which says nothing in a summary line. */
export function getStructureLabel({ structure }: Building): string | null {
  return structure === 'other' ? null : STRUCTURE_METADATA[structure].label;
}

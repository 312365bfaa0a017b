import type { TableName } from '@/types/notebook';

export const TABLE_METADATA: Record<TableName, { label: string; singular: string; plural: string }> = {
  buildings: { label: 'Buildings', singular: 'building', plural: 'buildings' },
  units: { label: 'Units', singular: 'unit', plural: 'units' },
  tenancies: { label: 'Tenancies', singular: 'tenancy', plural: 'tenancies' },
  rentChanges: { label: 'Rent changes', singular: 'rent change', plural: 'rent changes' },
  equipment: { label: 'Equipment', singular: 'equipment item', plural: 'equipment items' },
  events: { label: 'Records', singular: 'record', plural: 'records' },
  scenarios: { label: 'Scenarios', singular: 'scenario', plural: 'scenarios' },
};

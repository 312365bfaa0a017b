import type { EntityByTable, TableName } from '@/types/notebook';

/** Parent tables precede the tables that reference them. */
export const TABLE_NAMES: readonly TableName[] = [
  'buildings',
  'units',
  'tenancies',
  'rentChanges',
  'equipment',
  'events',
  'scenarios',
];

/** The entity properties of each table. A column has the name of its property. */
export const TABLE_COLUMNS: { [Table in TableName]: readonly (keyof EntityByTable[Table] & string)[] } = {
  buildings: [
    'id',
    'name',
    'address',
    'structure',
    'yearBuilt',
    'floors',
    'purchaseDate',
    'purchasePrice',
    'acquisitionCosts',
    'notes',
    'ownershipStatus',
    'soldDate',
    'createdAt',
    'updatedAt',
  ],
  units: ['id', 'buildingId', 'label', 'layout', 'areaM2', 'standardRent'],
  tenancies: [
    'id',
    'unitId',
    'startDate',
    'endDate',
    'rent',
    'commonFee',
    'deposit',
    'moveOutReason',
    'tenantName',
  ],
  rentChanges: ['id', 'tenancyId', 'effectiveDate', 'oldRent', 'newRent'],
  equipment: [
    'id',
    'buildingId',
    'unitId',
    'name',
    'category',
    'installedDate',
    'inspectionCycleMonths',
    'expectedLifeYears',
    'lastInspectedDate',
    'manualInspectedDate',
    'replacementCost',
    'notes',
  ],
  events: [
    'id',
    'buildingId',
    'unitId',
    'equipmentId',
    'type',
    'date',
    'title',
    'cost',
    'costCategory',
    'counterpart',
    'status',
    'isReplacement',
    'notes',
    'linkedId',
  ],
  scenarios: [
    'id',
    'buildingId',
    'name',
    'annualRentFull',
    'vacancyRatePct',
    'annualOpex',
    'price',
    'costs',
    'loanAmount',
    'interestPct',
    'termYears',
    'annualRentDeclinePct',
    'createdAt',
  ],
};

/** Returns the qualified SELECT list of `table`: `units.id, units.buildingId, ...`. */
export function buildSelectList(table: TableName): string {
  return TABLE_COLUMNS[table].map((column) => `${table}.${column}`).join(', ');
}

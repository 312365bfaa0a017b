// Every foreign key has an index; without one, each cascaded delete scans the child table.
export const INITIAL_SCHEMA = `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  schemaVersion INTEGER NOT NULL,
  currency TEXT NOT NULL DEFAULT 'JPY',
  dueSoonDays INTEGER NOT NULL DEFAULT 60,
  theme TEXT NOT NULL DEFAULT 'system',
  lastExportedAt TEXT,
  firstUnexportedChangeAt TEXT
) STRICT;
INSERT INTO settings (id, schemaVersion) VALUES (1, 0);

CREATE TABLE buildings (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  address TEXT,
  structure TEXT NOT NULL,
  yearBuilt INTEGER,
  floors INTEGER,
  purchaseDate TEXT,
  purchasePrice INTEGER,
  acquisitionCosts INTEGER,
  notes TEXT,
  ownershipStatus TEXT NOT NULL,
  soldDate TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;

CREATE TABLE units (
  id TEXT PRIMARY KEY,
  buildingId TEXT NOT NULL REFERENCES buildings (id) ON DELETE CASCADE,
  label TEXT NOT NULL,
  layout TEXT,
  areaM2 REAL,
  standardRent INTEGER NOT NULL
) STRICT;
CREATE INDEX unitsByBuilding ON units (buildingId);

CREATE TABLE tenancies (
  id TEXT PRIMARY KEY,
  unitId TEXT NOT NULL REFERENCES units (id) ON DELETE CASCADE,
  startDate TEXT NOT NULL,
  endDate TEXT,
  rent INTEGER NOT NULL,
  commonFee INTEGER NOT NULL,
  deposit INTEGER NOT NULL,
  moveOutReason TEXT,
  tenantName TEXT
) STRICT;
CREATE INDEX tenanciesByUnit ON tenancies (unitId, startDate);
CREATE INDEX tenanciesByStartDate ON tenancies (startDate);
CREATE INDEX tenanciesByEndDate ON tenancies (endDate);

CREATE TABLE rentChanges (
  id TEXT PRIMARY KEY,
  tenancyId TEXT NOT NULL REFERENCES tenancies (id) ON DELETE CASCADE,
  effectiveDate TEXT NOT NULL,
  oldRent INTEGER NOT NULL,
  newRent INTEGER NOT NULL
) STRICT;
CREATE UNIQUE INDEX rentChangesByTenancy ON rentChanges (tenancyId, effectiveDate);
CREATE INDEX rentChangesByDate ON rentChanges (effectiveDate);

CREATE TABLE equipment (
  id TEXT PRIMARY KEY,
  buildingId TEXT NOT NULL REFERENCES buildings (id) ON DELETE CASCADE,
  unitId TEXT REFERENCES units (id) ON DELETE SET NULL,
  name TEXT NOT NULL,
  category TEXT NOT NULL,
  installedDate TEXT,
  inspectionCycleMonths INTEGER,
  expectedLifeYears INTEGER,
  lastInspectedDate TEXT,
  manualInspectedDate TEXT,
  replacementCost INTEGER,
  notes TEXT
) STRICT;
CREATE INDEX equipmentByBuilding ON equipment (buildingId);
CREATE INDEX equipmentByUnit ON equipment (unitId);

CREATE TABLE events (
  insertionIndex INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  buildingId TEXT NOT NULL REFERENCES buildings (id) ON DELETE CASCADE,
  unitId TEXT REFERENCES units (id) ON DELETE SET NULL,
  equipmentId TEXT REFERENCES equipment (id) ON DELETE SET NULL,
  type TEXT NOT NULL,
  date TEXT NOT NULL,
  title TEXT NOT NULL,
  cost INTEGER,
  costCategory TEXT,
  counterpart TEXT,
  status TEXT NOT NULL,
  isReplacement INTEGER NOT NULL,
  notes TEXT,
  linkedId TEXT,
  resolvedCostCategory TEXT,
  searchText TEXT NOT NULL
) STRICT;
-- A covering index: a search, its count and its total scan it in order and read no table row.
CREATE INDEX eventsByDate
  ON events (date, insertionIndex, buildingId, type, status, cost, resolvedCostCategory, searchText);
CREATE INDEX eventsByBuilding ON events (buildingId, date);
CREATE INDEX eventsByUnit ON events (unitId, date) WHERE unitId IS NOT NULL;
CREATE INDEX eventsByEquipment ON events (equipmentId, date) WHERE equipmentId IS NOT NULL;
CREATE INDEX eventsByLinkedId ON events (linkedId) WHERE linkedId IS NOT NULL;
CREATE INDEX eventsByCounterpart ON events (counterpart, date, type) WHERE counterpart IS NOT NULL;
CREATE INDEX openEventsByDate ON events (date) WHERE status = 'open';
CREATE INDEX replacementsByEquipment ON events (equipmentId, date)
  WHERE isReplacement = 1 AND type = 'repair' AND status = 'done';

CREATE TABLE scenarios (
  id TEXT PRIMARY KEY,
  buildingId TEXT NOT NULL REFERENCES buildings (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  annualRentFull INTEGER NOT NULL,
  vacancyRatePct REAL NOT NULL,
  annualOpex INTEGER NOT NULL,
  price INTEGER NOT NULL,
  costs INTEGER NOT NULL,
  loanAmount INTEGER NOT NULL,
  interestPct REAL NOT NULL,
  termYears INTEGER NOT NULL,
  annualRentDeclinePct REAL NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX scenariosByBuilding ON scenarios (buildingId);
`;

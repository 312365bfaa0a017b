import { buildSelectList } from './table-columns';

// The condition repeats that of the partial index replacementsByEquipment, so SQLite uses the index.
export const LAST_REPLACED_DATE_SQL = `(SELECT MAX(date) FROM events
  WHERE equipmentId = equipment.id AND isReplacement = 1 AND type = 'repair' AND status = 'done'
) AS lastReplacedDate`;

/** Selects `EquipmentDetail` rows. A WHERE clause can refer to `equipment` and `buildings`. */
export const EQUIPMENT_DETAIL_SQL = `SELECT ${buildSelectList('equipment')}, ${LAST_REPLACED_DATE_SQL},
  buildings.name AS buildingName,
  (SELECT label FROM units WHERE id = equipment.unitId) AS unitLabel
  FROM equipment JOIN buildings ON buildings.id = buildingId`;

import { sortByLabel } from '@/lib/utils/collections';
import { parseInput } from '@/lib/validations/parse-input';
import { scenarioInputSchema } from '@/lib/validations/scenario';
import type { Scenario, ScenarioInput, ScenarioListItem } from '@/types/scenario';

import { requireEntity } from './entity-reads';
import { deleteEntity, upsertEntities } from './entity-writes';
import type { RepositoryContext } from './repository-context';
import { buildSelectList } from './table-columns';

export type ScenarioRepository = {
  /** Returns the scenarios of one building or of all, by building name and then oldest first. */
  listScenarios(buildingId?: string): Promise<ScenarioListItem[]>;
  getScenario(scenarioId: string): Promise<ScenarioListItem | null>;
  createScenario(buildingId: string, input: ScenarioInput): Promise<Scenario>;
  updateScenario(scenarioId: string, input: ScenarioInput): Promise<void>;
  deleteScenario(scenarioId: string): Promise<void>;
};

const LIST_ITEM_SQL = `SELECT ${buildSelectList('scenarios')}, buildings.name AS buildingName
  FROM scenarios JOIN buildings ON buildings.id = buildingId`;

export function createScenarioRepository({
  database,
  writeNotebook,
  createId,
  getTimestamp,
}: RepositoryContext): ScenarioRepository {
  return {
    listScenarios: (buildingId) =>
      database.runExclusive(async (driver) => {
        const sql = `${LIST_ITEM_SQL} WHERE ?1 IS NULL OR buildingId = ?1 ORDER BY scenarios.createdAt, scenarios.name`;
        const rows = await driver.selectRows<ScenarioListItem>(sql, [buildingId ?? null]);
        return sortByLabel(rows, ({ buildingName }) => buildingName);
      }),

    getScenario: (scenarioId) =>
      database.runExclusive(async (driver) => {
        const [row] = await driver.selectRows<ScenarioListItem>(`${LIST_ITEM_SQL} WHERE scenarios.id = ?`, [
          scenarioId,
        ]);
        return row ?? null;
      }),

    createScenario: (buildingId, input) =>
      writeNotebook(async (driver) => {
        await requireEntity(driver, 'buildings', buildingId);
        const scenario = {
          ...parseInput(scenarioInputSchema, input),
          id: createId(),
          buildingId,
          createdAt: getTimestamp(),
        };
        await upsertEntities(driver, 'scenarios', [scenario]);
        return scenario;
      }),

    updateScenario: (scenarioId, input) =>
      writeNotebook(async (driver) => {
        const stored = await requireEntity(driver, 'scenarios', scenarioId);
        await upsertEntities(driver, 'scenarios', [{ ...stored, ...parseInput(scenarioInputSchema, input) }]);
      }),

    deleteScenario: (scenarioId) => writeNotebook((driver) => deleteEntity(driver, 'scenarios', scenarioId)),
  };
}

import type { SqlDriver } from '@/lib/database/sql-driver';

/** Counters for the benchmark, and injected faults for the loading and failure screenshots. */
type SqlInstrumentation = {
  statementCount: number;
  rowCount: number;
  /** `read` and `write` reject the matching statements; `latency` leaves reads pending. */
  fault: string | null;
};

declare global {
  var sqlInstrumentation: SqlInstrumentation;
}

/** Wraps `driver` and publishes its instrumentation as the global `sqlInstrumentation`. */
export function instrumentSqlDriver(driver: SqlDriver, initialFault: string | null): SqlDriver {
  const state: SqlInstrumentation = { statementCount: 0, rowCount: 0, fault: initialFault };
  globalThis.sqlInstrumentation = state;
  return {
    ...driver,
    async runStatement(sql, parameters) {
      if (state.fault === 'write') throw new Error('injected write fault');
      state.statementCount += 1;
      await driver.runStatement(sql, parameters);
    },
    async selectRows<Row>(...query: Parameters<SqlDriver['selectRows']>) {
      if (state.fault === 'read') throw new Error('injected read fault');
      if (state.fault === 'latency') await new Promise(() => undefined);
      const rows = await driver.selectRows<Row>(...query);
      state.statementCount += 1;
      state.rowCount += rows.length;
      return rows;
    },
  };
}

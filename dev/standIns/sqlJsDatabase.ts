import type { Database as SqlJsDatabase } from 'sql.js';
import type { Database } from '../../src/services';

/** The app's `Database` on sql.js, which runs the phone's SQL in Node and in a browser. */
export function createSqlJsDatabase(connection: SqlJsDatabase): Database {
  return {
    execute(sql, parameters = []) {
      const statement = connection.prepare(sql, parameters);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}

import type { StorageContext } from './sql';

/** Empties every table. Call it inside a transaction. */
export function deleteAllRows({ database }: StorageContext): void {
  // Checks foreign keys at the commit, so that the order of the tables does not matter.
  database.execute('PRAGMA defer_foreign_keys = ON');
  const tables = database.execute(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  tables.forEach(({ name }) => database.execute(`DELETE FROM "${String(name)}"`));
}

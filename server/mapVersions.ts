import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { escapeIdentifier, type ClientBase } from 'pg';

// A map version is one import. Its name is that of its schema and of its graph directory.

export function getGraphDirectory(dataDirectory: string, version: string): string {
  return join(dataDirectory, version);
}

/** Holds the import lock until the connection closes, and creates the version tables. */
export async function acquireImportLock(client: ClientBase): Promise<void> {
  // Releases a killed import's lock even during a long statement. PostgreSQL on Windows rejects it.
  await client.query("SET client_connection_check_interval = '500ms'").catch(() => {});
  const { rows } = await client.query<{ isLocked: boolean }>(
    `SELECT pg_try_advisory_lock(hashtextextended('import ' || current_schema(), 0)) AS "isLocked"`,
  );
  if (rows[0]?.isLocked === false) {
    throw new Error('Another import is running on this database. Retry when it has finished.');
  }
  await client.query(`
    CREATE TABLE IF NOT EXISTS map_versions (version text PRIMARY KEY);
    CREATE TABLE IF NOT EXISTS active_map (
      is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
      version text NOT NULL REFERENCES map_versions,
      previous_version text REFERENCES map_versions
    )`);
}

export async function createVersion(client: ClientBase): Promise<string> {
  const timestamp = new Date().toISOString().slice(0, 19).replace(/\D/g, '');
  const version = `map_${timestamp}_${randomBytes(3).toString('hex')}`;
  await client.query('INSERT INTO map_versions VALUES ($1)', [version]);
  await client.query(`CREATE SCHEMA ${escapeIdentifier(version)}`);
  return version;
}

export async function activateVersion(client: ClientBase, version: string): Promise<void> {
  await client.query(
    `INSERT INTO active_map (version) VALUES ($1)
     ON CONFLICT (is_only_row) DO UPDATE SET version = $1, previous_version = active_map.version`,
    [version],
  );
}

export async function getActiveVersion(client: ClientBase): Promise<string> {
  const { rowCount } = await client.query(`SELECT WHERE to_regclass('active_map') IS NOT NULL`);
  const result = rowCount
    ? await client.query<{ version: string }>('SELECT version FROM active_map')
    : undefined;
  const version = result?.rows[0]?.version;
  if (version === undefined) {
    throw new Error('The database has no map. Run "npm run server:import -- FILE.osm.pbf" first.');
  }
  return version;
}

/** Resolves table names in `version`, and protects it from removal while the connection is open. */
export async function attachVersion(client: ClientBase, version: string): Promise<void> {
  await client.query(
    `SELECT set_config('search_path', $1, false), pg_advisory_lock_shared(hashtextextended($1, 0))`,
    [version],
  );
}

/** Keeps the active version, its predecessor, and every version that a server is attached to. */
export async function removeUnusedVersions(
  client: ClientBase,
  dataDirectory: string,
): Promise<void> {
  const { rows } = await client.query<{ version: string }>(`
    SELECT version FROM map_versions
    WHERE NOT EXISTS (
      SELECT FROM active_map WHERE map_versions.version IN (version, previous_version)
    )`);
  for (const { version } of rows) {
    const { rowCount: isUnused } = await client.query(
      'SELECT WHERE pg_try_advisory_lock(hashtextextended($1, 0))',
      [version],
    );
    if (isUnused) {
      await client.query(`DROP SCHEMA IF EXISTS ${escapeIdentifier(version)} CASCADE`);
      await rm(getGraphDirectory(dataDirectory, version), { recursive: true, force: true });
      await client.query('DELETE FROM map_versions WHERE version = $1', [version]);
    }
  }
}

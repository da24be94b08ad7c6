import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import type { Client } from 'pg';
import { connectToDatabase } from '../database';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

/** A schema and a data directory that a test or benchmark has to itself. */
export interface ScratchInstallation {
  environment: { DATABASE_URL: string; DATA_DIRECTORY: string };
  /** Connected with the schema as its search path. */
  client: Client;
  remove(): Promise<void>;
}

/** Debian admits the system user over its socket, and Homebrew over TCP, without a password. */
function getLocalDatabaseUrl(): string {
  const host = existsSync(DEBIAN_SOCKET_DIRECTORY) ? DEBIAN_SOCKET_DIRECTORY : 'localhost';
  return `postgres://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(host)}/postgres`;
}

export async function createScratchInstallation(): Promise<ScratchInstallation> {
  const schema = `scratch_${randomBytes(6).toString('hex')}`;
  const databaseUrl = new URL(process.env.DATABASE_URL || getLocalDatabaseUrl());
  databaseUrl.searchParams.set('options', `--search_path=${schema}`);
  const client = await connectToDatabase(databaseUrl.href);
  await client.query(`CREATE SCHEMA ${schema}`).catch(async (error: Error) => {
    await client.end();
    throw new Error(
      `Set DATABASE_URL to a database in which its user may create schemas (${error.message}).`,
    );
  });
  const dataDirectory = await mkdtemp(join(tmpdir(), 'child-travel-time-'));

  return {
    environment: { DATABASE_URL: databaseUrl.href, DATA_DIRECTORY: dataDirectory },
    client,
    async remove() {
      await client.query('CREATE TABLE IF NOT EXISTS map_versions (version text)');
      const { rows } = await client.query<{ version: string }>('SELECT version FROM map_versions');
      const schemas = [schema, ...rows.map(({ version }) => version)];
      await client.query(`DROP SCHEMA IF EXISTS ${schemas.join(', ')} CASCADE`);
      await client.end();
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}

import assert from 'node:assert/strict';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { connectToDatabase } from '../database';
import { acquireImportLock, getActiveVersion } from '../mapVersions';
import { startCommand } from '../testing/commands';
import { createSharedTestApp } from '../testing/sharedTestApp';
import {
  createTestApp,
  EXAMPLETOWN,
  FIXTURE_PATH,
  importFixture,
  MUELLERDORF,
} from '../testing/testApp';

const server = createSharedTestApp();

async function listVersions(): Promise<string[]> {
  const { rows } = await server.installation.client.query('SELECT version FROM map_versions');
  return rows.map(({ version }) => version).sort();
}

async function writeInputFile(content: Buffer | string): Promise<string> {
  const path = join(server.installation.environment.DATA_DIRECTORY, 'input.osm.pbf');
  await writeFile(path, content);
  return path;
}

async function assertKeepsActiveVersion(runImport: () => Promise<void>): Promise<void> {
  const expectedVersion = await getActiveVersion(server.installation.client);
  await runImport();
  assert.equal(await getActiveVersion(server.installation.client), expectedVersion);
  assert.equal((await server.searchLabels('Exampletown'))[0], 'Exampletown');
}

for (const [description, transformFile, expectedError] of [
  ['an empty file', () => '', /not an OpenStreetMap PBF file/],
  ['an HTML page', () => '<html>Not found</html>', /not an OpenStreetMap PBF file/],
  ['a truncated file', (file: Buffer) => file.subarray(0, -20), /truncated or damaged/],
  ['a damaged file', (file: Buffer) => file.fill(0, 300, 400), /truncated or damaged/],
] as const) {
  test(`rejects ${description} and keeps the active version`, async () => {
    const path = await writeInputFile(transformFile(await readFile(FIXTURE_PATH)));
    await assertKeepsActiveVersion(() =>
      assert.rejects(importFixture(server.installation, path), expectedError),
    );
  });
}

test('rejects a second import while one is running', async (context) => {
  const client = await connectToDatabase(server.installation.environment.DATABASE_URL);
  context.after(() => client.end());
  await acquireImportLock(client);
  await assert.rejects(importFixture(server.installation), /Another import is running/);
});

test('exits 1 with the cause when it is interrupted, and keeps the active version', async () => {
  await assertKeepsActiveVersion(async () => {
    const command = startCommand('import/main.ts', server.installation.environment, [FIXTURE_PATH]);
    await command.waitForOutput(/Building the routing graph/);
    command.child.kill('SIGTERM');
    const { exitCode, stderr } = await command.result;
    assert.deepEqual([exitCode, stderr], [1, 'Error: The import was interrupted by SIGTERM.\n']);
  });
});

test('keeps the version of a running server through two imports', async () => {
  await importFixture(server.installation);
  await importFixture(server.installation);
  assert.equal((await server.searchLabels('Exampletown'))[0], 'Exampletown');
  assert.equal((await server.route(EXAMPLETOWN, MUELLERDORF)).statusCode, 200);
});

test('keeps only the active and previous versions once no server uses an older one', async () => {
  await server.app.close();
  const previousVersion = await getActiveVersion(server.installation.client);
  await importFixture(server.installation);
  const expectedVersions = [
    previousVersion,
    await getActiveVersion(server.installation.client),
  ].sort();
  const fileNames = await readdir(server.installation.environment.DATA_DIRECTORY);
  assert.deepEqual(await listVersions(), expectedVersions);
  assert.deepEqual(fileNames.filter((name) => name.startsWith('map_')).sort(), expectedVersions);
});

test('a server that starts after an import serves the new version', async (context) => {
  const { client, environment } = server.installation;
  await client.query(`UPDATE ${await getActiveVersion(client)}.places SET town = 'Newtown'`);
  const restartedServer = await createTestApp(environment);
  context.after(() => restartedServer.app.close());
  assert.equal((await restartedServer.searchLabels('Church Lane'))[0], 'Church Lane, Newtown');
});

test('a server refuses to start without the routing graph', async () => {
  const { DATABASE_URL, DATA_DIRECTORY } = server.installation.environment;
  await assert.rejects(
    createTestApp({ DATABASE_URL, DATA_DIRECTORY: join(DATA_DIRECTORY, 'missing') }),
    /No routing graph in/,
  );
});

import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import { test } from 'node:test';
import { startCommand, startServer } from './testing/commands';
import { startDatabaseProxy } from './testing/databaseProxy';
import { startMockUpstream } from './testing/mockUpstream';
import { createScratchInstallation } from './testing/scratchInstallation';
import { createTestApp } from './testing/testApp';

test('exits with one line when DATABASE_URL is missing', async () => {
  const { exitCode, stderr } = await startCommand('main.ts', {}).result;
  assert.equal(exitCode, 1);
  assert.match(stderr, /^Error: DATABASE_URL is not set\. Set it to .*\n$/);
});

test('refuses to start when the database is unreachable', async (context) => {
  const installation = await createScratchInstallation();
  context.after(installation.remove);
  const proxy = await startDatabaseProxy(installation);
  proxy.stop();
  await assert.rejects(
    createTestApp({ DATABASE_URL: proxy.databaseUrl }),
    /Cannot connect to PostgreSQL at 127\.0\.0\.1/,
  );
});

test('refuses to start before the first import', async (context) => {
  const installation = await createScratchInstallation();
  context.after(installation.remove);
  await assert.rejects(
    createTestApp(installation.environment),
    /no map\. Run "npm run server:import/,
  );
});

test('finishes a request in progress on SIGTERM and exits 0', async (context) => {
  const upstreamRequest = Promise.withResolvers<void>();
  const upstream = await startMockUpstream(context, async () => {
    upstreamRequest.resolve();
    await setTimeout(300);
    return { status: 200, body: { type: 'FeatureCollection', features: [] } };
  });
  const server = await startServer(upstream.environment);
  const response = fetch(`${server.url}/places/search?text=zoo`);
  await upstreamRequest.promise;
  const { exitCode } = await server.stop();
  assert.deepEqual([(await response).status, exitCode], [200, 0]);
});

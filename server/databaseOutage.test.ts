import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { startDatabaseProxy } from './testing/databaseProxy';
import { createSharedTestApp } from './testing/sharedTestApp';
import { createTestApp, EXAMPLETOWN, MUELLERDORF } from './testing/testApp';

const sharedApp = createSharedTestApp();

async function createAppWithStoppedDatabase(context: TestContext) {
  const proxy = await startDatabaseProxy(sharedApp.installation);
  const server = await createTestApp({
    ...sharedApp.installation.environment,
    DATABASE_URL: proxy.databaseUrl,
  });
  context.after(() => server.app.close().finally(proxy.stop));
  proxy.stop();
  return { ...server, startDatabase: proxy.start };
}

test('/health answers 200 while the database is up', async () => {
  assert.equal((await sharedApp.app.inject('/health')).statusCode, 200);
});

test('/health answers 503 while the database is down', async (context) => {
  const { app } = await createAppWithStoppedDatabase(context);
  assert.equal((await app.inject('/health')).statusCode, 503);
});

test('routes are answered while the database is down', async (context) => {
  const { route } = await createAppWithStoppedDatabase(context);
  assert.equal((await route(EXAMPLETOWN, MUELLERDORF)).statusCode, 200);
});

test('search recovers when the database is back', async (context) => {
  const { search, searchLabels, startDatabase } = await createAppWithStoppedDatabase(context);
  assert.equal((await search('Exampletown')).statusCode, 503);
  await startDatabase();
  assert.equal((await searchLabels('Exampletown'))[0], 'Exampletown');
});

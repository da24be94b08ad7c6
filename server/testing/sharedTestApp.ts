import { after, before } from 'node:test';
import type { ScratchInstallation } from './scratchInstallation';
import { createImportedInstallation, createTestApp, type TestApp } from './testApp';

type SharedTestApp = TestApp & { installation: ScratchInstallation };

/** An app on the imported fixture, for all tests of a file. It is filled in before the first. */
export function createSharedTestApp(): SharedTestApp {
  const shared: Partial<SharedTestApp> = {};
  before(async () => {
    shared.installation = await createImportedInstallation();
    Object.assign(shared, await createTestApp(shared.installation.environment));
  });
  after(async () => {
    await shared.app?.close();
    await shared.installation?.remove();
  });
  return shared as SharedTestApp;
}

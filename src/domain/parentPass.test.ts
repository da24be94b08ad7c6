import { createParentPass } from './parentPass';

function createGrantedPass(getWallTimeMs = () => 0) {
  const parentPass = createParentPass(getWallTimeMs);
  parentPass.grantPass();
  return parentPass;
}

test('the background revokes the pass', () => {
  const parentPass = createGrantedPass();

  parentPass.handleBackground();

  expect(parentPass.getSnapshot()).toBe(false);
});

test('the background keeps the pass during a system dialog', async () => {
  const parentPass = createGrantedPass();

  await parentPass.keepPassDuring(async () => parentPass.handleBackground());

  expect(parentPass.getSnapshot()).toBe(true);
});

test('the background revokes the pass again after a system dialog has failed', async () => {
  const parentPass = createGrantedPass();
  await expect(
    parentPass.keepPassDuring(() => Promise.reject(new Error('Picker failed'))),
  ).rejects.toThrow();

  parentPass.handleBackground();

  expect(parentPass.getSnapshot()).toBe(false);
});

test('a system dialog that stays open for over 5 minutes revokes the pass', async () => {
  let wallTimeMs = 0;
  const parentPass = createGrantedPass(() => wallTimeMs);

  await parentPass.keepPassDuring(async () => (wallTimeMs += 300_001));

  expect(parentPass.getSnapshot()).toBe(false);
});

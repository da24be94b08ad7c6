import { createParentPass } from './parentPass';

function createGrantedPass() {
  const parentPass = createParentPass();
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

  await parentPass.keepDuring(async () => parentPass.handleBackground());

  expect(parentPass.getSnapshot()).toBe(true);
});

test('the background revokes the pass again after a system dialog has failed', async () => {
  const parentPass = createGrantedPass();
  await expect(
    parentPass.keepDuring(() => Promise.reject(new Error('Picker failed'))),
  ).rejects.toThrow();

  parentPass.handleBackground();

  expect(parentPass.getSnapshot()).toBe(false);
});

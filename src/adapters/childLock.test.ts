import { nativeModules } from '../../test/nativeModules';
import { createChildLock } from './childLock';

const { isEnabled } = nativeModules.ChildLock;

beforeEach(() => {
  jest.useFakeTimers();
  isEnabled.mockReset().mockResolvedValue(false);
});
afterEach(() => jest.clearAllTimers());

test('reads the state as soon as it has a subscriber', async () => {
  isEnabled.mockResolvedValue(true);
  const childLock = createChildLock();
  childLock.subscribe(jest.fn());
  await jest.advanceTimersByTimeAsync(0);
  expect(childLock.getSnapshot()).toBe(true);
});

test('notifies once, within a second of a change', async () => {
  const listener = jest.fn();
  createChildLock().subscribe(listener);
  await jest.advanceTimersByTimeAsync(5000);
  isEnabled.mockResolvedValue(true);
  await jest.advanceTimersByTimeAsync(1000);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('stops polling when the subscriber leaves', async () => {
  createChildLock().subscribe(jest.fn())();
  await jest.advanceTimersByTimeAsync(5000);
  expect(isEnabled).toHaveBeenCalledTimes(1);
});

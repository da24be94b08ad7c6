import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createBoundedQueue } from './boundedQueue';

test('rejects a task at once when the queue is full', async () => {
  const enqueue = createBoundedQueue(1);
  const blocker = Promise.withResolvers<void>();
  const acceptedTasks = Array.from({ length: 33 }, () => enqueue(() => blocker.promise));
  await assert.rejects(
    enqueue(async () => {}),
    { code: 'overloaded' },
  );
  blocker.resolve();
  await Promise.all(acceptedTasks);
});

test('rejects a task at once while an earlier one has waited for over 500 ms', async (context) => {
  context.mock.timers.enable({ apis: ['Date'] });
  const enqueue = createBoundedQueue(1);
  const blocker = Promise.withResolvers<void>();
  const acceptedTasks = [enqueue(() => blocker.promise), enqueue(async () => {})];
  context.mock.timers.tick(501);
  await assert.rejects(
    enqueue(async () => {}),
    { code: 'overloaded' },
  );
  blocker.resolve();
  await Promise.all(acceptedTasks);
});

test('rejects a task that has waited too long instead of running it', async (context) => {
  context.mock.timers.enable({ apis: ['Date'] });
  const enqueue = createBoundedQueue(1);
  const blocker = Promise.withResolvers<void>();
  void enqueue(() => blocker.promise);
  const waitingTask = enqueue(async () => {});
  context.mock.timers.tick(3001);
  blocker.resolve();
  await assert.rejects(waitingTask, { code: 'overloaded' });
});

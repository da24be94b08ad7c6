import PQueue from 'p-queue';
import { ApiError } from './apiError';

const MAX_WAITING_TASKS_PER_WORKER = 32;
const MAX_WAIT_MS = 2000;

export type BoundedQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs `concurrency` tasks at a time, and rejects with "overloaded" rather than queue without limit. */
export function createBoundedQueue(concurrency: number): BoundedQueue {
  const queue = new PQueue({ concurrency });
  return async (task) => {
    if (queue.size >= concurrency * MAX_WAITING_TASKS_PER_WORKER) {
      throw new ApiError('overloaded', 'The request queue is full. Retry later.');
    }
    const deadline = Date.now() + MAX_WAIT_MS;
    return queue.add(() => {
      if (Date.now() > deadline) {
        throw new ApiError('overloaded', `The request was queued for over ${MAX_WAIT_MS} ms.`);
      }
      return task();
    });
  };
}

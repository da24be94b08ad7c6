import PQueue from 'p-queue';
import { ApiError } from './apiError';

const MAX_WAITING_TASKS_PER_WORKER = 32;
const MAX_BACKLOG_MS = 500;
const MAX_WAIT_MS = 3000;

export type BoundedQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs `concurrency` tasks at a time. Rejects new ones at once while the queue is long or slow. */
export function createBoundedQueue(concurrency: number): BoundedQueue {
  const queue = new PQueue({ concurrency });
  /** When each waiting task was added, oldest first. */
  const enqueueTimes: number[] = [];
  const getWaitMs = (enqueueTime = Date.now()): number => Date.now() - enqueueTime;

  return async (task) => {
    if (
      queue.size >= concurrency * MAX_WAITING_TASKS_PER_WORKER ||
      getWaitMs(enqueueTimes[0]) > MAX_BACKLOG_MS
    ) {
      throw new ApiError('overloaded', 'The request queue is full. Retry later.');
    }
    enqueueTimes.push(Date.now());
    return queue.add(() => {
      if (getWaitMs(enqueueTimes.shift()) > MAX_WAIT_MS) {
        throw new ApiError('overloaded', `The request was queued for over ${MAX_WAIT_MS} ms.`);
      }
      return task();
    });
  };
}

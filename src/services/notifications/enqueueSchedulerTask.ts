import { createTaskQueue, type TaskQueue } from '../createTaskQueue';
import type { Scheduler } from './Scheduler';

const taskQueues = new WeakMap<Scheduler, TaskQueue>();

/** Runs the tasks of `scheduler` one at a time: interleaved ones would leave orphans pending. */
export function enqueueSchedulerTask(
  scheduler: Scheduler,
  task: () => Promise<void>,
): Promise<void> {
  const enqueueTask = taskQueues.get(scheduler) ?? createTaskQueue();
  taskQueues.set(scheduler, enqueueTask);
  return enqueueTask(task);
}

type EnqueueTask = (task: () => Promise<unknown>) => void;

/**
 * Returns a function that runs tasks one at a time, so that a stop cannot overtake its start. A
 * failed task is logged under `queueName`, and the next one still runs.
 */
export function createTaskQueue(queueName: string): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    lastTask = lastTask
      .then(task)
      .catch((error: unknown) => console.warn(`a task of the queue "${queueName}" failed`, error));
  };
}

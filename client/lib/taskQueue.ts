export type EnqueueTask = <Result>(task: () => PromiseLike<Result>) => Promise<Result>;

/** Runs tasks one at a time. A task that awaits a later task of the same queue deadlocks. */
export function createTaskQueue(): EnqueueTask {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    // The caller receives the rejection through `result`; the queue only has to continue.
    tail = result.catch(() => undefined);
    return result;
  };
}

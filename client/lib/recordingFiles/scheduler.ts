const TIME_SLICE_MS = 25;

export interface Scheduler {
  yieldIfDue: () => Promise<void>;
}

/** Yields by elapsed time rather than after each chunk, since a timer can cost a whole frame. */
export function createScheduler(): Scheduler {
  let sliceStart = performance.now();
  return {
    async yieldIfDue() {
      if (performance.now() - sliceStart < TIME_SLICE_MS) return;
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStart = performance.now();
    },
  };
}

const MAX_TASK_DURATION_MS = 12;

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Calls `callback(item, index)` for each item, and yields often enough that the UI stays responsive. */
export async function forEachInSlices(items, callback) {
  let taskStartMs = performance.now();
  for (let index = 0; index < items.length; index += 1) {
    callback(items[index], index);
    if (performance.now() - taskStartMs > MAX_TASK_DURATION_MS) {
      await yieldToEventLoop();
      taskStartMs = performance.now();
    }
  }
}

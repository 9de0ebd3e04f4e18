const MAX_TASK_DURATION_MS = 16;

export const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

/** `items.map(mapItem)`, split into tasks short enough for the UI to stay responsive. */
export async function mapWithoutBlocking(items, mapItem) {
  const results = [];
  let taskStartMs = performance.now();
  for (const item of items) {
    results.push(mapItem(item, results.length));
    if (performance.now() - taskStartMs > MAX_TASK_DURATION_MS) {
      await yieldToEventLoop();
      taskStartMs = performance.now();
    }
  }
  return results;
}

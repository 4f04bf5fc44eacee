/** Returns `enqueueTask(task)`, which runs async tasks one at a time and resolves to each one's result. */
export function createTaskQueue() {
  let lastResult = Promise.resolve();
  return function enqueueTask(task) {
    lastResult = Promise.allSettled([lastResult]).then(() => task());
    return lastResult;
  };
}

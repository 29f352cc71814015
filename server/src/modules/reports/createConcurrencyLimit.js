/** Returns a function that runs async tasks in arrival order, `maxConcurrency` at a time. */
export function createConcurrencyLimit(maxConcurrency) {
  const waitingResolvers = [];
  let runningCount = 0;

  return async function runTask(task) {
    if (runningCount < maxConcurrency) runningCount += 1;
    else await new Promise((resolve) => waitingResolvers.push(resolve));

    try {
      return await task();
    } finally {
      const startNextTask = waitingResolvers.shift();
      if (startNextTask) startNextTask();
      else runningCount -= 1;
    }
  };
}

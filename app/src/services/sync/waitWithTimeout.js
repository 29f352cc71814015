/** Waits for `promise`, but no longer than `timeoutMs`. The work itself is not cancelled. */
export async function waitWithTimeout(promise, timeoutMs) {
  let timeoutId;
  const timeout = new Promise((resolve) => {
    timeoutId = setTimeout(resolve, timeoutMs);
  });
  await Promise.race([promise, timeout]).finally(() => clearTimeout(timeoutId));
}

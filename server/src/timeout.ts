/** Rejects when `operation` has not settled within `timeoutMs`, and then aborts its signal. */
export function runWithTimeout<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const abortController = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`Timed out after ${timeoutMs} ms`));
      abortController.abort();
    }, timeoutMs);
    void operation(abortController.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

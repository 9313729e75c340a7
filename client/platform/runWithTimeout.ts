/** Settles as `operation` does, or resolves to `timeoutResult` after `timeoutMs`. */
export function runWithTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
  timeoutResult: Result,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(timeoutResult), timeoutMs);
    operation.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/**
 * Makes a synchronous Node call look like a native module's. Errors are recreated in the current
 * realm, because under Jest those of Node and of addons fail `instanceof Error`.
 */
export function runOperation<Result>(operation: () => Result): Promise<Result> {
  try {
    return Promise.resolve(operation());
  } catch (error) {
    return Promise.reject(new Error(String(error)));
  }
}

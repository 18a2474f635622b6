/** Starts `operation` after all earlier ones have settled, and returns its result. */
export type EnqueueOperation = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs asynchronous operations one at a time. A rejection does not affect later ones. */
export function createPromiseQueue(): EnqueueOperation {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return function enqueueOperation(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  };
}

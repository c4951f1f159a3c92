/**
 * Serializes an asynchronous step that brings a resource to its desired state.
 *
 * The returned function resolves after a run of `step` that started after the call. Calls made
 * during a run share one further run. It never rejects: a failure is logged under `name`.
 */
export function createReconciler(name: string, step: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  return function reconcile() {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun
        .then(() => {
          isRunQueued = false;
          return step();
        })
        .catch((error: unknown) => console.warn(`Reconciling the ${name} failed`, error));
    }
    return lastRun;
  };
}

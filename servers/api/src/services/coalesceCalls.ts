/**
 * Runs `load` one call at a time. Callers that arrive during a run share the next one, so each gets
 * a result that was read after it called.
 */
export function coalesceCalls<Result>(load: () => Promise<Result>): () => Promise<Result> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let nextRun: Promise<Result> | undefined;

  function startRun(): Promise<Result> {
    nextRun = undefined;
    return load();
  }

  return () => {
    nextRun ??= lastRun.then(startRun, startRun);
    lastRun = nextRun;
    return nextRun;
  };
}

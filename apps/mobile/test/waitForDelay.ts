import type { GenericAbortSignal } from 'axios';

/**
 * Resolves after `delayMs`, or as soon as `signal` aborts. A `delayMs` of 0 sets no timer, so it resolves
 * under fake timers too; Infinity waits for `signal` alone.
 */
export function waitForDelay(delayMs: number, signal?: GenericAbortSignal): Promise<void> {
  if (delayMs === 0 || signal?.aborted) return Promise.resolve();
  return new Promise(resolve => {
    signal?.addEventListener?.('abort', () => resolve());
    if (delayMs !== Infinity) setTimeout(resolve, delayMs);
  });
}

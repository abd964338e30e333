import { setImmediate } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import { coalesceCalls } from './coalesceCalls';

describe('coalesceCalls', () => {
  it('gives the callers that arrive during a run one later run', async () => {
    let runCount = 0;
    const load = coalesceCalls(() => setImmediate((runCount += 1)));

    const firstResult = load();
    await Promise.resolve();

    expect(await Promise.all([firstResult, load(), load()])).toEqual([1, 2, 2]);
  });

  it('runs again after a failure', async () => {
    const load = coalesceCalls(
      vi.fn().mockRejectedValueOnce(new Error('offline')).mockResolvedValue('loaded'),
    );

    await expect(load()).rejects.toThrow('offline');
    await expect(load()).resolves.toBe('loaded');
  });
});

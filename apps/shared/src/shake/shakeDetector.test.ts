import { expect, it } from 'vitest';
import { createShakeDetector } from './shakeDetector';

const SAMPLE_INTERVAL_MS = 50;

/** Feeds five seconds of samples, at 1 g except at `peakTimesMs`, and returns the times of the shakes. */
function detectShakes(peakTimesMs: number[], peakG = 2.2): number[] {
  const detectShake = createShakeDetector();
  const timesMs = Array.from({ length: 100 }, (_, index) => index * SAMPLE_INTERVAL_MS);
  return timesMs.filter(timestampMs =>
    detectShake({ x: 0, y: 0, z: peakTimesMs.includes(timestampMs) ? peakG : 1, timestampMs }),
  );
}

it('ignores a phone at rest', () => {
  expect(detectShakes([])).toEqual([]);
});

it('counts consecutive samples above the threshold as one peak', () => {
  expect(detectShakes([100, 150, 200])).toEqual([]);
});

it('detects two peaks 300 ms apart', () => {
  expect(detectShakes([100, 400])).toEqual([400]);
});

it('detects two peaks exactly 800 ms apart', () => {
  expect(detectShakes([100, 900])).toEqual([900]);
});

it('ignores two peaks more than 800 ms apart', () => {
  expect(detectShakes([100, 950])).toEqual([]);
});

it('ignores peaks of exactly 1.8 g', () => {
  expect(detectShakes([100, 400], 1.8)).toEqual([]);
});

it('ignores peaks for 2 seconds after a shake', () => {
  expect(detectShakes([100, 400, 700, 1000, 2300, 2500])).toEqual([400]);
});

it('detects another shake after 2 seconds', () => {
  expect(detectShakes([100, 400, 2400, 2700])).toEqual([400, 2700]);
});

it('combines the three axes', () => {
  const detectShake = createShakeDetector();

  const results = [1.1, 0, -1.1].map((g, index) =>
    detectShake({ x: g, y: g, z: g, timestampMs: index * 100 }),
  );

  expect(results).toEqual([false, false, true]);
});

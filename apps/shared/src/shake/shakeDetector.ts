const PEAK_THRESHOLD_G = 1.8;
const MAX_PEAK_INTERVAL_MS = 800;
const COOLDOWN_MS = 2000;

/** Acceleration in g, including gravity. */
export interface AccelerationSample {
  x: number;
  y: number;
  z: number;
  timestampMs: number;
}

/** The returned function takes each sample in order, and returns true for the one that completes a shake. */
export function createShakeDetector(): (sample: AccelerationSample) => boolean {
  let wasAboveThreshold = false;
  let lastPeakMs = -Infinity;
  let lastShakeMs = -Infinity;

  return ({ x, y, z, timestampMs }) => {
    const isAboveThreshold = Math.hypot(x, y, z) > PEAK_THRESHOLD_G;
    const isNewPeak = isAboveThreshold && !wasAboveThreshold;
    wasAboveThreshold = isAboveThreshold;
    // Intervals are absolute, because the timestamps follow the phone's clock, which can be set back.
    if (!isNewPeak || Math.abs(timestampMs - lastShakeMs) < COOLDOWN_MS) return false;

    const isShake = Math.abs(timestampMs - lastPeakMs) <= MAX_PEAK_INTERVAL_MS;
    lastPeakMs = timestampMs;
    if (isShake) lastShakeMs = timestampMs;
    return isShake;
  };
}

/** An accelerometer sample in g, gravity included. */
export interface MotionReading {
  x: number;
  y: number;
  z: number;
  timestampMs: number;
}

const SHAKE_DEBOUNCE_MS = 1000;

/** Acceleration magnitude that counts as a shake, for sensitivities 1 (low) to 5 (high). */
const SHAKE_THRESHOLDS_G = [3.2, 2.7, 2.2, 1.9, 1.6];
export const SHAKE_SENSITIVITY_RANGE = { minimum: 1, maximum: SHAKE_THRESHOLDS_G.length };

/** A bump is one spike, whereas a shake or a flick has several samples above the threshold. */
const REQUIRED_PEAK_COUNT = 3;
const PEAK_WINDOW_MS = 500;
const STILL_TOLERANCE_G = 0.3;
const STILL_DURATION_MS = 250;

export interface ShakeDetector {
  /** Returns whether `reading` completes a shake. */
  processReading(reading: MotionReading, sensitivity: number): boolean;
}

/** After a trigger, the detector waits for the debounce time and for the phone to be still. */
export function createShakeDetector(): ShakeDetector {
  let peakTimestamps: number[] = [];
  let lastMovementMs = -Infinity;
  /** `null` while the detector is ready to trigger. */
  let lastTriggerMs: number | null = null;

  return {
    processReading({ x, y, z, timestampMs }, sensitivity) {
      const magnitude = Math.hypot(x, y, z);
      const isMoving = Math.abs(magnitude - 1) > STILL_TOLERANCE_G;
      if (isMoving) lastMovementMs = timestampMs;

      if (lastTriggerMs !== null) {
        const isDebounced = timestampMs - lastTriggerMs >= SHAKE_DEBOUNCE_MS;
        const isStill = timestampMs - lastMovementMs >= STILL_DURATION_MS;
        if (isDebounced && isStill) lastTriggerMs = null;
        return false;
      }
      if (magnitude < SHAKE_THRESHOLDS_G[sensitivity - 1]!) return false;

      peakTimestamps = peakTimestamps.filter((peakMs) => timestampMs - peakMs <= PEAK_WINDOW_MS);
      peakTimestamps.push(timestampMs);
      if (peakTimestamps.length < REQUIRED_PEAK_COUNT) return false;
      lastTriggerMs = timestampMs;
      return true;
    },
  };
}

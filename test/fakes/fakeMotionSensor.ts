import type { MotionReading } from "../../src/core/shakeDetector";
import type { MotionSensor } from "../../src/services/services";

const SAMPLE_INTERVAL_MS = 20;
const SHAKE_FREQUENCY_HZ = 4;

export interface FakeMotionSensor extends MotionSensor {
  /** Emits one reading per sample interval, with a magnitude in g. */
  emitMagnitudes(magnitudes: number[]): void;
  emitShake(durationMs: number, amplitudeG?: number): void;
  emitStillness(durationMs: number): void;
  getListenerCount(): number;
}

export function createFakeMotionSensor(): FakeMotionSensor {
  const listeners = new Set<(reading: MotionReading) => void>();
  let timestampMs = 0;

  function emitMagnitudes(magnitudes: number[]): void {
    for (const z of magnitudes) {
      timestampMs += SAMPLE_INTERVAL_MS;
      listeners.forEach((listener) => listener({ x: 0, y: 0, z, timestampMs }));
    }
  }

  function emitShake(durationMs: number, amplitudeG = 2.6): void {
    const radiansPerSample = (2 * Math.PI * SHAKE_FREQUENCY_HZ * SAMPLE_INTERVAL_MS) / 1000;
    const length = durationMs / SAMPLE_INTERVAL_MS;
    emitMagnitudes(
      Array.from({ length }, (_, index) =>
        Math.hypot(1, amplitudeG * Math.sin(index * radiansPerSample)),
      ),
    );
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitMagnitudes,
    emitShake,
    emitStillness: (durationMs) => emitShake(durationMs, 0),
    getListenerCount: () => listeners.size,
  };
}

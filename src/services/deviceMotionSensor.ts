import { Accelerometer } from "expo-sensors";

import type { MotionSensor } from "./services";

const SAMPLE_INTERVAL_MS = 20;

export const deviceMotionSensor: MotionSensor = {
  // Without an accelerometer, both native modules accept the listener and emit nothing.
  subscribe(listener) {
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ x, y, z, timestamp }) =>
      listener({ x, y, z, timestampMs: timestamp * 1000 }),
    );
    return () => subscription.remove();
  },
};

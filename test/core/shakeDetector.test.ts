import { createShakeDetector } from "../../src/core/shakeDetector";
import { createFakeMotionSensor } from "../fakes/fakeMotionSensor";

function countShakes(emitReadings, sensitivity = 3) {
  const sensor = createFakeMotionSensor();
  const detector = createShakeDetector();
  let shakeCount = 0;
  sensor.subscribe(
    (reading) => (shakeCount += Number(detector.processReading(reading, sensitivity))),
  );
  emitReadings(sensor);
  return shakeCount;
}

test("ignores the bump of setting the phone down", () => {
  expect(countShakes((sensor) => sensor.emitMagnitudes([1, 0.8, 2.6, 1.4, 0.9, 1]))).toBe(0);
});

test("triggers once for a shake of 3 s", () => {
  expect(countShakes((sensor) => sensor.emitShake(3000))).toBe(1);
});

test.each([
  [400, 1],
  [1100, 2],
])("two flicks %i ms apart trigger %i times", (pauseMs, expectedCount) => {
  const shakeCount = countShakes((sensor) => {
    sensor.emitShake(120);
    sensor.emitStillness(pauseMs);
    sensor.emitShake(120);
  });

  expect(shakeCount).toBe(expectedCount);
});

test.each([
  [3, 0],
  [5, 1],
])("a gentle shake at sensitivity %i triggers %i times", (sensitivity, expectedCount) => {
  expect(countShakes((sensor) => sensor.emitShake(500, 1.6), sensitivity)).toBe(expectedCount);
});

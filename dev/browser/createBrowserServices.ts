import type { FileExchange, Services } from "../../src/services/services";
import { createFakeBackButton } from "../../test/fakes/fakeBackButton";
import { createFakeMotionSensor } from "../../test/fakes/fakeMotionSensor";

const browserFiles: FileExchange = {
  async shareJsonFile(fileName, text) {
    const href = URL.createObjectURL(new Blob([text], { type: "application/json" }));
    Object.assign(document.createElement("a"), { href, download: fileName }).click();
  },
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement("input"), { type: "file" });
      input.addEventListener("cancel", () => resolve(null));
      input.addEventListener("change", () => {
        const file = input.files?.[0];
        resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
      });
      input.click();
    }),
};

function logEffect(name: string, detail = ""): void {
  console.info(`[${name}] ${detail}`.trim());
}

/** Replaces what a browser lacks. The S key shakes, Escape is Back, and effects go to the console. */
export function createBrowserServices(deviceServices: Services): Services {
  const motionSensor = createFakeMotionSensor();
  const backButton = createFakeBackButton();
  document.addEventListener(
    "keydown",
    ({ key, target }) => {
      if (key === "Escape") backButton.pressButton();
      if (key === "s" && !(target instanceof HTMLInputElement)) {
        motionSensor.emitStillness(1500);
        motionSensor.emitShake(300);
      }
    },
    { capture: true },
  );

  return {
    ...deviceServices,
    motionSensor,
    files: browserFiles,
    subscribeToBackButton: backButton.subscribe,
    haptics: {
      playImpact: () => logEffect("haptic", "impact"),
      playTick: () => logEffect("haptic", "tick"),
    },
    screenReader: {
      announce: (message) => logEffect("announcement", message),
      moveFocus(view) {
        const element = view as unknown as HTMLElement;
        element.tabIndex = -1;
        element.style.outline = "none";
        element.focus({ preventScroll: true });
      },
    },
  };
}

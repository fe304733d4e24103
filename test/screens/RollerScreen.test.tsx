import { act, fireEvent, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { installFakeTimers } from "../support/loadTestStore";
import {
  advanceTime,
  performAccessibilityAction,
  pressButtons,
  pressById,
  readStoredSlice,
  renderApp,
} from "../support/renderApp";

installFakeTimers();

async function shakePhone(services, durationMs = 300) {
  // In short bursts, so that a screen which opens midway receives the rest.
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 300) {
    act(() => services.motionSensor.emitShake(300));
    await advanceTime(300);
  }
}

function countRolls(services) {
  return readStoredSlice(services, "history").rolls.length;
}

describe("haptic", () => {
  test.each([
    ["once for a kept 20", { dice: [3, 20], setup: { advantage: "adv" } }, 1],
    ["not for a dropped 20", { dice: [20, 7], setup: { advantage: "dis" } }, 0],
    ["once for several glowing dice", { dice: [20, 1, 20], setup: { count: 3 } }, 1],
    ["not when haptics are off", { dice: [20], settings: { haptics: false } }, 0],
    ["not when that glow is off", { dice: [20], settings: { glowMax: false } }, 0],
  ])("fires %s", async (_, options, expectedCount) => {
    const services = await renderApp(options);

    await pressById("roll-button");

    expect(services.haptics.playImpact).toHaveBeenCalledTimes(expectedCount);
  });
});

describe("shake", () => {
  test("rolls once for a shake of 3 s", async () => {
    const services = await renderApp();

    await shakePhone(services, 3000);

    expect(countRolls(services)).toBe(1);
  });

  test("rolls again in Big Roll after the phone was still", async () => {
    const services = await renderApp();
    await shakePhone(services);
    await advanceTime(1500);

    act(() => services.motionSensor.emitStillness(1500));
    await shakePhone(services);

    expect(countRolls(services)).toBe(2);
  });

  test.each([
    ["on History", {}, () => pressById("tab-history")],
    ["while a sheet is open", {}, () => pressById("odds-summary")],
    ["when it is turned off", { settings: { shake: false } }, async () => {}],
  ])("does not listen %s", async (_, options, prepareScreen) => {
    const services = await renderApp(options);

    await prepareScreen();

    expect(services.motionSensor.getListenerCount()).toBe(0);
  });

  test("does not roll while the keyboard is open", async () => {
    const isVisible = jest.spyOn(Keyboard, "isVisible").mockReturnValue(true);
    const services = await renderApp();

    await shakePhone(services);
    isVisible.mockRestore();

    expect(countRolls(services)).toBe(0);
  });

  test("does not roll for a medium shake at the lowest sensitivity", async () => {
    const services = await renderApp({ settings: { shakeSensitivity: 1 } });

    await shakePhone(services);

    expect(countRolls(services)).toBe(0);
  });
});

describe("Big Roll", () => {
  test("records at once but defers the result and the haptic until it settles, within 1.4 s", async () => {
    const services = await renderApp({ dice: [20] });

    await pressById("big-roll-button");
    expect([
      countRolls(services),
      screen.queryByTestId("big-roll-result"),
      services.haptics.playImpact.mock.calls,
    ]).toEqual([1, null, []]);

    await advanceTime(1350);
    expect(screen.getByTestId("big-roll-result")).toHaveTextContent("20");
    expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
  });

  test("a tap skips to the result", async () => {
    await renderApp({ dice: [12] });
    await pressById("big-roll-button");

    await pressButtons("Skip to the result");

    expect(screen.getByTestId("big-roll-result")).toHaveTextContent("12");
  });

  test.each([
    [399, 1],
    [400, 2],
  ])("a tap %i ms after it settles leaves %i rolls", async (delayMs, expectedCount) => {
    const services = await renderApp();
    await pressById("big-roll-button");
    fireEvent.press(screen.getByRole("button", { name: "Skip to the result" }));

    await advanceTime(delayMs);
    await pressButtons("Roll again");

    expect(countRolls(services)).toBe(expectedCount);
  });

  test("shows the result at once without animation", async () => {
    await renderApp({ dice: [12], settings: { animation: "none" } });

    await pressById("big-roll-button");

    expect(screen.getByTestId("big-roll-result")).toHaveTextContent("12");
  });

  test("does not open if the random source fails", async () => {
    await renderApp({ dice: [] });

    await pressById("big-roll-button");

    expect(screen.queryByTestId("big-roll")).toBeNull();
  });
});

describe("with a screen reader", () => {
  test.each([
    ["bit-4", "activate", "1d4"],
    ["count-value", "increment", "2d20"],
    ["modifier-value", "decrement", "1d20-1"],
    ["wheel", "increment", "2d20"],
  ])("%s on %s sets %s", async (testId, actionName, expectedLabel) => {
    await renderApp();

    await performAccessibilityAction(screen.getByTestId(testId), actionName);

    expect(screen.getByTestId("setup-label")).toHaveTextContent(expectedLabel);
  });

  test.each(["count-value", "modifier-value", "wheel"])(
    "%s has the role that iOS makes adjustable",
    async (testId) => {
      await renderApp();

      const { role, accessibilityRole } = screen.getByTestId(testId).props;

      expect(role ?? accessibilityRole).toBe("adjustable");
    },
  );

  test("the result is announced", async () => {
    const services = await renderApp({
      dice: [6, 4, 1],
      setup: { bits: "0110", count: 3, modifier: 2 },
    });

    await pressById("roll-button");

    expect(services.screenReader.announce).toHaveBeenCalledWith("13. Six, maximum. Four. One.");
  });

  test("a sheet takes focus and hides the screen behind it", async () => {
    const services = await renderApp();

    await performAccessibilityAction(screen.getByTestId("bit-4"), "longpress");

    expect(services.screenReader.moveFocus).toHaveBeenCalledTimes(1);
    expect(screen.queryByTestId("roll-button")).toBeNull();
  });
});

test("the Back button closes the open sheet", async () => {
  const services = await renderApp();
  await pressById("odds-summary");

  await act(async () => services.backButton.pressButton());
  await advanceTime(300);

  expect(screen.getByTestId("roll-button")).toBeOnTheScreen();
});

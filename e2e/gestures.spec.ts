import { expect, test } from "./support/test";

const SLOW_DRAG = { stepCount: 10, stepDurationMs: 30 };
const FAST_DRAG = { stepCount: 10, stepDurationMs: 8 };

for (const viewport of [
  { width: 390, height: 844 },
  { width: 184, height: 224 },
]) {
  test.describe(`at ${viewport.width} pt`, () => {
    test.use({ viewport });

    test("swiping down cycles advantage without flipping the digit under the finger", async ({
      app,
    }) => {
      await app.launchApp();

      for (const expectedLabel of [
        "Roll 1d20 · advantage",
        "Roll 1d20 · disadvantage",
        "Roll 1d20",
      ]) {
        await app.swipeFrom(app.getById("bit-4"), "down");
        await expect(app.getById("roll-button")).toHaveAccessibleName(expectedLabel);
      }
    });

    test("swiping sideways on Roll toggles the mode and does not roll", async ({ app }) => {
      await app.launchApp();

      await app.swipeFrom(app.getById("roll-button"), "right");
      await expect(app.getById("notation-input")).toHaveValue("1d20");

      await app.swipeFrom(app.getById("roll-button"), "left");
      await expect(app.getById("bit-8")).toBeVisible();
      await expect(app.getById("roll-total")).toBeHidden();
    });

    test("swiping up opens Big Roll, and swiping down closes it without changing advantage", async ({
      app,
    }) => {
      await app.launchApp({ dice: [13] });

      await app.swipeFrom(app.getById("roll-button"), "up");
      await expect(app.getById("big-roll-result")).toHaveText("13");

      await app.swipeFrom(app.getButton("Roll again"), "down");
      await expect(app.getById("roll-total")).toHaveText("13");
      await app.getById("roll-button").tap();
      await expect(app.getById("die-result")).toHaveCount(1);
    });

    test("holding Roll opens the manual and does not roll", async ({ app }) => {
      await app.launchApp();

      await app.holdTouch(app.getById("roll-button"));
      await app.tapButtons("Back");

      await expect(app.getById("roll-button")).toHaveAccessibleName("Roll 1d20");
    });

    test("holding the count opens the number pad", async ({ app }) => {
      await app.launchApp();

      await app.holdTouch(app.getById("count-value"));
      await app.tapButtons("1", "2", "OK");

      await expect(app.getById("setup-label")).toHaveText("12d20");
    });

    test("dragging the wheel up raises the count, with a tick for each step", async ({ app }) => {
      await app.launchApp();

      await app.dragTouch(app.getById("wheel"), { x: 0, y: -60 }, SLOW_DRAG);

      await expect(app.getById("setup-label")).toHaveText("4d20");
      expect(app.countHaptics("tick")).toBe(3);
    });

    test("dragging the wheel down lowers the control tapped last, and is not a swipe", async ({
      app,
    }) => {
      await app.launchApp();
      await app.getById("modifier-value").tap();

      await app.dragTouch(app.getById("wheel"), { x: 0, y: 60 }, SLOW_DRAG);

      await expect(app.getById("roll-button")).toHaveAccessibleName("Roll 1d20-3");
    });
  });
}

test("a fast drag on the wheel takes larger steps", async ({ app }) => {
  await app.launchApp({ settings: { wheelTarget: "modifier" } });

  await app.dragTouch(app.getById("wheel"), { x: 0, y: 160 }, FAST_DRAG);

  const slowStepCount = 160 / 16;
  expect(Number(await app.getById("modifier-value").getAttribute("aria-valuenow"))).toBeLessThan(
    -slowStepCount,
  );
});

test("a swipe on the results changes nothing", async ({ app }) => {
  await app.launchApp();

  await app.swipeFrom(app.getById("roll-results"), "down");

  await expect(app.getById("advantage-none")).toBeChecked();
});

test("a shake opens Big Roll", async ({ app, page }) => {
  await app.launchApp({ dice: [13] });

  await page.keyboard.press("s");

  await expect(app.getById("big-roll-result")).toHaveText("13");
});

test("the wrist menu reaches advantage and the other screens", async ({ app, page }) => {
  await page.setViewportSize({ width: 198, height: 242 });
  await app.launchApp();

  await app.tapButtons("Menu");
  await app.chooseOption("Advantage");
  await app.tapButtons("History");
  await expect(app.getText("No rolls yet.")).toBeVisible();

  await app.tapButtons("Back");
  await expect(app.getById("roll-button")).toHaveAccessibleName("Roll 1d20 · advantage");
});

import { expect, test } from "./support/test";

test.describe("acceptance", () => {
  test("a fresh install shows 0000, count 1, modifier 0 and empty lists", async ({ app }) => {
    await app.launchApp();

    for (const bitValue of [8, 4, 2, 1])
      await expect(app.getById(`bit-${bitValue}`)).not.toBeChecked();
    await expect(app.getById("count-value")).toHaveText("1");
    await expect(app.getById("modifier-value")).toHaveText("0");
    await app.openTab("history");
    await expect(app.getText("No rolls yet.")).toBeVisible();
    await app.openTab("favorites");
    await expect(app.getText("No favorites yet.")).toBeVisible();
    await expect(app.getText("Star a roll in History or tap +.")).toBeVisible();
  });

  test("0110, count 3 and +2 rolls three d6 and adds 2", async ({ app }) => {
    await app.launchApp();
    for (const testId of [
      "bit-4",
      "bit-2",
      "count-increment",
      "count-increment",
      "modifier-increment",
      "modifier-increment",
      "roll-button",
    ]) {
      await app.getById(testId).tap();
    }

    await expect(app.getById("die-result")).toHaveCount(3);
    const values = (await app.getDieLabels()).map((label) =>
      Number(/^d6: ([1-6])\b/.exec(label)[1]),
    );
    await expect(app.getById("roll-total")).toHaveText(`${values[0] + values[1] + values[2] + 2}`);
  });

  test("0000 reads 1d20", async ({ app }) => {
    await app.launchApp();

    await expect(app.getById("roll-caption")).toHaveText("1d20");
  });

  test("holding a digit refuses 1001 and accepts 100", async ({ app }) => {
    await app.launchApp({ dice: [87] });
    await app.holdTouch(app.getById("bit-8"));

    await app.tapButtons("1", "0", "0", "1", "OK");
    await expect(app.getText("Enter a number from 1 to 1000")).toBeVisible();

    await app.tapButtons("Delete", "OK");
    await app.getById("roll-button").tap();
    await expect.poll(() => app.getDieLabels()).toEqual(["d100: 87"]);
  });

  test("a sideways swipe opens text mode, where 1d20+2d6+8 lists three dice", async ({ app }) => {
    await app.launchApp({ dice: [17, 5, 3] });

    await app.swipeFrom(app.getById("bit-2"), "left");
    await app.getById("notation-input").fill("1d20+2d6+8");
    await app.getById("roll-button").tap();

    await expect(app.getById("roll-total")).toHaveText("33");
    expect(await app.getDieLabels()).toEqual(["d20: 17", "d6: 5", "d6: 3"]);
  });

  test("advantage shows two results and keeps the higher", async ({ app }) => {
    await app.launchApp({ dice: [4, 17] });

    await app.getById("advantage-adv").tap();
    await app.getById("roll-button").tap();

    await expect(app.getById("roll-total")).toHaveText("17");
    expect(await app.getDieLabels()).toEqual(["d20: 17", "d20: 4, dropped"]);
  });

  test("a d1 glows green and fires the haptic", async ({ app }) => {
    await app.launchApp();

    await app.getById("bit-1").tap();
    await app.getById("roll-button").tap();

    await expect(app.getById("die-result").locator("path").first()).toHaveAttribute(
      "stroke",
      "#4BE39A",
    );
    await expect.poll(() => app.countHaptics("impact")).toBe(1);
  });

  test("Daggerheart makes 0000 roll Hope and Fear with an outcome", async ({ app }) => {
    await app.launchApp({ dice: [9, 5] });
    await app.openTab("settings");
    await app.toggleSwitch("Daggerheart");
    await app.openTab("roll");

    await app.getById("roll-button").tap();

    await expect(app.getById("roll-caption")).toContainText("with Hope");
    expect(await app.getDieLabels()).toEqual(["Hope: 9", "Fear: 5"]);
  });
});

test("the setup and the rolls return after a relaunch", async ({ app }) => {
  await app.launchApp({ dice: [7] });
  await app.chooseOption("d8");
  await app.getById("roll-button").tap();

  await app.relaunchApp();

  await expect(app.getById("setup-label")).toHaveText("1d8");
  await app.openTab("history");
  await expect(app.getById("history-row")).toContainText("7");
});

test("invalid text shows its cause and disables Roll", async ({ app }) => {
  await app.launchApp({ setup: { mode: "text" } });

  await app.getById("notation-input").fill("26d6");

  await expect(app.getById("notation-error")).toHaveText(
    "Can't read that rollUp to 20 dice at a time. Try 20d6+6d6.",
  );
  await expect(app.getById("roll-button")).toBeDisabled();
});

test("the keypad types options, which the hint explains", async ({ app }) => {
  await app.launchApp({ setup: { mode: "text" } });

  await app.tapButtons("4", "d", "6", "More options", "Reroll", "1", "Keep highest", "3");

  await expect(app.getById("notation-input")).toHaveValue("4d6r1kh3");
  await expect(app.getById("notation-hint")).toHaveText(
    "Roll 4d6, reroll 1s every time, keep the highest 3",
  );
});

test("the number pad enters a negative modifier", async ({ app }) => {
  await app.launchApp();
  await app.holdTouch(app.getById("modifier-increment"));

  await app.tapButtons("1", "2", "Change sign", "OK");

  await expect(app.getById("setup-label")).toHaveText("1d20-12");
});

test("the roll button keeps the last total beside the expression that produced it", async ({
  app,
}) => {
  await app.launchApp({ dice: [12] });
  await app.getById("roll-button").tap();

  await app.chooseOption("d6");

  await expect(app.getById("roll-button")).toHaveText("ROLL1d2012");
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
]) {
  test(`the roll button keeps its position across modes and results at ${viewport.width} pt`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await app.launchApp({ setup: { textExpr: "20d6+20d6+20d6+20d6+20d6" } });
    const expectedBox = await app.getById("roll-button").boundingBox();

    await app.getById("mode-text").tap();
    await app.getById("roll-button").tap();

    await expect(app.getById("die-result")).toHaveCount(100);
    await expect.poll(() => app.getById("roll-button").boundingBox()).toEqual(expectedBox);
  });
}

test("a quick roll rolls its expression and does not move", async ({ app }) => {
  await app.launchApp({ hasSampleData: true, dice: [2, 3] });
  await expect(app.getById("quick-roll").first()).toBeVisible();
  const expectedLabels = await app.getById("quick-roll").allTextContents();

  await app.tapButtons("Roll 1d20+7 adv");

  await expect(app.getById("roll-total")).toHaveText("10");
  await expect(app.getById("quick-roll")).toHaveText(expectedLabels);
});

test("the dismissed hint stays away after a relaunch", async ({ app }) => {
  await app.launchApp();
  await app.tapButtons("Dismiss hint");

  await app.relaunchApp();

  await expect(app.getText("The digits add up to your die")).toBeHidden();
});

import { expect, test } from "./support/test";

test.beforeEach(async ({ app }) => {
  await app.launchApp({ hasSampleData: true, dice: [2, 2, 2, 2, 2, 2, 2, 2] });
  await app.openTab("history");
});

test("a tap shows every die of a long roll", async ({ app }) => {
  const dice = app.getById("history-row").filter({ hasText: "Fireball" }).getByTestId("die-result");
  await expect(dice).toHaveCount(4);

  await app.tapButtons(/^Fireball/);

  await expect(dice).toHaveCount(8);
});

test("rolling again adds a row at the top under the same name", async ({ app }) => {
  await app.tapButtons("Roll Fireball again");

  await expect(app.getById("history-row").first()).toContainText("16Fireball");
});

test("clearing needs confirmation", async ({ app }) => {
  await app.tapButtons("Clear history", "Cancel");
  await expect(app.getText("128 rolls")).toBeVisible();

  await app.tapButtons("Clear history", "Clear");
  await expect(app.getText("No rolls yet.")).toBeVisible();
});

test("statistics give a verdict only for a die with enough rolls", async ({ app }) => {
  await app.tapButtons("Dice statistics");

  await expect(app.getById("die-statistics").filter({ hasText: "d6" })).toContainText(
    "Too few rolls to tell",
  );
  await expect(app.getById("die-statistics").filter({ hasText: "d20" })).toContainText(
    "Looks fair",
  );
});

test("testing a die rolls 10,000 without touching History", async ({ app }) => {
  await app.tapButtons("Dice statistics");

  await app.getButton("Test these dice").first().tap();

  await expect(app.getById("die-statistics").first()).toContainText("10,000 test rolls");
  await app.tapButtons("Back");
  await expect(app.getText("128 rolls")).toBeVisible();
});

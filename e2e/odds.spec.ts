import { expect, test } from "./support/test";

const THREE_D6_PLUS_2 = { setup: { bits: "0110", count: 3, modifier: 2 } };

test("the sheet gives the chance of the chosen target", async ({ app }) => {
  await app.launchApp(THREE_D6_PLUS_2);

  await app.tapButtons("Odds, average 12.5", "Raise target");

  await expect(app.getById("odds-chance")).toHaveText("37.5%to roll 14 or more");
});

test("dragging the slider to its start gives the certain target", async ({ app, page }) => {
  await app.launchApp(THREE_D6_PLUS_2);
  await app.getById("odds-summary").tap();

  await app.dragTouch(page.getByRole("slider", { name: "target" }), { x: -160, y: 0 });

  await expect(app.getById("odds-chance")).toHaveText("100%to roll 5 or more");
});

test("a wide roll is computed when its sheet opens", async ({ app }) => {
  await app.launchApp({ setup: { mode: "text", textExpr: "20d1000" } });

  await app.tapButtons("Odds");

  await expect(app.getText("10010")).toBeVisible();
});

test("a roll that is too costly says so and still rolls", async ({ app }) => {
  await app.launchApp({ setup: { mode: "text", textExpr: "20d1000kh10" } });

  await app.tapButtons("Odds");
  await expect(app.getText(/too many outcomes/)).toBeVisible();

  await app.tapButtons("Close");
  await app.getById("roll-button").tap();
  await expect(app.getById("die-result")).toHaveCount(20);
});

test("a favorite shows the odds of each part", async ({ app }) => {
  await app.launchApp({ hasSampleData: true });
  await app.openTab("favorites");

  await app.tapButtons(/^Longsword/);

  await expect(app.getById("odds-summary")).toContainText(["avg 17.5", "avg 8.5"]);
});

import { AxeBuilder } from "@axe-core/playwright";

import { PHONE_SCENES, SCENES, showScene } from "./support/scenes";
import { expect, test } from "./support/test";

// Themes alternate: both share one structure, and a unit test checks the contrast of each.
Object.entries({ ...SCENES, ...PHONE_SCENES }).forEach(([name, scene], index) => {
  test(`axe finds nothing serious in ${name}`, async ({ app, page }) => {
    await showScene(app, scene, index % 2 === 0 ? "dark" : "light");

    const { violations } = await new AxeBuilder({ page }).analyze();

    const seriousViolations = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect(seriousViolations).toEqual([]);
  });
});

test("a sheet holds keyboard focus", async ({ app, page }) => {
  await app.launchApp();
  await app.getById("odds-summary").tap();
  await expect(app.getButton("Close")).toBeVisible();

  for (let pressCount = 0; pressCount < 10; pressCount++) {
    await page.keyboard.press("Tab");
    expect(await page.evaluate(() => document.activeElement.matches("body, [role=dialog] *"))).toBe(
      true,
    );
  }
});

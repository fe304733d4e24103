import { expect, test } from "./support/test";

/** Counts draw calls and the GL objects that exist, in `window.glCounts`. */
function instrumentWebGl() {
  const counts = { Buffer: 0, Texture: 0, Program: 0, drawCalls: 0 };
  const prototype = WebGL2RenderingContext.prototype;
  function countCalls(methodName, countName, increment) {
    const original = prototype[methodName];
    prototype[methodName] = function (...parameters) {
      counts[countName] += increment;
      return original.apply(this, parameters);
    };
  }
  for (const kind of ["Buffer", "Texture", "Program"]) {
    countCalls(`create${kind}`, kind, 1);
    countCalls(`delete${kind}`, kind, -1);
  }
  countCalls("drawArrays", "drawCalls", 1);
  window.glCounts = counts;
}

async function openBigRoll(app, options) {
  await app.page.addInitScript(instrumentWebGl);
  await app.launchApp(options);
  await app.getById("big-roll-button").tap();
  await expect(app.getById("big-roll-result")).toBeVisible();
  await expect.poll(async () => (await getGlCounts(app)).drawCalls).toBeGreaterThan(0);
}

function getGlCounts(app) {
  return app.page.evaluate(() => window.glCounts);
}

test("three is loaded only when Big Roll first opens", async ({ app, page }) => {
  await app.launchApp();
  expect(await page.evaluate(() => window.__THREE__)).toBeUndefined();

  await app.getById("big-roll-button").tap();

  await expect.poll(() => page.evaluate(() => window.__THREE__)).toBe("162");
});

test("no frame is drawn once the dice rest", async ({ app, page }) => {
  await openBigRoll(app);
  await page.waitForTimeout(500);
  const expectedCounts = await getGlCounts(app);

  await page.waitForTimeout(500);

  expect(await getGlCounts(app)).toEqual(expectedCounts);
});

test("fifty rolls in a row leave the buffer, texture and program counts unchanged", async ({
  app,
  page,
}) => {
  await openBigRoll(app, {
    setup: { mode: "text", textExpr: "1d20+2d6+1d1000" },
    settings: { animation: "none" },
  });
  const { drawCalls, ...expectedCounts } = await getGlCounts(app);

  for (let rollCount = 0; rollCount < 50; rollCount++)
    await app.swipeFrom(app.getButton("Roll again"), "up");

  await expect
    .poll(() => page.evaluate(() => JSON.parse(localStorage["nibble:history"]).rolls.length))
    .toBe(51);
  expect(await getGlCounts(app)).toMatchObject(expectedCounts);
});

test("closing disposes of the buffers and programs", async ({ app }) => {
  await openBigRoll(app);

  await app.tapButtons("Close");

  await expect.poll(() => getGlCounts(app)).toMatchObject({ Buffer: 0, Program: 0 });
});

test("without GL, the total and flat dice still show", async ({ app, page }) => {
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await app.launchApp({ dice: [13], setup: { modifier: 2 } });

  await app.getById("big-roll-button").tap();

  await expect(app.getById("big-roll-result")).toHaveText("15");
  await expect.poll(() => app.getDieLabels(app.getById("big-roll"))).toEqual(["d20: 13"]);
});

test("under Reduce Motion there is no animation to skip", async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await app.launchApp();

  await app.getById("big-roll-button").tap();

  await expect(app.getById("big-roll")).toBeVisible();
  expect(await app.getButton("Skip to the result").count()).toBe(0);
});

import { AppDriver } from "./support/AppDriver";
import { expect, test } from "./support/test";

const FIXTURE_PATH = "test/fixtures/backup-v1.json";

async function openSettings(app, options = {}) {
  await app.launchApp(options);
  await app.openTab("settings");
}

async function readStorage(app) {
  await app.relaunchApp();
  const values = await app.page.evaluate(() => ({ ...localStorage }));
  return Object.fromEntries(Object.entries(values).map(([key, json]) => [key, JSON.parse(json)]));
}

test("a valid 0000 roll takes effect", async ({ app }) => {
  await openSettings(app);

  await app.tapButtons(/^0000 rolls/);
  await app.getField("0000 rolls").fill("4D6 k3");
  await app.tapButtons("Save");

  await app.openTab("roll");
  await expect(app.getById("setup-label")).toHaveText("4d6kh3");
});

test("an invalid 1 1 1 roll is refused in place and the old one kept", async ({ app, page }) => {
  await openSettings(app);

  await app.tapButtons(/^“1 1 1” rolls/);
  await page.getByRole("textbox").fill("2d0");

  await expect(app.getText("Can't read that roll. A die needs at least one side.")).toBeVisible();
  await expect(app.getButton("Save")).toBeDisabled();
  await app.tapButtons("Close");
  await expect(app.getButton(/^“1 1 1” rolls 1d100/)).toBeVisible();
});

for (const [optionName, colorScheme, expectedColor] of [
  ["Light", "dark", "rgb(31, 27, 45)"],
  ["Match phone", "light", "rgb(31, 27, 45)"],
  ["Match phone", "dark", "rgb(246, 243, 234)"],
  ["Dark", "light", "rgb(246, 243, 234)"],
]) {
  test(`the theme ${optionName} on a ${colorScheme} phone draws text in ${expectedColor}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await openSettings(app);

    await app.chooseOption(optionName);

    await expect(app.getText("Daggerheart")).toHaveCSS("color", expectedColor);
  });
}

test("Settings opens the manual", async ({ app }) => {
  await openSettings(app);

  await app.tapButtons("Manual");
  await app.chooseOption("Initiative");

  await expect(app.getText("Real dice welcome")).toBeVisible();
});

test.describe("backup", () => {
  test("an export restores everything in an empty app", async ({ app, page, browser }) => {
    await openSettings(app, {
      hasSampleData: true,
      setup: { count: 3 },
      settings: { daggerheart: true },
    });
    const download = page.waitForEvent("download");
    await app.tapButtons(/^Export a backup/);
    const emptyApp = new AppDriver(await browser.newPage());
    await openSettings(emptyApp);

    await emptyApp.importBackup(await (await download).path());
    await emptyApp.tapButtons("Import");

    expect(await readStorage(emptyApp)).toEqual(await readStorage(app));
    await emptyApp.page.close();
  });

  test("the preview says what a file adds, and that a second import adds nothing", async ({
    app,
  }) => {
    await openSettings(app);

    await app.importBackup(FIXTURE_PATH);
    await expect(app.getText("Adds 7 favorites, 1 party, 11 rolls")).toBeVisible();
    await app.tapButtons("Import");

    await app.importBackup(FIXTURE_PATH);
    await expect(app.getText("No new favorites, parties or rolls")).toBeVisible();
    await expect(app.getButton("Import")).toBeDisabled();
  });

  test("a wrong file names the cause and changes nothing", async ({ app }) => {
    await app.launchApp({ hasSampleData: true });
    const expectedStorage = await readStorage(app);
    await app.openTab("settings");

    await app.importBackup("package.json");

    await expect(app.getText("This file isn't a Nibble backup.")).toBeVisible();
    expect(await readStorage(app)).toEqual(expectedStorage);
  });
});

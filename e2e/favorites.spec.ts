import { createTestFavorite } from "../test/fakes/records";
import { LONG_NAMES } from "./support/scenes";
import { expect, test } from "./support/test";

async function openFavorites(app, options = { hasSampleData: true }) {
  await app.launchApp(options);
  await app.openTab("favorites");
}

async function starFirstRoll(app) {
  await app.launchApp({ setup: { bits: "1000", modifier: 3 } });
  await app.getById("roll-button").tap();
  await app.openTab("history");
  await app.getById("history-star").tap();
}

test("a starred roll appears under its tag in Favorites", async ({ app }) => {
  await starFirstRoll(app);

  await app.getById("favorite-name-input").fill("Longsword");
  await app.getById("favorite-tag-input").fill("Melee");
  await app.getById("favorite-save").tap();

  await app.openTab("favorites");
  await expect(app.getText("Melee")).toBeVisible();
  await expect(app.getById("favorite-row")).toContainText("Longsword1d8+3");
});

test("starring creates nothing until Save", async ({ app }) => {
  await starFirstRoll(app);

  await app.tapButtons("Back");

  await expect(app.getButton("Star 1d8+3")).toBeVisible();
  await app.openTab("favorites");
  await expect(app.getText("No favorites yet.")).toBeVisible();
});

test("unstarring deletes the favorite after confirmation", async ({ app }) => {
  await starFirstRoll(app);
  await app.getById("favorite-name-input").fill("Longsword");
  await app.tapButtons("Save");

  await app.tapButtons("Unstar 1d8+3", "Delete");

  await app.openTab("favorites");
  await expect(app.getText("No favorites yet.")).toBeVisible();
});

test("one term shows only its result, and Roll all shows both with the combined total", async ({
  app,
}) => {
  await openFavorites(app, {
    dice: [5, 3, 2, 4],
    data: { favorites: { favorites: [createTestFavorite("Smite", "1d8+2d6+1")] } },
  });
  await app.tapButtons(/^Smite/);

  await app.tapButtons("Roll 1d8");
  await expect(app.getById("part-total")).toHaveText(["5"]);
  await expect(app.getById("combined-total")).toBeHidden();

  await app.tapButtons("Roll all");
  await expect(app.getById("part-total")).toHaveText(["3", "6"]);
  await expect(app.getById("combined-total")).toHaveText("10");
});

test("a row shows its result, without the Roller's advantage", async ({ app }) => {
  await openFavorites(app, { hasSampleData: true, dice: [16, 5, 20], setup: { advantage: "adv" } });

  await app.tapButtons("Roll Longsword");

  await expect(app.getById("favorite-result")).toHaveText("23To hit9Damage32Total");
});

test("Critical hit doubles the damage dice", async ({ app }) => {
  await openFavorites(app, { hasSampleData: true, dice: [20, 5, 6] });

  await app.tapButtons(/^Longsword/, "Critical hit");

  await expect(app.getById("part-total")).toHaveText(["27", "15"]);
});

test("Critical hit is disabled past a limit", async ({ app }) => {
  await openFavorites(app, {
    data: { favorites: { favorites: [createTestFavorite("Meteor", "20d6+20d6+20d6")] } },
  });

  await app.tapButtons(/^Meteor/);

  await expect(app.getButton("Critical hit")).toBeDisabled();
});

test("the editor names each invalid field and keeps what was typed", async ({ app }) => {
  await openFavorites(app, {});
  await app.tapButtons("Add favorite");

  await app.getField("Sides").fill("2000");
  await app.tapButtons("Save");

  await expect(app.getText("Enter a name")).toBeVisible();
  await expect(app.getText("Enter a number from 1 to 1000")).toBeVisible();
  await expect(app.getField("Sides")).toHaveValue("2000");
});

test("the editor previews labelled terms with options", async ({ app }) => {
  await openFavorites(app, {});
  await app.tapButtons("Add favorite");

  await app.getField("Label").fill("To hit");
  await app.tapButtons("Add dice");
  await app.getField("Options").last().fill("ro<3");
  await app.getField("Bonus").last().fill("-1");

  await expect(app.getById("favorite-preview")).toHaveText("1d20 · 1d6ro<3-1");
});

test("leaving the editor with changes asks first", async ({ app }) => {
  await openFavorites(app, {});
  await app.tapButtons("Add favorite");
  await app.getField("Name").fill("Axe");

  await app.tapButtons("Back", "Keep editing");
  await expect(app.getField("Name")).toHaveValue("Axe");

  await app.tapButtons("Back", "Discard");
  await expect(app.getText("No favorites yet.")).toBeVisible();
});

test("Duplicate saves a copy beside the original", async ({ app }) => {
  await openFavorites(app);

  await app.tapButtons(/^Fireball/, "Edit", "Duplicate", "Save", "Back");

  await expect(app.getText(/^Fireball/)).toHaveText(["Fireball", "Fireball copy"]);
});

test("deleting from the editor returns to the list", async ({ app, page }) => {
  await openFavorites(app);

  await app.tapButtons(/^Fireball/, "Edit", "Delete");
  await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).tap();

  await expect(app.getText("5 saved rolls")).toBeVisible();
});

test("search narrows the list", async ({ app }) => {
  await openFavorites(app);

  await app.tapButtons("Search");
  await app.getField("Search favorites").fill("FIRE");

  await expect(app.getById("favorite-row")).toHaveText([/Fireball/]);
});

test("reordering moves a favorite within its tag", async ({ app }) => {
  await openFavorites(app);

  await app.tapButtons("Reorder", "Move Sneak attack up", "Done");

  await expect(app.getById("favorite-row").first()).toContainText("Sneak attack");
});

for (const name of LONG_NAMES) {
  test(`the name ${name} survives a relaunch`, async ({ app }) => {
    await openFavorites(app, {});
    await app.tapButtons("Add favorite");
    await app.getField("Name").fill(name);
    await app.tapButtons("Save");

    await app.relaunchApp();

    await app.openTab("favorites");
    await expect(app.getText(name)).toBeVisible();
  });
}

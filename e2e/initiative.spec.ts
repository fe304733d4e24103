import { createLargeData } from "../test/fakes/largeData";
import { createSampleData } from "../dev/sampleData";
import { expect, test } from "./support/test";

async function openInitiative(app, options = { hasSampleData: true }) {
  await app.launchApp(options);
  await app.openTab("initiative");
}

async function addPlayers(app, ...names) {
  await app.getById("combatant-add").tap();
  for (const name of names) {
    await app.getById("combatant-name-input").fill(name);
    await app.tapButtons(name === names.at(-1) ? "Add" : "Add another");
  }
  await app.waitUntilSheetCloses();
}

test("three Next turns return to the first of three combatants in round 2", async ({ app }) => {
  await openInitiative(app, { dice: [5, 18, 12] });
  await addPlayers(app, "Bard", "Monk", "Rogue");

  await app.tapButtons("Roll all", "Next turn", "Next turn", "Next turn");

  await expect(app.getById("combatant-name")).toHaveText(["Monk", "Rogue", "Bard"]);
  await expect(app.getButton(/^Monk, current turn/)).toBeVisible();
  await expect(app.getText("Round 2")).toBeVisible();
});

test("a saved party returns after clearing the encounter and relaunching", async ({ app }) => {
  await openInitiative(app, {});
  await addPlayers(app, "Bard", "Monk");
  await app.tapButtons("Parties");
  await app.getField("Party name").fill("Tuesday");
  await app.tapButtons("Save 2 players as a party", "Encounter menu", "Clear encounter", "Clear");
  await expect(app.getText("No combatants yet.")).toBeVisible();

  await app.relaunchApp();
  await app.openTab("initiative");
  await app.tapButtons("Parties", "Load Tuesday");

  await expect(app.getById("combatant-name")).toHaveText(["Bard", "Monk"]);
});

test("saving over a party's name asks first", async ({ app }) => {
  await openInitiative(app);
  await app.tapButtons("Parties");

  await app.getField("Party name").fill("tuesday GROUP");
  await app.tapButtons("Save 3 players as a party");

  await expect(app.getText("Replace “Tuesday group”?")).toBeVisible();
});

test("a party can be deleted", async ({ app }) => {
  await openInitiative(app);

  await app.tapButtons("Parties", "Delete Tuesday group", "Delete");

  await expect(app.getText("No saved parties yet")).toBeVisible();
});

test("five saved players, six goblins and a dragon are ready within 20 taps", async ({
  app,
  page,
}) => {
  const { parties, combatants } = createSampleData(new Date()).initiative;
  const initiative = {
    parties,
    combatants: combatants.filter(({ partyId }) => partyId),
    encounter: { currentCombatantId: null, round: 1 },
  };
  await app.launchApp({ data: { initiative } });
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener("touchstart", () => window.tapCount++, { capture: true });
  });
  async function typeIntoField(name, text) {
    await app.getField(name).tap();
    await page.keyboard.type(text);
  }

  await app.openTab("initiative");
  await app.tapButtons("Parties", "Load Tuesday group", "Add combatant");
  await app.chooseOption("Enemy");
  await typeIntoField("Name", "Goblin");
  await typeIntoField("Quantity", "6");
  await app.tapButtons("Add another");
  await typeIntoField("Name", "Dragon");
  await app.tapButtons("Add", "Roll all");

  await expect(app.getById("combatant-initiative")).toHaveText(Array(12).fill(/^\d+$/));
  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(20);
});

test("a relaunch restores the order, turn, round, hit points and conditions", async ({
  app,
  page,
}) => {
  await openInitiative(app);
  await app.tapButtons("Next turn", /^Ranger, 27 of/, "9", "Damage", /^Wizard, Player/);
  await page.getByRole("checkbox", { name: "Poisoned" }).tap();
  await app.tapButtons("Close");
  await expect(app.getById("combatant-row")).toContainText(["18 / 31", "Poisoned"]);
  const expectedRows = await app.getById("combatant-row").allTextContents();

  await app.relaunchApp();
  await app.openTab("initiative");

  await expect(app.getById("combatant-row")).toHaveText(expectedRows);
  await expect(app.getText("Round 3")).toBeVisible();
  await expect(app.getText("Goblin 1's turn · Wizard is next")).toBeVisible();
});

test("a typed negative initiative sorts the combatant", async ({ app }) => {
  await openInitiative(app);

  await app.tapButtons("Young dragon, initiative 22", "2", "Change sign", "OK");

  await expect(app.getById("combatant-initiative")).toHaveText([
    "19",
    "15",
    "15",
    "12",
    "8",
    "−2",
    "–",
  ]);
});

test("a typed condition is added", async ({ app }) => {
  await openInitiative(app);
  await app.tapButtons(/^Wizard, Player/);

  await app.getField("Other condition").fill(" Hexed ");
  await app.tapButtons("Add condition", "Close");

  await expect(app.getButton(/^Wizard, .*Hexed$/)).toBeVisible();
});

test("a tie can be reordered", async ({ app }) => {
  await openInitiative(app);

  await app.tapButtons(/^Goblin 1, Enemy/, "Go later", "Close");

  await expect(app.getText(/^Goblin \d$/)).toHaveText(["Goblin 2", "Goblin 1"]);
});

test("a combatant can be edited", async ({ app }) => {
  await openInitiative(app);
  await app.tapButtons(/^Wizard, Player/, "Edit");

  await app.getField("Name").fill("Sorcerer");
  await app.getField("Hit points").fill("22");
  await app.tapButtons("Save");

  await expect(app.getButton("Sorcerer, 22 of 22 hit points")).toBeVisible();
});

test("Undo brings a removed combatant back", async ({ app }) => {
  await openInitiative(app);

  await app.tapButtons(/^Ranger, current turn/, "Remove");
  await expect(app.getById("combatant-row")).toHaveCount(6);

  await app.tapButtons("Undo");
  await expect(app.getButton(/^Ranger, current turn/)).toBeVisible();
});

test("Remove enemies keeps the players", async ({ app }) => {
  await openInitiative(app);

  await app.tapButtons("Encounter menu", "Remove enemies", "Remove");

  await expect(app.getById("combatant-name")).toHaveText(["Ranger", "Wizard", "Cleric"]);
});

test("closing the add sheet with a typed name asks first", async ({ app }) => {
  await openInitiative(app, {});
  await app.getById("combatant-add").tap();
  await app.getField("Name").fill("Bard");

  await app.tapButtons("Close", "Keep editing");

  await expect(app.getField("Name")).toHaveValue("Bard");
});

test("the current row scrolls into view in a long encounter", async ({ app }) => {
  const { initiative } = createLargeData({ combatantCount: 100 });
  await openInitiative(app, {
    data: { initiative: { ...initiative, encounter: { currentCombatantId: null, round: 2 } } },
  });

  await app.tapButtons("Previous turn");

  await expect(app.getButton(/^Combatant 99, current turn/)).toBeInViewport();
});

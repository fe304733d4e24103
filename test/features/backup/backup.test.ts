import { readFileSync } from "node:fs";

import {
  formatBackup,
  MAX_BACKUP_BYTES,
  parseBackup,
  readBackup,
} from "../../../src/features/backup/backupFile";
import { mergeBackup, planImport } from "../../../src/features/backup/mergeBackup";
import { DEFAULT_SETTINGS } from "../../../src/data/settingsSlice";
import { DEFAULT_SETUP } from "../../../src/data/setupSlice";
import { createLargeData, createWorstCaseData } from "../../fakes/largeData";
import { createTestCombatant, createTestFavorite } from "../../fakes/records";

const FIXTURE_TEXT = readFileSync(require.resolve("../../fixtures/backup-v1.json"), "utf8");
const { format, version, exportedAt, ...BACKUP } = JSON.parse(FIXTURE_TEXT);

const EMPTY_DATA = {
  setup: DEFAULT_SETUP,
  settings: DEFAULT_SETTINGS,
  history: { rolls: [] },
  favorites: { favorites: [] },
  initiative: { parties: [], combatants: [], encounter: { currentCombatantId: null, round: 1 } },
};

function importWithDefaults(current, backup) {
  return mergeBackup(current, backup, planImport(current, backup).defaultChoices);
}

function editFixture(changes) {
  return JSON.stringify({ ...JSON.parse(FIXTURE_TEXT), ...changes });
}

describe("reading", () => {
  test.each([
    ["as exported", FIXTURE_TEXT],
    ["with times in another zone", FIXTURE_TEXT.replaceAll("T20:00:00.000Z", "T15:00:00-05:00")],
    ["with a byte order mark", `\ufeff${FIXTURE_TEXT}`],
    ["with CRLF line ends", FIXTURE_TEXT.replaceAll("\n", "\r\n")],
    ["indented with tabs", JSON.stringify(JSON.parse(FIXTURE_TEXT), null, "\t")],
  ])("reads a version 1 file %s", (_, text) => {
    expect(parseBackup(text)).toMatchObject({ isValid: true, data: BACKUP });
  });

  test.each([
    ["an empty file", " \n", /empty/],
    ["other text", "name,dice\n", /isn't a Nibble backup/],
    ["other JSON", '{"version":1}', /isn't a Nibble backup/],
    ["a truncated file", FIXTURE_TEXT.slice(0, 500), /cut short/],
    ["a newer version", editFixture({ version: 2 }), /newer version/],
    ["a missing section", editFixture({ history: undefined }), /history section .* damaged/],
    [
      "an invalid record",
      FIXTURE_TEXT.replace('"flat": 0', '"flat": "x"'),
      /favorites section .* favorites\.0\.flat/,
    ],
    [
      "duplicate ids",
      editFixture({ history: { rolls: Array(2).fill(BACKUP.history.rolls[0]) } }),
      /history section/,
    ],
  ])("refuses %s and names the cause", (_, text, expectedError) => {
    expect(parseBackup(text)).toEqual({
      isValid: false,
      error: expect.stringMatching(expectedError),
    });
  });

  test("refuses a file over 10 MB without reading it", async () => {
    const readText = jest.fn();

    expect((await readBackup({ sizeBytes: MAX_BACKUP_BYTES + 1, readText })).error).toMatch(
      /over 10 MB/,
    );
    expect(readText).not.toHaveBeenCalled();
  });
});

describe("writing", () => {
  test("holds the header and the stored slices, and nothing else", () => {
    const state = { ...BACKUP, toast: null, setup: { ...BACKUP.setup, _persist: {} } };

    expect(JSON.parse(formatBackup(state, new Date(exportedAt)))).toEqual({
      format,
      version,
      exportedAt,
      ...BACKUP,
    });
  });

  test("keeps the largest history within the import limit", () => {
    expect(
      Buffer.byteLength(formatBackup({ ...EMPTY_DATA, ...createWorstCaseData() }, new Date())),
    ).toBeLessThan(MAX_BACKUP_BYTES);
  });
});

describe("merging", () => {
  test("restores everything into an empty app", () => {
    expect(importWithDefaults(EMPTY_DATA, BACKUP)).toEqual(BACKUP);
  });

  test("adds nothing the second time", () => {
    const importedOnce = importWithDefaults(EMPTY_DATA, BACKUP);

    expect(
      mergeBackup(importedOnce, BACKUP, { replacesSettings: true, replacesEncounter: true }),
    ).toMatchObject({
      history: importedOnce.history,
      favorites: importedOnce.favorites,
      initiative: {
        parties: importedOnce.initiative.parties,
        combatants: { length: importedOnce.initiative.combatants.length },
      },
    });
  });

  test("keeps the phone's version of a favorite with the same id", () => {
    const editedFavorite = { ...BACKUP.favorites.favorites[0], name: "Renamed" };

    const { favorites } = importWithDefaults(
      { ...EMPTY_DATA, favorites: { favorites: [editedFavorite] } },
      BACKUP,
    ).favorites;

    expect(favorites.filter(({ id }) => id === editedFavorite.id)).toEqual([editedFavorite]);
  });

  test("keeps changed settings and a running encounter by default", () => {
    const current = {
      ...EMPTY_DATA,
      settings: { ...DEFAULT_SETTINGS, haptics: false },
      initiative: { ...EMPTY_DATA.initiative, combatants: [createTestCombatant("Bard")] },
    };

    expect(planImport(current, BACKUP)).toMatchObject({
      hasDifferentSettings: true,
      hasDifferentEncounter: true,
      defaultChoices: { replacesSettings: false, replacesEncounter: false },
    });
  });

  test("reports the rolls that a full history would drop", () => {
    const newerRoll = { ...BACKUP.history.rolls[0], createdAt: "2030-01-01T00:00:00.000Z" };

    const plan = planImport(
      { ...EMPTY_DATA, ...createLargeData() },
      { ...EMPTY_DATA, history: { rolls: [newerRoll] } },
    );

    expect(plan).toMatchObject({ newRollCount: 1, displacedRollCount: 1 });
  });

  test("refuses to exceed the limit of favorites", () => {
    const current = { ...EMPTY_DATA, ...createLargeData({ favoriteCount: 700 }) };

    expect(
      planImport(current, {
        ...EMPTY_DATA,
        favorites: { favorites: [createTestFavorite("Axe", "1d8")] },
      }).limitError,
    ).toMatch(/over 700 favorites/);
  });
});

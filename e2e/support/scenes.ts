import { createSeededRandomSource } from "../../test/fakes/randomSources";
import {
  createTestCombatant,
  createTestFavorite,
  createTestRoll,
  createTestTerm,
} from "../../test/fakes/records";
import type { AppDriver, LaunchOptions } from "./AppDriver";

/** A screen in one state, for screenshots and accessibility scans. */
export interface Scene extends LaunchOptions {
  prepareScene?(app: AppDriver): Promise<unknown>;
}

export const LONG_NAMES = [
  "Greatsword of the Thrice-Crowned Monarch",
  "🔥🐉 Épée à deux mains très très longue ⚔️",
  "سيف الملك العظيم ذو الحدين القاطع للحديد",
];

const LONG_NAME_DATA: LaunchOptions["data"] = {
  favorites: {
    favorites: LONG_NAMES.map((name, sortIndex) =>
      createTestFavorite(name, "0", {
        id: `favorite ${sortIndex}`,
        sortIndex,
        tag: "A tag with thirty characters!!",
        flat: 9999,
        terms: ["Twenty characters ok", "Radiant", "Necrotic"].map((label) =>
          createTestTerm(20, 1000, { label }),
        ),
      }),
    ),
  },
  history: {
    rolls: LONG_NAMES.map((name, index) => ({
      ...createTestRoll("20d1000+20d100+20d12+20d4-9999", createSeededRandomSource(index), {
        advantage: "dis",
      }),
      id: `roll ${index}`,
      name,
    })),
  },
  initiative: {
    parties: [],
    encounter: { currentCombatantId: null, round: 112 },
    combatants: LONG_NAMES.map((name, index) =>
      createTestCombatant([...name].slice(0, 30).join(""), {
        id: `combatant ${index}`,
        initiative: -100 - index,
        hitPoints: { current: 9999, maximum: 9999 },
        conditions: ["Concentrating", "Twenty characters ok", "Prone"],
      }),
    ),
  },
};

function createRollScene(textExpr: string, dice?: number[], setup?: Scene["setup"]): Scene {
  return {
    hasSampleData: true,
    dice,
    setup: { mode: "text", textExpr, ...setup },
    prepareScene: (app) => app.getById("roll-button").tap(),
  };
}

export function createBigRollScene(
  textExpr: string,
  dice?: number[],
  setup?: Scene["setup"],
): Scene {
  return {
    dice,
    setup: { mode: "text", textExpr, ...setup },
    async prepareScene(app) {
      await app.swipeFrom(app.getById("roll-button"), "up");
      await app.getById("big-roll-result").waitFor();
    },
  };
}

function createTabScene(
  tab: Parameters<AppDriver["openTab"]>[0],
  options: LaunchOptions,
  ...buttons: (string | RegExp)[]
): Scene {
  return {
    ...options,
    async prepareScene(app) {
      await app.openTab(tab);
      await app.tapButtons(...buttons);
    },
  };
}

function createManualScene(pageTitle: string): Scene {
  return {
    async prepareScene(app) {
      await app.holdTouch(app.getById("roll-button"));
      await app.chooseOption(pageTitle);
    },
  };
}

const SAMPLE: LaunchOptions = { hasSampleData: true };
const LONG: LaunchOptions = { data: LONG_NAME_DATA };
const THREE_D6: Scene["setup"] = { bits: "0110", count: 3, modifier: 2 };

export const BIG_ROLL_SCENES: Record<string, Scene> = {
  "big-roll-advantage": createBigRollScene("1d20+7", [20, 7], { advantage: "adv" }),
  "big-roll-mixed": createBigRollScene("d4+d6+d8+d10+d12+d20", [3, 6, 5, 9, 1, 14]),
  "big-roll-duality": createBigRollScene("duality+2", [9, 5]),
  "big-roll-d7": createBigRollScene("1d7", [1]),
  "big-roll-d1000": createBigRollScene("1d1000", [869]),
  "big-roll-20d6": createBigRollScene("20d6"),
  "big-roll-100-dice": createBigRollScene("20d100+20d20+20d8+20d6+20dF", undefined, {
    advantage: "adv",
  }),
};

export const SCENES: Record<string, Scene> = {
  "roller-first-launch": {},
  "roller-binary": { ...SAMPLE, setup: THREE_D6 },
  "roller-text": createRollScene("1d20+2d6+8", [17, 6, 3, 4, 2, 5], { advantage: "adv" }),
  "roller-daggerheart": {
    ...createRollScene("", [9, 5], { mode: "binary", modifier: 2 }),
    settings: { daggerheart: true },
  },
  "roller-custom-die": {
    ...createRollScene("", undefined, {
      mode: "binary",
      bits: "0110",
      customSides: 1000,
      count: 20,
      modifier: -999,
    }),
    settings: { modifierMode: "perDie" },
  },
  "roller-over-limit": { setup: { count: 20 }, settings: { zeroRoll: "4d6kh3" } },
  "roller-options": createRollScene("3d10r1!>=8+2dF", [1, 10, 4, 8, 3, 1, 3]),
  "roller-error": { setup: { mode: "text", textExpr: "26d6" } },
  "roller-save-failure": { failure: "write" },
  "number-pad": {
    setup: THREE_D6,
    async prepareScene(app) {
      await app.holdTouch(app.getById("bit-4"));
      await app.tapButtons("1", "0", "0", "1");
    },
  },
  ...BIG_ROLL_SCENES,
  "favorites-empty": createTabScene("favorites", {}),
  favorites: createTabScene("favorites", SAMPLE, "Roll Longsword", "Roll Fireball"),
  "favorites-long-names": createTabScene("favorites", LONG, `Roll ${LONG_NAMES[0]}`),
  "favorite-detail": createTabScene(
    "favorites",
    { ...SAMPLE, dice: [16, 8] },
    /^Longsword/,
    "Roll all",
  ),
  "favorite-detail-long": createTabScene("favorites", LONG, /^Greatsword/, "Roll all"),
  "favorite-editor": createTabScene("favorites", SAMPLE, /^Longsword/, "Edit"),
  "favorite-editor-error": createTabScene("favorites", {}, "Add favorite", "Save"),
  "history-empty": createTabScene("history", {}),
  history: createTabScene("history", SAMPLE),
  "history-long-names": createTabScene("history", LONG, /^🔥/),
  "history-confirmation": createTabScene("history", SAMPLE, "Clear history"),
  statistics: createTabScene("history", SAMPLE, "Dice statistics"),
  "initiative-empty": createTabScene("initiative", {}),
  initiative: createTabScene("initiative", SAMPLE),
  "initiative-long-names": createTabScene("initiative", LONG),
  "initiative-add": createTabScene("initiative", SAMPLE, "Add combatant"),
  "initiative-combatant": createTabScene("initiative", SAMPLE, /^Goblin 1, Enemy/),
  "initiative-hit-points": createTabScene("initiative", SAMPLE, /^Ranger, 27 of/, "5"),
  "initiative-menu": createTabScene("initiative", SAMPLE, "Encounter menu"),
  settings: createTabScene("settings", {}),
  "settings-end": {
    async prepareScene(app) {
      await app.openTab("settings");
      await app.getText("Privacy").scrollIntoViewIfNeeded();
    },
  },
  "settings-notation": createTabScene("settings", {}, /^0000 rolls/),
  "manual-digits": createManualScene("Digits"),
  "manual-gestures": createManualScene("Gestures"),
  "manual-options": createManualScene("Options"),
  "load-error": { failure: "read" },
};

/** Scenes that start from a control which the wrist layout lacks. */
export const PHONE_SCENES: Record<string, Scene> = {
  odds: { setup: THREE_D6, prepareScene: (app) => app.getById("odds-summary").tap() },
  "odds-duality": {
    settings: { daggerheart: true },
    prepareScene: (app) => app.getById("odds-summary").tap(),
  },
  "odds-too-costly": {
    setup: { mode: "text", textExpr: "20d1000kh10" },
    prepareScene: (app) => app.getById("odds-summary").tap(),
  },
  "roller-option-keys": {
    setup: { mode: "text", textExpr: "4d6kh3" },
    prepareScene: (app) => app.tapButtons("More options"),
  },
  "roller-labelled-parts": {
    ...SAMPLE,
    async prepareScene(app) {
      await app.openTab("favorites");
      await app.tapButtons("Roll Longsword");
      await app.openTab("roll");
    },
  },
  "backup-import": {
    ...SAMPLE,
    async prepareScene(app) {
      await app.openTab("settings");
      await app.importBackup("test/fixtures/backup-v1.json");
    },
  },
  "favorites-reorder": createTabScene("favorites", SAMPLE, "Reorder"),
  "initiative-parties": createTabScene("initiative", SAMPLE, "Parties"),
};

export const WRIST_SCENES: Record<string, Scene> = {
  menu: { prepareScene: (app) => app.tapButtons("Menu") },
};

export async function showScene(
  app: AppDriver,
  scene: Scene,
  theme: "dark" | "light",
): Promise<void> {
  await app.launchApp({ ...scene, settings: { ...scene.settings, theme } });
  await scene.prepareScene?.(app);
  // Lets springs and sheet transitions finish.
  await app.page.waitForTimeout(700);
}

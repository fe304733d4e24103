import { createRollAllRequest } from "../../src/core/favorites/favoriteRequests";
import { dataImported } from "../../src/data/dataImported";
import {
  createFavorite,
  favoriteDeleted,
  favoriteEdited,
  favoriteMoved,
} from "../../src/data/favoritesSlice";
import { recordRolls } from "../../src/data/historySlice";
import * as initiative from "../../src/data/initiativeSlice";
import {
  addCombatants,
  loadParty,
  removeCombatantWithUndo,
  saveParty,
} from "../../src/data/initiativeThunks";
import { createFavoriteRollRequest, createRollAgainRequest } from "../../src/data/rollSources";
import { SLICE_SCHEMAS } from "../../src/data/schemas";
import { selectFavorites, selectRolls, selectTurnOrder } from "../../src/data/selectors";
import { settingsChanged } from "../../src/data/settingsSlice";
import { updateSetup } from "../../src/data/setupSlice";
import { formatBackup, parseBackup } from "../../src/features/backup/backupFile";
import { mergeBackup } from "../../src/features/backup/mergeBackup";
import { selectRollerRequest } from "../../src/features/roller/rollerRequest";
import {
  cycleAdvantage,
  flipBit,
  stepField,
  toggleMode,
} from "../../src/features/roller/setupActions";
import { createSeededRandomSource } from "../fakes/randomSources";
import { createTestFavorite } from "../fakes/records";
import { loadTestStore, installFakeTimers } from "../support/loadTestStore";

installFakeTimers();

const ACTION_COUNT = 2000;
const NOTATIONS = ["1d20+5", "4d6kh3", "duality+1d6", "3d10!>=8", "4dF-1", "2d6r1min2", "7"];
const NAMES = ["Bard", "Épée 🐉", 'Say "hi"', "سيف", "__proto__"];

const randomSource = createSeededRandomSource(2027);

function pickItem(items) {
  return items.length === 0 ? undefined : items[randomSource.nextInt(items.length) - 1];
}

/** Returns the action of each control that `state` shows, and a falsy value for the others. */
function listUserActions(state, olderBackup) {
  const { request } = selectRollerRequest(state);
  const roll = pickItem(selectRolls(state));
  const favorite = pickItem(selectFavorites(state));
  const combatant = pickItem(selectTurnOrder(state));
  const party = pickItem(state.initiative.parties);
  const name = pickItem(NAMES);
  const offset = pickItem([1, -1]);
  return [
    flipBit(pickItem([1, 2, 4, 8])),
    stepField(pickItem(["count", "modifier", "sides"]), offset * 3),
    toggleMode(),
    cycleAdvantage(),
    updateSetup({ textExpr: pickItem([...NOTATIONS, "1 1 1", "2d", ""]) }),
    settingsChanged({
      zeroRoll: pickItem(NOTATIONS),
      daggerheart: offset > 0,
      modifierMode: pickItem(["total", "perDie"]),
    }),
    request && recordRolls(Array(4).fill({ request, source: "roller" })),
    roll && recordRolls([createRollAgainRequest(roll)]),
    createFavorite(
      createTestFavorite(name, pickItem(NOTATIONS), { tag: pickItem([null, ...NAMES]) }),
      roll?.id,
    ),
    favorite &&
      recordRolls([createFavoriteRollRequest(favorite, createRollAllRequest(favorite, "d20"))]),
    favorite && favoriteEdited({ id: favorite.id, name, advantage: "adv" }),
    favorite && favoriteMoved({ id: favorite.id, offset }),
    favorite && favoriteDeleted(favorite.id),
    addCombatants({
      name,
      kind: pickItem(["player", "enemy"]),
      bonus: offset,
      initiative: null,
      maxHitPoints: 9,
      quantity: 1,
      sharesRoll: true,
    }),
    combatant &&
      initiative.initiativeAssigned([
        { combatantIds: [combatant.id], initiative: randomSource.nextInt(4) },
      ]),
    combatant && initiative.hitPointsAdjusted({ id: combatant.id, amount: offset * 5 }),
    combatant && initiative.conditionsChanged({ id: combatant.id, conditions: [name] }),
    combatant && initiative.tiedCombatantMoved({ id: combatant.id, offset }),
    combatant && removeCombatantWithUndo(combatant),
    combatant && saveParty(name),
    state.toast?.undoAction,
    initiative.turnAdvanced(),
    initiative.turnRewound(),
    party && pickItem([loadParty(party.id), initiative.partyDeleted(party.id)]),
    olderBackup &&
      ((dispatch) =>
        dispatch(
          dataImported(
            mergeBackup(state, olderBackup, {
              replacesSettings: true,
              replacesEncounter: offset > 0,
            }),
          ),
        )),
  ];
}

function readStoredSlices(storage) {
  const entries = Object.keys(SLICE_SCHEMAS).map((key) => [
    key,
    JSON.parse(storage.values.get(`nibble:${key}`)),
  ]);
  return Object.fromEntries(entries);
}

test("2,000 actions with relaunches and failing writes keep every saved record", async () => {
  let context = await loadTestStore();
  const { storage } = context.services;
  let olderBackup = null;
  const relaunchCounts = { healthy: 0, failing: 0 };
  await context.flushStorage();

  for (let actionIndex = 1; actionIndex <= ACTION_COUNT; actionIndex++) {
    context.dispatch(pickItem(listUserActions(context.getState(), olderBackup).filter(Boolean)));
    await jest.advanceTimersByTimeAsync(20);
    if (randomSource.nextInt(20) === 1) storage.rejectsWrites = !storage.rejectsWrites;
    if (actionIndex % 50 !== 0) continue;

    const { setup, settings, history, favorites, initiative: fight } = context.getState();
    olderBackup = parseBackup(formatBackup(context.getState(), new Date())).data;
    await context.flushStorage();
    // While writes fail, only what reached storage can survive; otherwise all of memory must.
    const expectedSlices = storage.rejectsWrites
      ? readStoredSlices(storage)
      : { setup, settings, history, favorites, initiative: fight };
    relaunchCounts[storage.rejectsWrites ? "failing" : "healthy"] += 1;
    jest.clearAllTimers();
    context = await loadTestStore({}, context.services);

    expect(context.getState()).toMatchObject({ ...expectedSlices, loadFailures: [] });
  }
  expect(Math.min(relaunchCounts.healthy, relaunchCounts.failing)).toBeGreaterThan(5);
});

import { createFavorite, favoriteDeleted, favoriteMoved } from "../../src/data/favoritesSlice";
import { historyCleared, recordRolls } from "../../src/data/historySlice";
import { groupFavorites } from "../../src/core/favorites/groupFavorites";
import { createRollAgainRequest } from "../../src/data/rollSources";
import { selectFavorites, selectRolls } from "../../src/data/selectors";
import { createLargeData } from "../fakes/largeData";
import { createTestFavorite, createTestRequest, createTestRoll } from "../fakes/records";
import { loadTestStore, installFakeTimers } from "../support/loadTestStore";

installFakeTimers();

const D6_REQUEST = { request: createTestRequest("1d6"), source: "roller" };

async function loadStarredRoll() {
  const context = await loadTestStore();
  const [roll] = context.dispatch(recordRolls([{ ...D6_REQUEST, name: "Dagger" }]));
  context.dispatch(createFavorite(createTestFavorite("Dagger", "1d6"), roll.id));
  return { ...context, favorite: selectFavorites(context.getState())[0] };
}

test("keeps the newest 500 rolls, newest first", async () => {
  const data = createLargeData();
  const { dispatch, getState } = await loadTestStore({ data });

  const [roll] = dispatch(recordRolls([D6_REQUEST]));

  expect(selectRolls(getState())).toEqual([roll, ...data.history.rolls.slice(0, 499)]);
});

test("records none of a batch if the random source fails during it", async () => {
  const { dispatch, getState } = await loadTestStore({ dice: [3] });

  expect(() => dispatch(recordRolls([D6_REQUEST, D6_REQUEST]))).toThrow();
  expect(selectRolls(getState())).toEqual([]);
});

test("rolling again repeats the request of the record", async () => {
  const { dispatch } = await loadTestStore({ dice: [1, 2, 6, 6] });
  const roll = createTestRoll("2d6", [1, 1, 1, 1], {
    modifier: 2,
    modifierMode: "perDie",
    advantage: "adv",
  });

  expect(dispatch(recordRolls([createRollAgainRequest(roll)]))[0].total).toBe(16);
});

test("saving a favorite stars the roll that it came from", async () => {
  const { getState, favorite } = await loadStarredRoll();

  expect(selectRolls(getState())[0]).toMatchObject({
    starredFavoriteId: favorite.id,
    favoriteId: null,
  });
});

test("deleting a favorite clears its star and leaves the row readable", async () => {
  const { dispatch, getState, favorite } = await loadStarredRoll();

  dispatch(favoriteDeleted(favorite.id));

  expect(selectRolls(getState())[0]).toMatchObject({ starredFavoriteId: null, name: "Dagger" });
});

test.each([
  ["clearing", historyCleared()],
  ["trimming", recordRolls(Array(500).fill(D6_REQUEST))],
])("%s history keeps a starred favorite", async (_, action) => {
  const { dispatch, getState, favorite } = await loadStarredRoll();

  dispatch(action);

  expect(selectFavorites(getState())).toEqual([favorite]);
});

test("moving a favorite swaps it with its neighbor in the same tag", async () => {
  const favorites = ["Melee", "Spells", "melee"].map((tag, sortIndex) =>
    createTestFavorite(`F${sortIndex}`, "1d6", { tag, sortIndex }),
  );
  const { dispatch, getState } = await loadTestStore({ data: { favorites: { favorites } } });

  dispatch(favoriteMoved({ id: "F2", offset: -1 }));

  expect(groupFavorites(selectFavorites(getState()))[0].favorites.map(({ id }) => id)).toEqual([
    "F2",
    "F0",
  ]);
});

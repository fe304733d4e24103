import { groupFavorites, searchFavorites } from "../../../src/core/favorites/groupFavorites";
import { createTestFavorite } from "../../fakes/records";

function groupTags(...tags) {
  return groupFavorites(
    tags.map((tag, index) => createTestFavorite(`F${index}`, "1d6", { tag })),
  ).map(({ tag }) => tag);
}

test("compares tags without case", () => {
  expect(groupTags("Melee", "melee", "MELEE")).toEqual(["Melee"]);
});

test("sorts tags alphabetically, with untagged favorites last", () => {
  expect(groupTags(null, "spells", "Melee")).toEqual(["Melee", "spells", null]);
});

test("searches without case or accents", () => {
  const favorites = [createTestFavorite("Épée", "1d8"), createTestFavorite("Bow", "1d8")];

  expect(searchFavorites(favorites, " EPE")).toEqual([favorites[0]]);
});

import type { StoredData } from "../src/data/schemas";
import { createSeededRandomSource } from "../test/fakes/randomSources";
import {
  createTestCombatant,
  createTestFavorite,
  createTestRoll,
  createTestTerm,
} from "../test/fakes/records";

const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;

const FAVORITES = [
  createTestFavorite("Longsword", "0", {
    tag: "Melee",
    terms: [
      createTestTerm(1, 20, { label: "To hit", bonus: 7 }),
      createTestTerm(1, 8, { label: "Damage", bonus: 4 }),
    ],
  }),
  createTestFavorite("Sneak attack", "1d6+3d6+4", { tag: "Melee" }),
  createTestFavorite("Fireball", "8d6", { tag: "Spells" }),
  createTestFavorite("Cure wounds", "2d8+3", { tag: "Spells" }),
  createTestFavorite("Magic missile", "3d4+3", { tag: "Spells" }),
  createTestFavorite("Ability score", "4d6kh3"),
].map((favorite, sortIndex) => ({ ...favorite, sortIndex }));

const COMBATANTS = [
  createTestCombatant("Young dragon", {
    kind: "enemy",
    bonus: 2,
    initiative: 22,
    hitPoints: { current: 131, maximum: 178 },
  }),
  createTestCombatant("Ranger", {
    bonus: 4,
    initiative: 19,
    hitPoints: { current: 27, maximum: 31 },
  }),
  createTestCombatant("Goblin 1", {
    kind: "enemy",
    bonus: 2,
    initiative: 15,
    hitPoints: { current: 3, maximum: 7 },
    conditions: ["Prone"],
  }),
  createTestCombatant("Goblin 2", {
    kind: "enemy",
    bonus: 2,
    initiative: 15,
    hitPoints: { current: 0, maximum: 7 },
  }),
  createTestCombatant("Wizard", { bonus: 1, initiative: 12 }),
  createTestCombatant("Cleric", {
    bonus: -1,
    initiative: 8,
    hitPoints: { current: 18, maximum: 40 },
    conditions: ["Blessed"],
  }),
  createTestCombatant("Wolf", { kind: "enemy", bonus: 2, hitPoints: { current: 11, maximum: 11 } }),
];

const PARTY_MEMBERS = ["Ranger", "Wizard", "Cleric", "Rogue", "Paladin"].map((name) =>
  createTestCombatant(name, { id: `member ${name}`, partyId: "party" }),
);

/** A character sheet, two days of rolls and a fight in progress. */
export function createSampleData(currentDate: Date): Partial<StoredData> {
  const randomSource = createSeededRandomSource(7);
  const recentRolls = [
    createTestRoll("3d6", [6, 4, 1], { modifier: 2 }),
    createTestRoll("1d20", [20, 7], { modifier: 7, advantage: "adv" }),
    {
      ...createTestRoll("8d6", [3, 5, 4, 6, 2, 3, 4, 4]),
      source: "favorite" as const,
      name: "Fireball",
      favoriteId: "Fireball",
    },
    createTestRoll("1d20", [1], { modifier: 5 }),
  ];
  const earlierRolls = [
    createTestRoll("duality", [9, 5], { modifier: 2 }),
    createTestRoll("2d8", [3, 5], { modifier: 1 }),
    ...Array.from({ length: 122 }, () =>
      createTestRoll("1d20", [randomSource.nextInt(20)], { modifier: 5 }),
    ),
  ];
  const rolls = [...recentRolls, ...earlierRolls].map((roll, index) => {
    const ageMinutes = index + (index < recentRolls.length ? 0 : DAY_MINUTES);
    return {
      ...roll,
      id: `roll ${index}`,
      createdAt: new Date(currentDate.getTime() - ageMinutes * MINUTE_MS).toISOString(),
    };
  });
  return {
    history: { rolls },
    favorites: { favorites: FAVORITES },
    initiative: {
      parties: [{ id: "party", name: "Tuesday group", createdAt: currentDate.toISOString() }],
      combatants: [...COMBATANTS, ...PARTY_MEMBERS],
      encounter: { currentCombatantId: "Ranger", round: 3 },
    },
  };
}

import { DiceRoll, NumberGenerator } from "@dice-roller/rpg-dice-roller";
import * as fc from "fast-check";

import { rollDice } from "../../../src/core/dice/rollDice";
import { createSeededRandomSource } from "../../fakes/randomSources";
import { createTestRequest } from "../../fakes/records";

// The peer explodes before it rerolls and reads "!>=5" as a threshold, so those pairs are left out.
const SHARED_OPTIONS = [
  ...["", "r1", "r<3", "ro1", "ro<=2", "min3", "!", "kh2", "k2", "kl1", "dh1", "dl1", "d1"],
  ...[">=4", ">3", "<=2", "<3", "r1kh2", "ro<3dl1", "!kh2", "kh2>=4", "min2kl2"],
];

const diceTerm = fc
  .tuple(
    fc.integer({ min: 2, max: 10 }),
    fc.constantFrom(4, 6, 8, 10, 20, 100),
    fc.constantFrom(...SHARED_OPTIONS),
  )
  .map(([count, sides, options]) => `${count}d${sides}${options}`);

const sharedNotation = fc
  .tuple(
    diceTerm,
    fc.array(
      fc.tuple(fc.constantFrom("+", "-"), fc.oneof(diceTerm, fc.constant("4dF"), fc.nat(20))),
      { maxLength: 3 },
    ),
  )
  .map(([firstTerm, otherTerms]) => firstTerm + otherTerms.flat().join(""));

test("totals equal those of @dice-roller/rpg-dice-roller on the same draws", () => {
  fc.assert(
    fc.property(sharedNotation, fc.integer(), (notation, seed) => {
      const peerSource = createSeededRandomSource(seed);
      jest
        .spyOn(NumberGenerator.generator, "integer")
        .mockImplementation((min, max) => min - 1 + peerSource.nextInt(max - min + 1));
      // The peer reads a reroll value without an operator as no condition.
      const expectedTotal = new DiceRoll(notation.replace(/(ro?)(\d)/g, "$1=$2")).total;

      expect(rollDice(createTestRequest(notation), createSeededRandomSource(seed)).total).toBe(
        expectedTotal + 0,
      );
    }),
    { numRuns: 1000 },
  );
});

import {
  NEW_FAVORITE_DRAFT,
  NEW_TERM_DRAFT,
  validateDraft,
} from "../../../src/features/favorites/favoriteDraft";

function validateFields(fields, termFields = {}) {
  return validateDraft({
    ...NEW_FAVORITE_DRAFT,
    name: "Axe",
    terms: [{ ...NEW_TERM_DRAFT, ...termFields }],
    ...fields,
  });
}

test.each([
  [{ name: "  " }, {}, "name", "Enter a name"],
  [{ name: "x".repeat(41) }, {}, "name", "Use up to 40 characters"],
  [{ flat: "1.5" }, {}, "flat", "Enter a number from −9999 to 9999"],
  [{}, { count: "21" }, "terms.0.count", "Enter a number from 1 to 20"],
  [{}, { sides: "" }, "terms.0.sides", "Enter a number from 1 to 1000"],
  [{}, { label: "x".repeat(21) }, "terms.0.label", "Use up to 20 characters"],
  [{}, { options: "kh3" }, "terms.0.options", "You can't keep more dice than the 1 you roll."],
  [{}, { options: "+2" }, "terms.0.options", "Only options go here, such as kh3, r1 or !."],
  [{}, { options: "0" }, "terms.0.options", "Put + or − between the parts of a roll."],
  [{ terms: [] }, {}, "formula", "Add dice or a bonus."],
  [
    { terms: Array(6).fill({ ...NEW_TERM_DRAFT, count: "20" }) },
    {},
    "formula",
    "Up to 100 dice in a roll.",
  ],
])("refuses %j with term %j at %s", (fields, termFields, path, expectedError) => {
  expect(validateFields(fields, termFields)).toMatchObject({
    content: null,
    errors: { [path]: expectedError },
  });
});

test.each([
  [{ name: "🐉".repeat(40) }, { name: "🐉".repeat(40) }],
  [{ tag: "  Melee \n" }, { tag: "Melee" }],
  [{ tag: " " }, { tag: null }],
  [{ flat: "–３" }, { flat: -3 }],
  [{ flat: "+ 4" }, { flat: 4 }],
  [{ flat: "-0" }, { flat: 0 }],
])("reads %j as %j", (fields, expectedContent) => {
  expect(validateFields(fields).content).toMatchObject(expectedContent);
});

test("stores options in canonical form", () => {
  expect(validateFields({}, { count: "4", options: " D1 R1" }).content.terms[0].options).toBe(
    "r1dl1",
  );
});

test("ignores the hidden fields of Hope and Fear", () => {
  expect(
    validateFields({}, { kind: "duality", count: "", sign: -1, options: "x" }).content.terms[0],
  ).toMatchObject({ count: 2, sign: 1, options: "" });
});

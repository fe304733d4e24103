import * as fc from "fast-check";
import { Vector3 } from "three";

import { DiceScene } from "../../../src/features/bigRoll/scene/DiceScene";
import { layoutDice } from "../../../src/features/bigRoll/scene/layoutDice";
import { getPose, getRestOrientation } from "../../../src/features/bigRoll/scene/motion";
import { createSolid } from "../../../src/features/bigRoll/scene/solids";
import { getStageDice } from "../../../src/features/bigRoll/stageDice";
import { DARK_THEME } from "../../../src/theme/themes";
import { rollScripted } from "../../support/rollScripted";

const CORNER_COUNTS_BY_SIDES = { 4: 3, 6: 4, 8: 3, 10: 4, 12: 5, 20: 3 };
const SOLID_SIDES = Object.keys(CORNER_COUNTS_BY_SIDES).map(Number);
const AREA = { x: 16, y: 100, width: 358, height: 380 };
const SLOT = { x: 100, y: 200, radius: 50 };
const GLOW_SETTINGS = { glowMax: true, glowOne: true };

function listValues(sides) {
  return Array.from({ length: sides }, (_, index) => index + 1);
}

describe.each(SOLID_SIDES)("the d%i", (sides) => {
  const { faces } = createSolid(sides, 1);

  test("has each value once", () => {
    expect(faces.map(({ value }) => value).sort((a, b) => a - b)).toEqual(listValues(sides));
  });

  test("has flat faces with the right number of corners", () => {
    const coplanarCounts = faces.map(
      ({ vertices, center, normal }) =>
        vertices.filter((vertex) => Math.abs(vertex.clone().sub(center).dot(normal)) < 1e-9).length,
    );

    expect(coplanarCounts).toEqual(Array(sides).fill(CORNER_COUNTS_BY_SIDES[sides]));
  });
});

test.each([
  ...SOLID_SIDES.flatMap((sides) => listValues(sides).map((value) => [sides, value])),
  [7, 5],
  [1000, 869],
])("a d%i ends with %i in front and upright", (sides, value) => {
  const solid = createSolid(sides, value);
  const trajectory = {
    animation: "bounce",
    slot: SLOT,
    restOrientation: getRestOrientation(solid, value),
    seed: value,
  };

  const { orientation } = getPose(trajectory, 1);

  const getFacing = ({ normal }) => normal.clone().applyQuaternion(orientation).z;
  const [frontFace] = [...solid.faces].sort((a, b) => getFacing(b) - getFacing(a));
  const up = frontFace.up.clone().applyQuaternion(orientation);
  expect(frontFace.value).toBe(value);
  expect(up.setZ(0).angleTo(new Vector3(0, 1, 0))).toBeCloseTo(0, 5);
});

test.each([
  ["bounce", { isAtSlot: false, isAtRestOrientation: false }],
  ["spin", { isAtSlot: true, isAtRestOrientation: false }],
  ["none", { isAtSlot: true, isAtRestOrientation: true }],
])("early in a %s roll, a die has the state %j", (animation, expectedState) => {
  const restOrientation = getRestOrientation(createSolid(20, 1), 1);

  const { x, y, orientation } = getPose({ animation, slot: SLOT, restOrientation, seed: 1 }, 0.2);

  expect({
    isAtSlot: x === SLOT.x && y === SLOT.y,
    isAtRestOrientation: orientation.angleTo(restOrientation) < 1e-6,
  }).toEqual(expectedState);
});

test("resting dice stay inside the stage and never overlap", () => {
  const size = fc.integer({ min: 60, max: 900 });
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 20 }),
      fc.nat(19),
      size,
      size,
      (keptCount, droppedCount, width, height) => {
        const slots = layoutDice(keptCount, Math.min(droppedCount, 20 - keptCount), {
          x: 0,
          y: 0,
          width,
          height,
        });

        const clearances = slots.flatMap(({ x, y, radius }, index) => [
          Math.min(x, y, width - x, height - y) - radius,
          ...slots
            .slice(0, index)
            .map((other) => Math.hypot(x - other.x, y - other.y) - radius - other.radius),
        ]);
        expect(Math.min(...clearances)).toBeGreaterThan(0);
      },
    ),
  );
});

test("the stage shows at most 20 dice, kept ones first", () => {
  const result = rollScripted("15d6kh10+15d6", Array(30).fill(3));

  expect(getStageDice(result, GLOW_SETTINGS).map(({ kept }) => kept)).toEqual(Array(20).fill(true));
});

test("disposing of the scene releases every geometry and material", () => {
  const scene = new DiceScene();
  const dice = getStageDice(rollScripted("1d20+1d7+1dF", [20, 3, 2]), GLOW_SETTINGS);
  scene.showDice({
    dice,
    area: AREA,
    canvasSize: { width: 390, height: 844 },
    theme: DARK_THEME,
    animation: "spin",
  });
  const liveResources = new Set();
  scene.root.traverse(
    ({ geometry, material }) => geometry && liveResources.add(geometry).add(material),
  );
  liveResources.forEach((resource) =>
    resource.addEventListener("dispose", () => liveResources.delete(resource)),
  );
  expect(liveResources.size).toBeGreaterThan(0);

  scene.dispose();

  expect(liveResources.size).toBe(0);
});

import { OrthographicCamera, PlaneGeometry, Scene, type BufferGeometry } from "three";

import { formatDieFace } from "../../../core/dice/describeRoll";
import type { Theme } from "../../../theme/themes";
import type { StageDie } from "../stageDice";
import type { RollAnimation } from "../timing";
import { createDieGeometry } from "./createDieGeometry";
import { DieObject } from "./DieObject";
import { layoutDice, type Rectangle, type Size } from "./layoutDice";
import { getRestOrientation } from "./motion";
import { createSolid, hasNumberedSolid, type Solid } from "./solids";

export interface StageContent {
  /** Kept dice first. */
  dice: readonly StageDie[];
  area: Rectangle;
  canvasSize: Size;
  theme: Theme;
  animation: RollAnimation;
}

interface DieModel {
  solid: Solid;
  geometry: BufferGeometry;
}

/** Dice with the same key share a model. A gem has only its result on it. */
function getModelKey(die: StageDie): string {
  return hasNumberedSolid(die.sides) ? `d${die.sides}` : `gem ${die.value} ${formatDieFace(die)}`;
}

function createModel({ sides, value, isFate }: StageDie): DieModel {
  const solid = createSolid(sides, value);
  const geometry = createDieGeometry(solid, (faceValue) =>
    formatDieFace({ value: faceValue, isFate }),
  );
  return { solid, geometry };
}

/** The scene graph of the stage. It makes no GL calls. */
export class DiceScene {
  readonly root = new Scene();
  readonly camera = new OrthographicCamera();
  private readonly haloGeometry = new PlaneGeometry(2, 2);
  private readonly dieObjects: DieObject[] = [];
  private shownObjects: DieObject[] = [];
  private models = new Map<string, DieModel>();

  showDice({ dice, area, canvasSize, theme, animation }: StageContent): void {
    this.fitCamera(canvasSize);
    this.updateModels(dice);
    const keptCount = dice.filter((die) => die.kept).length;
    const slots = layoutDice(keptCount, dice.length - keptCount, area);

    this.root.clear();
    this.shownObjects = dice.map((die, index) => {
      const dieObject = (this.dieObjects[index] ??= new DieObject(this.haloGeometry, index));
      const { solid, geometry } = this.models.get(getModelKey(die))!;
      const restOrientation = getRestOrientation(solid, die.value);
      const trajectory = {
        animation,
        slot: slots[index]!,
        restOrientation,
        seed: index + die.value * 7,
      };
      dieObject.assignDie(die, geometry, trajectory, theme);
      this.root.add(dieObject.group);
      return dieObject;
    });
  }

  applyProgress(progress: number): void {
    for (const dieObject of this.shownObjects) dieObject.applyProgress(progress);
  }

  dispose(): void {
    this.updateModels([]);
    this.haloGeometry.dispose();
    for (const dieObject of this.dieObjects) dieObject.dispose();
  }

  /** One world unit is one layout point, with the origin at the top left of the canvas. */
  private fitCamera({ width, height }: Size): void {
    Object.assign(this.camera, {
      left: 0,
      right: width,
      top: 0,
      bottom: -height,
      near: -height,
      far: height,
    });
    this.camera.updateProjectionMatrix();
  }

  /** Creates the models that `dice` need and disposes of all others. */
  private updateModels(dice: readonly StageDie[]): void {
    const models = new Map<string, DieModel>();
    for (const die of dice) {
      const key = getModelKey(die);
      models.set(key, models.get(key) ?? this.models.get(key) ?? createModel(die));
    }
    for (const [key, { geometry }] of this.models) {
      if (!models.has(key)) geometry.dispose();
    }
    this.models = models;
  }
}

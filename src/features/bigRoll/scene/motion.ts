import { Euler, MathUtils, Matrix4, Quaternion, Vector3 } from "three";

import type { RollAnimation } from "../timing";
import type { Slot } from "./layoutDice";
import type { Solid } from "./solids";

const BOUNCE_COUNT = 3;
const TURN_COUNT = 2.5;
const GOLDEN_ANGLE = 2.39996;
const THROW_DISTANCE = 460;
/** The fraction of the roll by which the earliest die stops before the last. */
const MAX_STAGGER = 0.18;
/** The progress at which size, color and glow begin to tell kept dice from dropped ones. */
const REVEAL_START = 0.78;

/** What is fixed for one die during a roll. */
export interface Trajectory {
  animation: RollAnimation;
  slot: Slot;
  restOrientation: Quaternion;
  /** Varies the motion between dice and between rolls. */
  seed: number;
}

export interface Pose {
  /** The point under the die, in layout points. */
  x: number;
  y: number;
  /** Height above the table, from 0 to 1. */
  elevation: number;
  orientation: Quaternion;
}

/** Returns the rotation that shows the face with `value` upright, toward a viewer on the +z axis. */
export function getRestOrientation({ faces, restTiltRadians }: Solid, value: number): Quaternion {
  const face = faces.find((candidate) => candidate.value === value);
  if (!face) throw new RangeError(`solid has no face with value ${value}`);
  const faceBasis = new Matrix4().makeBasis(
    face.up.clone().cross(face.normal),
    face.up,
    face.normal,
  );
  const faceToViewer = new Quaternion().setFromRotationMatrix(faceBasis).invert();
  // Turning about y before x keeps the numeral's up direction vertical on screen.
  const tilt = new Quaternion().setFromEuler(
    new Euler(restTiltRadians, -restTiltRadians, 0, "XYZ"),
  );
  return tilt.multiply(faceToViewer);
}

export function getRevealFraction(progress: number): number {
  return MathUtils.smoothstep(progress, REVEAL_START, 1);
}

/** Returns the pose at `progress`, from 0 to 1. At 1, and without animation, the die is at rest. */
export function getPose(
  { animation, slot, restOrientation, seed }: Trajectory,
  progress: number,
): Pose {
  const angle = seed * GOLDEN_ANGLE;
  const stopProgress = 1 - MAX_STAGGER * Math.abs(Math.sin(angle));
  const remaining = animation === "none" ? 0 : Math.max(0, 1 - progress / stopProgress);
  const isThrown = animation === "bounce";

  const axis = isThrown
    ? new Vector3(1, 0.7 * Math.cos(angle), 0.4 * Math.sin(angle))
    : new Vector3(0.3 * Math.cos(angle), -1, 0);
  const remainingTurn = remaining ** 2 * TURN_COUNT * 2 * Math.PI;
  const orientation = new Quaternion()
    .setFromAxisAngle(axis.normalize(), remainingTurn)
    .multiply(restOrientation);
  if (!isThrown) return { x: slot.x, y: slot.y, elevation: 0, orientation };

  const distance = remaining ** 3 * THROW_DISTANCE;
  return {
    x: slot.x + distance * 0.6 * Math.cos(angle),
    y: slot.y - distance,
    elevation: Math.abs(Math.sin(remaining * (BOUNCE_COUNT - 0.5) * Math.PI)) * remaining ** 1.5,
    orientation,
  };
}

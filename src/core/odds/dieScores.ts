import { getFaceProbability, getFaceScore, getFateScore } from "../notation/diceOptions";
import { FATE_SIDES, type DiceTerm, type FateTerm } from "../notation/expression";
import { MAX_EXPLOSIONS_PER_DIE } from "../notation/limits";
import type { IntegerRange } from "../numbers";
import { createZeroDistribution, type Distribution } from "./distribution";

/** A face that a die can end on, and the signed amount that it adds to the total. */
export interface FaceScore {
  score: number;
  probability: number;
}

/** Lists the possible faces of one die of `term`, lowest face first. */
export function listFaceScores(term: DiceTerm | FateTerm, perDieModifier: number): FaceScore[] {
  const isFate = term.kind === "fate";
  const sides = isFate ? FATE_SIDES : term.sides;
  const dieModifier = term.sign > 0 ? perDieModifier : 0;
  const faces: FaceScore[] = [];
  for (let face = 1; face <= sides; face++) {
    const probability = isFate ? 1 / sides : getFaceProbability(term, face);
    const score = isFate ? getFateScore(face) : getFaceScore(term, face);
    if (probability > 0) faces.push({ score: term.sign * score + dieModifier, probability });
  }
  return faces;
}

export function getScoreRange(faces: readonly FaceScore[]): IntegerRange {
  let minimum = Infinity;
  let maximum = -Infinity;
  for (const { score } of faces) {
    if (score < minimum) minimum = score;
    if (score > maximum) maximum = score;
  }
  return { minimum, maximum };
}

/** Returns the score range of one exploding die together with the dice that it adds. */
export function getExplodingScoreRange(faces: readonly FaceScore[]): IntegerRange {
  // The score is linear in the explosion count, so its extremes are at none or at the limit.
  const unexplodedRange = getScoreRange(faces.slice(0, -1));
  const lastDieRange = getScoreRange(faces);
  const explodedScore = faces.at(-1)!.score * MAX_EXPLOSIONS_PER_DIE;
  return {
    minimum: Math.min(unexplodedRange.minimum, explodedScore + lastDieRange.minimum),
    maximum: Math.max(unexplodedRange.maximum, explodedScore + lastDieRange.maximum),
  };
}

export function createDieDistribution(faces: readonly FaceScore[]): Distribution {
  const distribution = createZeroDistribution(getScoreRange(faces));
  for (const { score, probability } of faces) {
    distribution.probabilities[score - distribution.minimum]! += probability;
  }
  return distribution;
}

export function createExplodingDieDistribution(faces: readonly FaceScore[]): Distribution {
  const distribution = createZeroDistribution(getExplodingScoreRange(faces));
  const maximumFace = faces.at(-1)!;
  const lowerFaces = faces.slice(0, -1);
  for (let explosionCount = 0; explosionCount <= MAX_EXPLOSIONS_PER_DIE; explosionCount++) {
    const offset = maximumFace.score * explosionCount - distribution.minimum;
    const chainProbability = maximumFace.probability ** explosionCount;
    const finalFaces = explosionCount === MAX_EXPLOSIONS_PER_DIE ? faces : lowerFaces;
    for (const { score, probability } of finalFaces) {
      distribution.probabilities[offset + score]! += chainProbability * probability;
    }
  }
  return distribution;
}

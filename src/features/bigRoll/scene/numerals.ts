import { Box2, Vector2 } from "three";

import glyphTriangles from "./glyphTriangles.json";

const GLYPHS: Record<string, { advance: number; coordinates: number[] }> = glyphTriangles;

/** Digits that read as each other upside down. */
const UNDERLINED_TEXTS = ["6", "9"];

function createUnderline(bounds: Box2): Vector2[] {
  const { min, max } = bounds;
  const height = max.y - min.y;
  const topLeft = new Vector2(min.x + height * 0.08, min.y - height * 0.1);
  const bottomRight = new Vector2(max.x - height * 0.08, min.y - height * 0.22);
  const bottomLeft = new Vector2(topLeft.x, bottomRight.y);
  const topRight = new Vector2(bottomRight.x, topLeft.y);
  return [topLeft, bottomLeft, bottomRight, topLeft.clone(), bottomRight.clone(), topRight];
}

/** Returns the triangle corners of `text`, centered on the origin and sized for a face of `inradius`. */
export function createNumeralTriangles(text: string, inradius: number): Vector2[] {
  const corners: Vector2[] = [];
  let penX = 0;
  for (const character of text) {
    const { advance, coordinates } = GLYPHS[character]!;
    for (let index = 0; index < coordinates.length; index += 2) {
      corners.push(new Vector2(penX + coordinates[index]!, coordinates[index + 1]!));
    }
    penX += advance;
  }
  if (UNDERLINED_TEXTS.includes(text))
    corners.push(...createUnderline(new Box2().setFromPoints(corners)));

  const bounds = new Box2().setFromPoints(corners);
  const center = bounds.getCenter(new Vector2());
  const size = bounds.getSize(new Vector2());
  const scale = Math.min(
    (inradius * 1.1) / size.y,
    (inradius * 1.75) / size.length(),
    (inradius * 1.5) / size.x,
  );
  return corners.map((corner) => corner.sub(center).multiplyScalar(scale));
}

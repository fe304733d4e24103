import { BufferGeometry, Float32BufferAttribute, type Vector3 } from "three";

import { createNumeralTriangles } from "./numerals";
import { getEdgeDistance, type Solid } from "./solids";

/**
 * Returns the body and the numerals of `solid` as one geometry, for `createDieMaterial`.
 * `edgeDistance` is 0 on an edge. `numeralValue` is 0 on the body and the face's value on a numeral.
 */
export function createDieGeometry(
  solid: Solid,
  formatValue: (value: number) => string,
): BufferGeometry {
  const positions: number[] = [];
  const normals: number[] = [];
  const edgeDistances: number[] = [];
  const numeralValues: number[] = [];

  for (const { vertices, center, normal, up, inradius, value } of solid.faces) {
    const addVertex = (position: Vector3, edgeDistance: number, numeralValue: number): void => {
      positions.push(position.x, position.y, position.z);
      normals.push(normal.x, normal.y, normal.z);
      edgeDistances.push(edgeDistance);
      numeralValues.push(numeralValue);
    };

    vertices.forEach((vertex, index) => {
      const nextVertex = vertices[(index + 1) % vertices.length]!;
      addVertex(center, getEdgeDistance(center, vertex, nextVertex), 0);
      addVertex(vertex, 0, 0);
      addVertex(nextVertex, 0, 0);
    });

    if (value === null) continue;
    const right = up.clone().cross(normal);

    for (const { x, y } of createNumeralTriangles(formatValue(value), inradius)) {
      addVertex(center.clone().addScaledVector(right, x).addScaledVector(up, y), inradius, value);
    }
  }

  return new BufferGeometry()
    .setAttribute("position", new Float32BufferAttribute(positions, 3))
    .setAttribute("normal", new Float32BufferAttribute(normals, 3))
    .setAttribute("edgeDistance", new Float32BufferAttribute(edgeDistances, 1))
    .setAttribute("numeralValue", new Float32BufferAttribute(numeralValues, 1));
}

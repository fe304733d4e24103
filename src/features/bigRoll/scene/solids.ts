import { Vector3 } from "three";

export interface Face {
  /** Counterclockwise, seen from outside. */
  vertices: Vector3[];
  center: Vector3;
  normal: Vector3;
  /** The direction of the top of the numeral, in the plane of the face. */
  up: Vector3;
  /** The distance from the center to the nearest edge. */
  inradius: number;
  /** `null` for a blank facet. */
  value: number | null;
}

/** A convex solid with a circumradius of 1. */
export interface Solid {
  faces: Face[];
  /** How far the resting solid turns from facing the viewer, to show its depth. */
  restTiltRadians: number;
}

const PHI = (1 + Math.sqrt(5)) / 2;
const COPLANAR_TOLERANCE = 1e-6;
const SIGNS = [1, -1];

function createRing(count: number, radius: number, z: number, turnOffset = 0): Vector3[] {
  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * (index + turnOffset)) / count;
    return new Vector3(radius * Math.cos(angle), radius * Math.sin(angle), z);
  });
}

/** Returns (0, ±a, ±b) in its three cyclic permutations. */
function createCyclicVertices(a: number, b: number): Vector3[] {
  return SIGNS.flatMap((signA) =>
    SIGNS.flatMap((signB) => [
      new Vector3(0, signA * a, signB * b),
      new Vector3(signA * a, signB * b, 0),
      new Vector3(signB * b, 0, signA * a),
    ]),
  );
}

const CUBE_VERTICES = SIGNS.flatMap((x) =>
  SIGNS.flatMap((y) => SIGNS.map((z) => new Vector3(x, y, z))),
);
const TETRAHEDRON_VERTICES = CUBE_VERTICES.filter(({ x, y, z }) => x * y * z > 0);
const OCTAHEDRON_VERTICES = SIGNS.flatMap((sign) => [
  new Vector3(sign, 0, 0),
  new Vector3(0, sign, 0),
  new Vector3(0, 0, sign),
]);
const ICOSAHEDRON_VERTICES = createCyclicVertices(1, PHI);
/** The dual of `ICOSAHEDRON_VERTICES`: the vertices of each are the face normals of the other. */
const DODECAHEDRON_VERTICES = [...CUBE_VERTICES, ...createCyclicVertices(PHI, 1 / PHI)];

export function getEdgeDistance(point: Vector3, edgeStart: Vector3, edgeEnd: Vector3): number {
  const direction = edgeEnd.clone().sub(edgeStart).normalize();
  return point.clone().sub(edgeStart).cross(direction).length();
}

/** The numeral points at the first vertex, or with `pointsAtEdge`, at the edge that follows it. */
function createFace(corners: Vector3[], pointsAtEdge = false): Face {
  const center = corners
    .reduce((sum, corner) => sum.add(corner), new Vector3())
    .divideScalar(corners.length);
  const [first, second, third] = corners as [Vector3, Vector3, Vector3];
  const normal = second.clone().sub(first).cross(third.clone().sub(first)).normalize();
  if (normal.dot(center) < 0) normal.negate();

  const xAxis = first.clone().sub(center).normalize();
  const yAxis = normal.clone().cross(xAxis);
  const getAngle = (corner: Vector3): number => {
    const offset = corner.clone().sub(center);
    return (Math.atan2(offset.dot(yAxis), offset.dot(xAxis)) + 2 * Math.PI) % (2 * Math.PI);
  };
  const vertices = [first, ...corners.slice(1).sort((a, b) => getAngle(a) - getAngle(b))];

  const top = pointsAtEdge ? first.clone().lerp(vertices[1]!, 0.5) : first.clone();
  const edgeDistances = vertices.map((vertex, index) =>
    getEdgeDistance(center, vertex, vertices[(index + 1) % vertices.length]!),
  );
  return {
    vertices,
    center,
    normal,
    up: top.sub(center).normalize(),
    inradius: Math.min(...edgeDistances),
    value: null,
  };
}

/** Creates the faces of a regular solid: for each normal, the vertices farthest along it. */
function createRegularFaces(vertices: Vector3[], normals: Vector3[], pointsAtEdge = false): Face[] {
  const unitVertices = vertices.map((vertex) => vertex.clone().normalize());
  return normals.map((normal) => {
    const planeDistance = Math.max(...unitVertices.map((vertex) => vertex.dot(normal)));
    const corners = unitVertices.filter(
      (vertex) => vertex.dot(normal) > planeDistance - COPLANAR_TOLERANCE,
    );
    return createFace(corners, pointsAtEdge);
  });
}

/** The ten kites of a pentagonal trapezohedron. */
function createTrapezohedronFaces(): Face[] {
  // At this height of the zigzag equator, each kite is planar.
  const equatorHeight = (1 - Math.cos(Math.PI / 5)) / (1 + Math.cos(Math.PI / 5));
  const equator = createRing(10, 0.97, 0).map((vertex, index) =>
    vertex.setZ(index % 2 === 0 ? equatorHeight : -equatorHeight),
  );
  return equator.map((vertex, index) => {
    const apex = new Vector3(0, 0, index % 2 === 0 ? 1 : -1);
    return createFace([apex, vertex, equator[(index + 1) % 10]!, equator[(index + 2) % 10]!]);
  });
}

/** Numbers the faces so that opposite ones add up to one more than their count, as on real dice. */
function numberFaces(faces: Face[]): Face[] {
  let lowValue = 0;
  for (const face of faces) {
    if (face.value !== null) continue;
    lowValue += 1;
    const oppositeFace = faces.find(
      ({ normal }) => normal.dot(face.normal) < COPLANAR_TOLERANCE - 1,
    );
    // Alternating low and high values spreads them around the solid.
    face.value = oppositeFace && lowValue % 2 === 0 ? faces.length + 1 - lowValue : lowValue;
    if (oppositeFace) oppositeFace.value = faces.length + 1 - face.value;
  }
  return faces;
}

const NUMBERED_SOLIDS: Partial<Record<number, { createFaces(): Face[]; restTiltRadians: number }>> =
  {
    4: {
      createFaces: () =>
        createRegularFaces(
          TETRAHEDRON_VERTICES,
          TETRAHEDRON_VERTICES.map((vertex) => vertex.clone().negate()),
        ),
      restTiltRadians: 0.42,
    },
    6: {
      createFaces: () => createRegularFaces(CUBE_VERTICES, OCTAHEDRON_VERTICES, true),
      restTiltRadians: 0.3,
    },
    8: {
      createFaces: () => createRegularFaces(OCTAHEDRON_VERTICES, CUBE_VERTICES),
      restTiltRadians: 0.16,
    },
    10: { createFaces: createTrapezohedronFaces, restTiltRadians: 0.1 },
    12: {
      createFaces: () => createRegularFaces(DODECAHEDRON_VERTICES, ICOSAHEDRON_VERTICES),
      restTiltRadians: 0.12,
    },
    20: {
      createFaces: () => createRegularFaces(ICOSAHEDRON_VERTICES, DODECAHEDRON_VERTICES),
      restTiltRadians: 0.08,
    },
  };

export function hasNumberedSolid(sides: number): boolean {
  return sides in NUMBERED_SOLIDS;
}

/** A cut gem whose only numbered face, the octagonal table, shows `value`. */
function createGem(value: number): Solid {
  const table = createRing(8, 0.68, 0.42);
  const girdle = createRing(8, 1, 0, 0.5);
  const tip = new Vector3(0, 0, -0.9);
  const facets = table.flatMap((tableVertex, index) => {
    const nextIndex = (index + 1) % table.length;
    return [
      createFace([tableVertex, table[nextIndex]!, girdle[index]!]),
      createFace([table[nextIndex]!, girdle[index]!, girdle[nextIndex]!]),
      createFace([tip, girdle[index]!, girdle[nextIndex]!]),
    ];
  });
  return { faces: [{ ...createFace(table, true), value }, ...facets], restTiltRadians: 0.08 };
}

/** Returns the solid of a die: the real one for its size, or else a gem that shows `value`. */
export function createSolid(sides: number, value: number): Solid {
  const definition = NUMBERED_SOLIDS[sides];
  if (!definition) return createGem(value);
  return {
    faces: numberFaces(definition.createFaces()),
    restTiltRadians: definition.restTiltRadians,
  };
}

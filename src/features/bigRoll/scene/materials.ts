import { Color, ShaderMaterial } from "three";

// The shaders work in display colors and write them unconverted.

/**
 * Meshes are painted in `renderOrder`, without a depth test. That is exact for convex solids, keeps
 * dice that cross in flight from intersecting, and spares numerals Android's 16-bit depth buffer.
 */
const PAINTER_OPTIONS = { transparent: true, depthTest: false, depthWrite: false };

const DIE_VERTEX_SHADER = /* glsl */ `
  attribute float edgeDistance;
  attribute float numeralValue;
  uniform float resultValue;
  uniform float revealFraction;
  varying vec3 vNormal;
  varying vec3 vOffset;
  varying float vEdgeDistance;
  varying float vInk;

  void main() {
    vNormal = normalize(normalMatrix * normal);
    vOffset = normalize(normalMatrix * position) * length(position);
    vEdgeDistance = edgeDistance;
    // Once the die rests, every numeral but the result fades.
    float isResult = 1.0 - step(0.5, abs(numeralValue - resultValue));
    vInk = step(0.5, numeralValue) * mix(1.0 - 0.62 * revealFraction, 1.0, isResult);
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
  }
`;

const DIE_FRAGMENT_SHADER = /* glsl */ `
  uniform vec3 bodyColor;
  uniform vec3 edgeColor;
  uniform vec3 numeralColor;
  uniform float pointSize;
  varying vec3 vNormal;
  varying vec3 vOffset;
  varying float vEdgeDistance;
  varying float vInk;

  const vec3 LIGHT = vec3(-0.46, 0.56, 0.69);
  const vec3 HALFWAY = vec3(-0.25, 0.305, 0.919);

  void main() {
    // Bending the normal outward gives flat faces the sheen of polished resin.
    vec3 normal = normalize(normalize(vNormal) + 0.3 * vOffset);
    float diffuse = max(dot(normal, LIGHT), 0.0);
    float specular = pow(max(dot(normal, HALFWAY), 0.0), 48.0);
    float innerLight = smoothstep(0.0, 0.3, vEdgeDistance);

    vec3 color = bodyColor * (0.26 + 0.8 * diffuse + 0.14 * innerLight) + 0.24 * specular;
    color = mix(color, numeralColor, vInk);

    float edgeWidth = max(0.011, 0.7 * pointSize);
    float edge = 1.0 - smoothstep(edgeWidth, edgeWidth + 0.6 * pointSize, vEdgeDistance);
    color = mix(color, edgeColor * (0.72 + 0.36 * diffuse) + 0.3 * specular, edge);
    gl_FragColor = vec4(color, 1.0);
  }
`;

const HALO_VERTEX_SHADER = /* glsl */ `
  varying vec2 vPosition;

  void main() {
    vPosition = position.xy;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
  }
`;

const HALO_FRAGMENT_SHADER = /* glsl */ `
  uniform vec3 color;
  uniform float opacity;
  varying vec2 vPosition;

  void main() {
    float falloff = 1.0 - smoothstep(0.25, 1.0, length(vPosition));
    gl_FragColor = vec4(color, opacity * falloff * falloff);
  }
`;

export interface DieUniforms {
  bodyColor: { value: Color };
  edgeColor: { value: Color };
  numeralColor: { value: Color };
  resultValue: { value: number };
  revealFraction: { value: number };
  /** The length of one layout point in the units of the solid. */
  pointSize: { value: number };
}

export interface HaloUniforms {
  color: { value: Color };
  opacity: { value: number };
}

/** Resin with metallic edges, for a geometry from `createDieGeometry`. */
export function createDieMaterial(): ShaderMaterial & { uniforms: DieUniforms } {
  const uniforms = {
    bodyColor: { value: new Color() },
    edgeColor: { value: new Color() },
    numeralColor: { value: new Color() },
    resultValue: { value: 0 },
    revealFraction: { value: 0 },
    pointSize: { value: 0 },
  };
  const material = new ShaderMaterial({
    ...PAINTER_OPTIONS,
    vertexShader: DIE_VERTEX_SHADER,
    fragmentShader: DIE_FRAGMENT_SHADER,
  });
  return Object.assign(material, { uniforms });
}

/** A soft disc on a 2 × 2 plane, for a shadow or a glow. */
export function createHaloMaterial(): ShaderMaterial & { uniforms: HaloUniforms } {
  const uniforms = { color: { value: new Color() }, opacity: { value: 0 } };
  const material = new ShaderMaterial({
    vertexShader: HALO_VERTEX_SHADER,
    fragmentShader: HALO_FRAGMENT_SHADER,
    ...PAINTER_OPTIONS,
  });
  return Object.assign(material, { uniforms });
}

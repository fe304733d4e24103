import { Color, Group, LinearSRGBColorSpace, Mesh, type BufferGeometry } from "three";

import type { SolidPaint, Theme } from "../../../theme/themes";
import type { StageDie } from "../stageDice";
import { createDieMaterial, createHaloMaterial } from "./materials";
import { getPose, getRevealFraction, type Trajectory } from "./motion";

const RENDER_ORDER = { shadow: 0, glow: 1, firstBody: 2 };

type PaintColors = Record<keyof SolidPaint, Color>;

/** Reads a display color without three's conversion to linear light; the shaders expect none. */
function parseColor(color: string): Color {
  return new Color().setStyle(color, LinearSRGBColorSpace);
}

function parsePaint({ body, edge, numeral }: SolidPaint): PaintColors {
  return { body: parseColor(body), edge: parseColor(edge), numeral: parseColor(numeral) };
}

/** The meshes of one die: body, shadow and glow. Reused from roll to roll. */
export class DieObject {
  readonly group = new Group();
  private readonly body;
  private readonly shadow;
  private readonly glow;
  private roll?: {
    trajectory: Trajectory;
    rollingPaint: PaintColors;
    restingPaint: PaintColors;
    shadowOpacity: number;
  };

  constructor(haloGeometry: BufferGeometry, index: number) {
    this.body = new Mesh(haloGeometry, createDieMaterial());
    this.shadow = new Mesh(haloGeometry, createHaloMaterial());
    this.glow = new Mesh(haloGeometry, createHaloMaterial());
    this.shadow.renderOrder = RENDER_ORDER.shadow;
    this.glow.renderOrder = RENDER_ORDER.glow;
    this.body.renderOrder = RENDER_ORDER.firstBody + index;
    this.group.add(this.body, this.shadow, this.glow);
  }

  assignDie(die: StageDie, geometry: BufferGeometry, trajectory: Trajectory, theme: Theme): void {
    const paint = theme.solids[die.label ?? "neutral"];
    const rollingPaint = parsePaint(paint);
    const restingPaint = die.kept ? rollingPaint : parsePaint(theme.solids.dropped);
    this.roll = {
      trajectory,
      rollingPaint,
      restingPaint,
      shadowOpacity: theme.isDark ? 0.85 : 0.5,
    };

    this.body.geometry = geometry;
    this.body.material.uniforms.resultValue.value = die.value;
    this.body.material.uniforms.pointSize.value = 1 / trajectory.slot.radius;
    this.shadow.material.uniforms.color.value = parseColor(theme.colors.shadow);
    this.glow.visible = die.glow !== null;
    if (die.glow) this.glow.material.uniforms.color.value = parseColor(theme.dice[die.glow].stroke);
  }

  /** World y is the negated layout y. */
  applyProgress(progress: number): void {
    if (!this.roll) return;
    const { trajectory, rollingPaint, restingPaint, shadowOpacity } = this.roll;
    const { x, y, elevation, orientation } = getPose(trajectory, progress);
    const { radius } = trajectory.slot;
    const revealFraction = getRevealFraction(progress);

    this.body.position.set(x, -y + elevation * radius * 1.1, 0);
    this.body.scale.setScalar(radius * (1 + 0.35 * elevation));
    this.body.quaternion.copy(orientation);
    const { uniforms } = this.body.material;
    uniforms.revealFraction.value = revealFraction;
    uniforms.bodyColor.value.lerpColors(rollingPaint.body, restingPaint.body, revealFraction);
    uniforms.edgeColor.value.lerpColors(rollingPaint.edge, restingPaint.edge, revealFraction);
    uniforms.numeralColor.value.lerpColors(
      rollingPaint.numeral,
      restingPaint.numeral,
      revealFraction,
    );

    this.shadow.position.set(x + radius * 0.1, -y - radius * 0.3, 0);
    this.shadow.scale.setScalar(radius * (1.4 + 0.4 * elevation));
    const shadowFade = (1 - 0.6 * elevation) * (this.glow.visible ? 1 - revealFraction : 1);
    this.shadow.material.uniforms.opacity.value = shadowOpacity * shadowFade;

    this.glow.position.set(x, -y, 0);
    this.glow.scale.setScalar(radius * 1.75);
    this.glow.material.uniforms.opacity.value = revealFraction;
  }

  dispose(): void {
    for (const mesh of [this.body, this.shadow, this.glow]) mesh.material.dispose();
  }
}

import type { ExpoWebGLRenderingContext } from "expo-gl";
import { WebGLRenderer } from "three";

import { DiceScene } from "./DiceScene";

export interface DiceRenderer {
  scene: DiceScene;
  /** Draws and presents the scene at `progress`, from 0 to 1. */
  drawFrame(progress: number): void;
  dispose(): void;
}

export function createDiceRenderer(gl: ExpoWebGLRenderingContext): DiceRenderer {
  // A phone has no DOM canvas. Given a context, three reads only these members of one.
  const canvas = {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    addEventListener() {},
    removeEventListener() {},
  } as unknown as HTMLCanvasElement;
  const renderer = new WebGLRenderer({ canvas, context: gl });
  renderer.setClearAlpha(0);
  renderer.debug.onShaderError = () => {
    throw new Error("a dice shader failed to compile");
  };
  const scene = new DiceScene();

  return {
    scene,
    drawFrame(progress) {
      scene.applyProgress(progress);
      renderer.setViewport(0, 0, gl.drawingBufferWidth, gl.drawingBufferHeight);
      renderer.render(scene.root, scene.camera);
      gl.endFrameEXP();
    },
    dispose() {
      scene.dispose();
      renderer.dispose();
    },
  };
}

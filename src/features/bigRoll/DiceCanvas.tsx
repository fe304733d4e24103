import { GLView, type ExpoWebGLRenderingContext } from "expo-gl";
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { layoutStyles } from "../../components/layoutStyles";
import { useTheme } from "../../theme/ThemeProvider";
import { createDiceRenderer, type DiceRenderer } from "./scene/createDiceRenderer";
import type { Rectangle } from "./scene/layoutDice";
import type { StageDie } from "./stageDice";
import { ROLL_DURATION_MS, type RollAnimation } from "./timing";

interface DiceCanvasProps {
  dice: StageDie[];
  area: Rectangle;
  animation: RollAnimation;
  isSettled: boolean;
  onError(): void;
}

/** Draws `dice` with GL: every frame while they move, and one frame once they have settled. */
export function DiceCanvas({
  dice,
  area,
  animation,
  isSettled,
  onError,
}: DiceCanvasProps): ReactElement {
  const theme = useTheme();
  const { width, height } = useWindowDimensions();
  const [renderer, setRenderer] = useState<DiceRenderer | null>(null);
  const [canvasSize, setCanvasSize] = useState({ width, height });
  const startTimeRef = useRef(0);
  const reportError = useEffectEvent(onError);

  function handleContextCreate(gl: ExpoWebGLRenderingContext): void {
    try {
      setRenderer(createDiceRenderer(gl));
    } catch {
      onError();
    }
  }

  useEffect(() => () => renderer?.dispose(), [renderer]);

  useEffect(() => {
    startTimeRef.current = performance.now();
  }, [dice]);

  useEffect(() => {
    if (!renderer) return;
    renderer.scene.showDice({ dice, area, canvasSize, theme, animation });
    let frameId = 0;
    const drawFrame = (): void => {
      const elapsedMs = performance.now() - startTimeRef.current;
      const progress = isSettled ? 1 : Math.min(1, elapsedMs / ROLL_DURATION_MS);
      try {
        renderer.drawFrame(progress);
      } catch {
        return reportError();
      }
      if (progress < 1) frameId = requestAnimationFrame(drawFrame);
    };
    drawFrame();
    return () => cancelAnimationFrame(frameId);
  }, [renderer, dice, area, canvasSize, theme, animation, isSettled]);

  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setCanvasSize(nativeEvent.layout)}
    >
      {/* A context keeps the buffer size that it was created with. */}
      <GLView
        key={`${width}x${height}`}
        testID="dice-canvas"
        style={layoutStyles.fill}
        onContextCreate={handleContextCreate}
      />
    </View>
  );
}

import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { DiePaint } from "../../theme/themes";
import { layoutStyles } from "../layoutStyles";
import { getDieOutline } from "./dieOutlines";

const STRIKE_PATH = "M26 72L74 30";

interface DieDrawingProps {
  sides: number;
  size: number;
  paint: DiePaint;
  isStruck?: boolean;
}

// Memoized so that a new value on the same die does not redraw the SVG.
const DieDrawing = memo(function DieDrawing({ sides, size, paint, isStruck }: DieDrawingProps) {
  const { outline, facets } = getDieOutline(sides);
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
      <Path
        d={outline}
        fill={paint.fill}
        stroke={paint.stroke}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      {facets !== "" && (
        <Path d={facets} fill="none" stroke={paint.stroke} strokeWidth={2} strokeOpacity={0.3} />
      )}
      {isStruck && <Path d={STRIKE_PATH} stroke={paint.text} strokeWidth={3} strokeOpacity={0.7} />}
    </Svg>
  );
});

interface DieShapeProps extends DieDrawingProps {
  glowColor?: string;
  /** Centered on the front face. */
  children?: ReactNode;
}

export function DieShape({ glowColor, children, ...drawingProps }: DieShapeProps): ReactElement {
  const { sides, size } = drawingProps;
  const paddingTop = 2 * size * getDieOutline(sides).numeralOffset;
  return (
    <View style={[layoutStyles.center, { width: size, height: size, paddingTop }]}>
      {glowColor && (
        <View
          style={[
            styles.glow,
            { boxShadow: `0 0 ${size * 0.3}px ${size * 0.26}px ${glowColor}80` },
          ]}
        />
      )}
      <DieDrawing {...drawingProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  glow: {
    position: "absolute",
    top: "34%",
    left: "34%",
    width: "32%",
    height: "32%",
    borderRadius: 999,
  },
});

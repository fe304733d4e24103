import { useWindowDimensions } from "react-native";

import { MAX_CONTENT_WIDTH, SPACING } from "./tokens";

const WRIST_WIDTH_LIMIT = 260;
const NARROW_WIDTH_LIMIT = 360;
const SHORT_HEIGHT_LIMIT = 700;

export interface Layout {
  isWrist: boolean;
  isNarrow: boolean;
  isShort: boolean;
  /** The horizontal padding of a screen. */
  gutter: number;
  /** The width of the content column, between the gutters. */
  contentWidth: number;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isWrist = width < WRIST_WIDTH_LIMIT;
  const isNarrow = width < NARROW_WIDTH_LIMIT;
  const phoneGutter = isNarrow ? SPACING.md : SPACING.lg;
  const gutter = isWrist ? SPACING.xs : phoneGutter;
  return {
    isWrist,
    isNarrow,
    isShort: height < SHORT_HEIGHT_LIMIT,
    gutter,
    contentWidth: Math.min(width, MAX_CONTENT_WIDTH) - 2 * gutter,
  };
}

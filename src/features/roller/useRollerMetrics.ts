import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "../../theme/useLayout";

/** Fixed heights, which keep the roll button in one position across modes and results. */
export interface RollerMetrics {
  gap: number;
  cardHeight: number;
  cardPadding: number;
  digitSize: number;
  stepperHeight: number;
  fieldHeight: number;
  keyHeight: number;
  keyGap: number;
  rollButtonHeight: number;
  dieSize: number;
}

const TALL_SAFE_HEIGHT = 750;
const TABLET_SAFE_HEIGHT = 960;

const TABLET_METRICS: RollerMetrics = {
  gap: 16,
  cardHeight: 400,
  cardPadding: 20,
  digitSize: 72,
  stepperHeight: 64,
  fieldHeight: 68,
  keyHeight: 54,
  keyGap: 8,
  rollButtonHeight: 128,
  dieSize: 76,
};

const TALL_METRICS: RollerMetrics = {
  gap: 12,
  cardHeight: 308,
  cardPadding: 14,
  digitSize: 48,
  stepperHeight: 52,
  fieldHeight: 54,
  keyHeight: 40,
  keyGap: 6,
  rollButtonHeight: 96,
  dieSize: 52,
};

const MEDIUM_METRICS: RollerMetrics = {
  gap: 8,
  cardHeight: 278,
  cardPadding: 10,
  digitSize: 36,
  stepperHeight: 46,
  fieldHeight: 46,
  keyHeight: 39,
  keyGap: 5,
  rollButtonHeight: 76,
  dieSize: 42,
};

const SHORT_METRICS: RollerMetrics = {
  ...MEDIUM_METRICS,
  gap: 6,
  cardHeight: 224,
  cardPadding: 8,
  stepperHeight: 48,
  fieldHeight: 42,
  keyHeight: 38,
  keyGap: 4,
  rollButtonHeight: 62,
  dieSize: 36,
};

export function useRollerMetrics(): RollerMetrics {
  const { isShort } = useLayout();
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  if (isShort) return SHORT_METRICS;
  const safeHeight = height - top - bottom;
  if (safeHeight >= TABLET_SAFE_HEIGHT) return TABLET_METRICS;
  return safeHeight >= TALL_SAFE_HEIGHT ? TALL_METRICS : MEDIUM_METRICS;
}

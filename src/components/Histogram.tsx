import type { ReactElement } from "react";
import Svg, { Line, Path } from "react-native-svg";

import type { Bin } from "../core/odds/presentOdds";
import { useTheme } from "../theme/ThemeProvider";

const MIN_BAR_SLOT_COUNT = 2;
const MAX_CORNER_RADIUS = 3;
const MIN_BAR_HEIGHT = 1;

export interface HistogramProps {
  bins: readonly Bin[];
  width: number;
  height: number;
  /** Bins that end below this value are muted. By default none is. */
  firstHighlightedValue?: number;
  /** Draws a dashed line at this bin height. */
  referenceHeight?: number;
}

/** Decorative: the text beside a histogram states its result. */
export function Histogram({
  bins,
  width,
  height,
  firstHighlightedValue = -Infinity,
  referenceHeight,
}: HistogramProps): ReactElement {
  const { colors, gradients, isDark } = useTheme();
  const pitch = width / Math.max(MIN_BAR_SLOT_COUNT, bins.length);
  const barWidth = pitch - Math.min(4, pitch / 4);
  const firstBarX = (width - pitch * bins.length + pitch - barWidth) / 2;
  const scale = (height - 1) / Math.max(referenceHeight ?? 0, ...bins.map((bin) => bin.height));

  const barPaths = bins.map((bin, index) => {
    const barHeight = bin.height > 0 ? Math.max(MIN_BAR_HEIGHT, bin.height * scale) : 0;
    const radius = Math.min(MAX_CORNER_RADIUS, barWidth / 2, barHeight);
    const top = `q0 ${-radius} ${radius} ${-radius}h${barWidth - 2 * radius}q${radius} 0 ${radius} ${radius}`;
    return `M${firstBarX + index * pitch} ${height}v${radius - barHeight}${top}V${height}z`;
  });
  const mutedCount = bins.filter((bin) => bin.maximum < firstHighlightedValue).length;
  const referenceY = height - (referenceHeight ?? 0) * scale;

  return (
    <Svg width={width} height={height} aria-hidden>
      <Path d={barPaths.slice(0, mutedCount).join("")} fill={colors.track} />
      <Path
        d={barPaths.slice(mutedCount).join("")}
        fill={isDark ? colors.accent : gradients.accent[1]}
      />
      {referenceHeight !== undefined && (
        <Line
          x2={width}
          y1={referenceY}
          y2={referenceY}
          stroke={colors.text}
          strokeWidth={1.5}
          strokeDasharray="5 4"
        />
      )}
    </Svg>
  );
}

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Histogram, type HistogramProps } from "../../components/Histogram";
import { layoutStyles } from "../../components/layoutStyles";
import { formatInteger } from "../../core/text";

export const MAX_CHART_BIN_COUNT = 50;

/** A histogram with the lowest and highest charted values under its ends. */
export function LabelledHistogram(props: HistogramProps): ReactElement {
  const { bins } = props;
  return (
    <View aria-hidden style={layoutStyles.tightStack}>
      <Histogram {...props} />
      <View style={styles.axis}>
        {[bins[0]!.minimum, bins.at(-1)!.maximum].map((value, index) => (
          <AppText key={index} variant="caption" color="secondaryText">
            {formatInteger(value)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: "row", justifyContent: "space-between" },
});

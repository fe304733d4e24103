import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { layoutStyles } from "../../components/layoutStyles";
import { RowText } from "../../components/RowText";
import { SegmentedControl } from "../../components/SegmentedControl";
import { SPACING } from "../../theme/tokens";

interface ChoiceRowProps<Value extends string> {
  title: string;
  /** The label of each value, in display order. */
  labels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceRow<Value extends string>({
  title,
  labels,
  ...binding
}: ChoiceRowProps<Value>): ReactElement {
  const options = (Object.keys(labels) as Value[]).map((value) => ({
    value,
    label: labels[value],
  }));
  return (
    <View style={styles.choice}>
      <View style={layoutStyles.row}>
        <RowText title={title} />
      </View>
      <SegmentedControl label={title} options={options} {...binding} />
    </View>
  );
}

const styles = StyleSheet.create({ choice: { gap: SPACING.sm, paddingVertical: 6 } });

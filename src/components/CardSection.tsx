import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../theme/tokens";
import { CardRow, getRowPosition, SectionLabel } from "./Card";

/** A label over a card with one row for each child. */
export function CardSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const rows = Children.toArray(children);
  return (
    <View>
      <SectionLabel title={title} />
      {rows.map((row, index) => (
        <CardRow
          key={(row as ReactElement).key}
          style={styles.row}
          {...getRowPosition(index, rows.length)}
        >
          {row}
        </CardRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.sm } });

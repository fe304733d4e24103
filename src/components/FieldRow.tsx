import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../theme/tokens";
import { useLayout } from "../theme/useLayout";

/** Puts fields side by side, or under each other in the wrist layout. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const { isWrist } = useLayout();
  return <View style={[styles.fields, !isWrist && styles.row]}>{children}</View>;
}

export const fieldRowStyles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, minWidth: 0, width: "100%" },
  narrowField: { width: 96 },
});

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
  row: { flexDirection: "row", alignItems: "flex-start" },
});

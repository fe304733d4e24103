import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useTheme } from "../theme/ThemeProvider";
import { SPACING } from "../theme/tokens";
import { useLayout } from "../theme/useLayout";
import { AppText } from "./AppText";
import { DieShape } from "./dice/DieShape";
import { Icon, type IconName } from "./Icon";
import { layoutStyles } from "./layoutStyles";
import { scrollStyles } from "./Screen";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to list, or that reports a failure. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const { dice } = useTheme();
  const { isWrist } = useLayout();
  return (
    <ScrollView contentContainerStyle={[scrollStyles.content, layoutStyles.center, styles.content]}>
      {!isWrist && (
        <View aria-hidden style={styles.illustration}>
          <View style={styles.leftDie}>
            <DieShape sides={8} size={58} paint={dice.dropped} />
          </View>
          <DieShape sides={20} size={112} paint={dice.hope}>
            <Icon name={icon} size={32} color="hope" />
          </DieShape>
          <View style={styles.rightDie}>
            <DieShape sides={6} size={52} paint={dice.dropped} />
          </View>
        </View>
      )}
      <AppText role="heading" variant={isWrist ? "name" : "heading"} isCentered>
        {title}
      </AppText>
      <AppText
        variant={isWrist ? "caption" : "body"}
        color="secondaryText"
        isCentered
        style={styles.message}
      >
        {message}
      </AppText>
      <View style={[layoutStyles.stack, !isWrist && styles.actions]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  illustration: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: SPACING.sm,
    marginBottom: SPACING.lg,
  },
  leftDie: { transform: [{ rotate: "-14deg" }] },
  rightDie: { transform: [{ rotate: "14deg" }] },
  message: { maxWidth: 300 },
  actions: { minWidth: 160, marginTop: SPACING.lg },
});

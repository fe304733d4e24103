import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, SPACING } from "../theme/tokens";
import { useLayout } from "../theme/useLayout";
import { GradientFill } from "./GradientFill";
import { layoutStyles } from "./layoutStyles";

/** How far the center tab rises above the tab bar. */
export const RAISED_TAB_OVERLAP = 18;

interface ScreenProps {
  children: ReactNode;
  /** False for a screen that covers the tabs and so reaches the bottom of the display. */
  hasTabBar?: boolean;
  avoidsKeyboard?: boolean;
}

/** The background and the centered content column, inside the safe area. */
export function Screen({
  children,
  hasTabBar = true,
  avoidsKeyboard = false,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { gutter } = useLayout();
  const padding = {
    paddingTop: insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingHorizontal: gutter,
  };
  return (
    <KeyboardAvoidingView behavior="padding" enabled={avoidsKeyboard} style={layoutStyles.fill}>
      <GradientFill gradient="background" />
      <View style={[styles.column, padding]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

/** Buttons pinned under a screen's scrolling content, clear of the center tab. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const { isWrist } = useLayout();
  return (
    <View style={[layoutStyles.row, isWrist ? styles.wristFooter : styles.footer]}>{children}</View>
  );
}

export const scrollStyles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: RAISED_TAB_OVERLAP + SPACING.lg },
});

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  footer: { paddingTop: SPACING.sm, paddingBottom: RAISED_TAB_OVERLAP + SPACING.xs },
  wristFooter: { paddingVertical: SPACING.xs, gap: SPACING.xs },
});

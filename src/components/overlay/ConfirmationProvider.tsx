import {
  createContext,
  use,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";

import { createStylesHook } from "../../theme/ThemeProvider";
import { RADII, SPACING } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";
import { AppText } from "../AppText";
import { Button, type ButtonTone } from "../Button";
import { layoutStyles } from "../layoutStyles";
import { Overlay, OverlayProvider } from "./Overlay";
import { OverlayTitle } from "./OverlayTitle";

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: ButtonTone;
}

export const DISCARD_CONFIRMATION: Confirmation = {
  title: "Discard your changes?",
  message: "What you entered hasn't been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
};

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

interface PendingConfirmation extends Confirmation {
  onAnswer(isConfirmed: boolean): void;
}

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/** Returns the function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmationContext);
  if (!requestConfirmation) throw new Error("useConfirmation requires a ConfirmationProvider");
  return requestConfirmation;
}

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  tone = "destructive",
  onAnswer,
}: PendingConfirmation): ReactElement {
  const styles = useStyles();
  const { gutter, isWrist } = useLayout();
  const cancelDialog = (): void => onAnswer(false);
  return (
    <Overlay role="alertdialog" label={title} onRequestClose={cancelDialog}>
      <View style={[layoutStyles.fill, layoutStyles.center, styles.scrim, { padding: gutter }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={cancelDialog}
          style={StyleSheet.absoluteFill}
        />
        <ScrollView
          onAccessibilityEscape={cancelDialog}
          style={styles.dialog}
          contentContainerStyle={[styles.content, isWrist && styles.wristContent]}
        >
          <OverlayTitle title={title} />
          <AppText
            variant={isWrist ? "caption" : "body"}
            color="secondaryText"
            style={styles.message}
          >
            {message}
          </AppText>
          <Button label={confirmLabel} tone={tone} onPress={() => onAnswer(true)} />
          <Button label={cancelLabel} onPress={cancelDialog} />
        </ScrollView>
      </View>
    </Overlay>
  );
}

/** Provides `useConfirmation` to the screens and to sheets, which render outside their screen. */
export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    (confirmation) =>
      new Promise((resolve) => {
        const onAnswer = (isConfirmed: boolean): void => {
          setPending(null);
          resolve(isConfirmed);
        };
        setPending({ ...confirmation, onAnswer });
      }),
    [],
  );
  return (
    <ConfirmationContext value={requestConfirmation}>
      <OverlayProvider>
        {children}
        {pending && <ConfirmationDialog {...pending} />}
      </OverlayProvider>
    </ConfirmationContext>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  dialog: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 340,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { padding: SPACING.xl, gap: SPACING.sm },
  wristContent: { padding: SPACING.md, gap: SPACING.xs },
  message: { marginBottom: SPACING.sm },
}));

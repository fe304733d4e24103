import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppDispatch, useAppSelector } from "../../data/storeHooks";
import { toastDismissed } from "../../data/toastSlice";
import { useServices } from "../../services/ServicesContext";
import { createStylesHook } from "../../theme/ThemeProvider";
import { RADII, SPACING, TOUCH_TARGET_SIZE } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { layoutStyles } from "../layoutStyles";
import { Touchable } from "../Touchable";

const TOAST_DURATION_MS = 3500;
const UNDO_TOAST_DURATION_MS = 8000;

/** Clears the tab bar, and stays below the roll button's total on a short screen. */
const BOTTOM_OFFSET = 80;
/** A toast with Undo takes touches, so it also clears a screen's footer buttons. */
const UNDO_BOTTOM_OFFSET = 148;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWrist } = useLayout();
  const { screenReader } = useServices();
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    screenReader.announce(toast.message);
    const duration = toast.undoAction ? UNDO_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => dispatch(toastDismissed()), duration);
    return () => clearTimeout(timer);
  }, [dispatch, screenReader, toast]);

  if (!toast) return null;
  const { message, isError, undoAction } = toast;
  const phoneOffset = undoAction ? UNDO_BOTTOM_OFFSET : BOTTOM_OFFSET;
  return (
    <View
      style={[styles.host, { bottom: insets.bottom + (isWrist ? TOUCH_TARGET_SIZE : phoneOffset) }]}
    >
      <View
        testID="toast"
        style={[layoutStyles.row, styles.toast, !undoAction && layoutStyles.inert]}
      >
        <Icon
          name={isError ? "alert-circle" : "checkmark-circle"}
          size={20}
          color={isError ? "error" : "max"}
        />
        <AppText variant="control" style={layoutStyles.shrink}>
          {message}
        </AppText>
        {undoAction && (
          <Touchable
            onPress={() => {
              dispatch(undoAction);
              dispatch(toastDismissed());
            }}
            style={[layoutStyles.center, styles.undoButton]}
          >
            <AppText variant="control" color="accent">
              Undo
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  host: {
    position: "absolute",
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    minHeight: 48,
    maxWidth: "100%",
    paddingHorizontal: SPACING.lg,
    paddingVertical: 2,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.control,
    boxShadow: `0 6px 20px ${colors.shadow}59`,
  },
  undoButton: { minWidth: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
}));

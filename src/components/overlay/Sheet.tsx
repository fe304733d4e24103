import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { createContext, use, useEffect, useEffectEvent, useRef, useState } from "react";
import type { ReactElement, ReactNode } from "react";
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook } from "../../theme/ThemeProvider";
import { MAX_CONTENT_WIDTH, RADII, SPACING, TRANSITION_DURATION_MS } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";
import { AppText } from "../AppText";
import { IconButton } from "../Button";
import { layoutStyles } from "../layoutStyles";
import { Overlay } from "./Overlay";
import { OverlayTitle } from "./OverlayTitle";

const ANIMATION_CONFIG = { duration: TRANSITION_DURATION_MS };

/** `null` outside a sheet. */
export const CloseSheetContext = createContext<(() => void) | null>(null);

/** Returns the function that slides the enclosing sheet away and then calls its `onClose`. */
export function useCloseSheet(): () => void {
  const closeSheet = use(CloseSheetContext);
  if (!closeSheet) throw new Error("useCloseSheet requires an enclosing Sheet");
  return closeSheet;
}

interface SheetProps {
  title: string;
  subtitle?: string;
  hasHeader?: boolean;
  hasCloseButton?: boolean;
  /** If given, the sheet cannot be dragged away, and other dismissals need a true result. */
  confirmDismissal?(): Promise<boolean>;
  /** Must unmount the sheet. */
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({
  title,
  subtitle,
  hasHeader = true,
  hasCloseButton = true,
  confirmDismissal,
  onClose,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { isWrist, gutter } = useLayout();
  const sheetRef = useRef<BottomSheet>(null);
  const [isClosing, setIsClosing] = useState(false);
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  const finishClosing = useEffectEvent(onClose);
  useEffect(() => {
    if (!isClosing) return;
    Keyboard.dismiss();
    sheetRef.current?.forceClose();
    const timer = setTimeout(() => finishClosing(), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);

  const closeSheet = (): void => setIsClosing(true);
  async function dismissSheet(): Promise<void> {
    if (!confirmDismissal || (await confirmDismissal())) closeSheet();
  }

  const contentPadding = {
    paddingHorizontal: gutter,
    paddingTop: isWrist ? gutter : 0,
    paddingBottom: Math.max(insets.bottom, gutter),
  };
  return (
    <Overlay role="dialog" label={title} onRequestClose={dismissSheet}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={dismissSheet}
          style={layoutStyles.fill}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        // If accessible, VoiceOver reads the whole sheet as one element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        topInset={insets.top}
        enablePanDownToClose={!confirmDismissal}
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        onClose={closeSheet}
        handleComponent={isWrist ? null : SheetHandle}
        backgroundComponent={null}
        style={[
          styles.sheet,
          isWrist && styles.wristSheet,
          { marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) },
        ]}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          onAccessibilityEscape={dismissSheet}
        >
          <View style={[layoutStyles.stack, contentPadding, isClosing && layoutStyles.inert]}>
            {hasHeader && (
              <View style={layoutStyles.row}>
                <View style={layoutStyles.fill}>
                  <OverlayTitle title={title} />
                  {subtitle !== undefined && (
                    <AppText variant="caption" color="secondaryText">
                      {subtitle}
                    </AppText>
                  )}
                </View>
                {hasCloseButton && <IconButton icon="close" label="Close" onPress={dismissSheet} />}
              </View>
            )}
            <CloseSheetContext value={closeSheet}>{children}</CloseSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  wristSheet: { borderTopLeftRadius: RADII.sm, borderTopRightRadius: RADII.sm },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginVertical: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.track,
  },
}));

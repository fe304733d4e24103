import { Portal, PortalProvider } from "@gorhom/portal";
import { createContext, use, useEffect, useEffectEvent, useId, useState } from "react";
import type { Dispatch, ReactElement, ReactNode, SetStateAction } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { useServices } from "../../services/ServicesContext";
import { layoutStyles } from "../layoutStyles";

// Sheets and dialogs are drawn in the app's own view tree. Native modals cannot be stacked
// reliably on iOS, and on Android they would cover toasts.

const OpenOverlayIdsContext = createContext<string[]>([]);
const SetOpenOverlayIdsContext = createContext<Dispatch<SetStateAction<string[]>>>(() => {});

/** Draws overlays above `children`, and hides `children` from screen readers while one is open. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [openIds, setOpenIds] = useState<string[]>([]);
  return (
    <SetOpenOverlayIdsContext value={setOpenIds}>
      <OpenOverlayIdsContext value={openIds}>
        <PortalProvider>
          <View aria-hidden={openIds.length > 0} collapsable={false} style={layoutStyles.fill}>
            {children}
          </View>
        </PortalProvider>
      </OpenOverlayIdsContext>
    </SetOpenOverlayIdsContext>
  );
}

export function useIsOverlayOpen(): boolean {
  return use(OpenOverlayIdsContext).length > 0;
}

interface OverlayProps {
  label: string;
  role: "dialog" | "alertdialog";
  onRequestClose(): void;
  /** Rendered in a portal, a render later than the caller: keep text field state inside it. */
  children: ReactNode;
}

/** A modal layer. The top one holds screen reader focus and receives the Back button. */
export function Overlay({ label, role, onRequestClose, children }: OverlayProps): ReactElement {
  const id = useId();
  const openIds = use(OpenOverlayIdsContext);
  const setOpenIds = use(SetOpenOverlayIdsContext);
  const { subscribeToBackButton } = useServices();
  const handleBackButton = useEffectEvent(onRequestClose);

  useEffect(() => {
    Keyboard.dismiss();
    setOpenIds((ids) => [...ids, id]);
    const unsubscribe = subscribeToBackButton(() => handleBackButton());
    return () => {
      unsubscribe();
      setOpenIds((ids) => ids.filter((openId) => openId !== id));
    };
  }, [id, setOpenIds, subscribeToBackButton]);

  const isCovered = openIds.includes(id) && openIds.at(-1) !== id;
  return (
    <Portal>
      <View role={role} aria-label={label} aria-hidden={isCovered} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}

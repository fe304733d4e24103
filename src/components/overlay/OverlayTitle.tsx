import { useEffect, useRef, type ReactElement } from "react";
import { View } from "react-native";

import { useServices } from "../../services/ServicesContext";
import { useLayout } from "../../theme/useLayout";
import { AppText } from "../AppText";

/** The heading of a sheet or dialog. Takes screen reader focus when it appears. */
export function OverlayTitle({ title }: { title: string }): ReactElement {
  const { screenReader } = useServices();
  const { isWrist } = useLayout();
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (viewRef.current) screenReader.moveFocus(viewRef.current);
  }, [screenReader]);
  return (
    <View ref={viewRef} accessible role="heading">
      <AppText variant={isWrist ? "control" : "heading"} numberOfLines={3}>
        {title}
      </AppText>
    </View>
  );
}

import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColorName } from "../theme/themes";
import { useLayout } from "../theme/useLayout";
import { AppText } from "./AppText";
import { layoutStyles } from "./layoutStyles";

interface RowTextProps {
  title: string;
  description?: string;
  color?: ColorName;
}

/** The title and description of a row. Takes the width that the row's controls leave. */
export function RowText({ title, description, color }: RowTextProps): ReactElement {
  const { isWrist } = useLayout();
  return (
    <View style={layoutStyles.fill}>
      <AppText variant={isWrist ? "control" : "name"} color={color}>
        {title}
      </AppText>
      {description !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {description}
        </AppText>
      )}
    </View>
  );
}

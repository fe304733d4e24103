import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { layoutStyles } from "../../components/layoutStyles";
import { SwipeArea } from "../../components/SwipeArea";
import { useAppSelector } from "../../data/storeHooks";
import { createStylesHook } from "../../theme/ThemeProvider";
import { RADII } from "../../theme/tokens";
import { BinaryPanel } from "./BinaryPanel";
import { NotationHint } from "./NotationHint";
import { NotationInput } from "./NotationInput";
import { NotationKeypad } from "./NotationKeypad";
import { useRollerActions } from "./useRollerActions";
import { useRollerMetrics } from "./useRollerMetrics";

/** The card that sets up a roll, in binary or text mode. */
export function ControlCard({ oddsSummary }: { oddsSummary: ReactNode }): ReactElement {
  const styles = useStyles();
  const { cardHeight, cardPadding, fieldHeight } = useRollerMetrics();
  const { handleSwipe } = useRollerActions();
  const mode = useAppSelector((state) => state.setup.mode);
  return (
    <SwipeArea
      testID="control-card"
      onSwipe={handleSwipe}
      style={[styles.card, { height: cardHeight, padding: cardPadding }]}
    >
      {mode === "binary" ? (
        <BinaryPanel oddsSummary={oddsSummary} />
      ) : (
        <>
          <NotationInput height={fieldHeight} />
          <View style={[layoutStyles.row, styles.hintRow]}>
            <NotationHint />
            {oddsSummary}
          </View>
          <NotationKeypad />
        </>
      )}
    </SwipeArea>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  hintRow: { flex: 1, paddingLeft: 2 },
}));

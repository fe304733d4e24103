import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { DiceList } from "../../components/dice/DiceList";
import { GradientFill } from "../../components/GradientFill";
import { layoutStyles } from "../../components/layoutStyles";
import { resolveRoll, type RollResult } from "../../core/dice/resolveRoll";
import { rollDice } from "../../core/dice/rollDice";
import { createRollRequest } from "../../core/dice/rollRequest";
import { parseValidExpression } from "../../core/notation/parseExpression";
import { createStylesHook } from "../../theme/ThemeProvider";
import { FONT_SIZES, RADII, SPACING } from "../../theme/tokens";
import type { ManualPage } from "./manualPages";

function resolveExample({ notation, values }: NonNullable<ManualPage["example"]>): RollResult {
  const remainingValues = [...values];
  const request = createRollRequest(parseValidExpression(notation));
  return resolveRoll(rollDice(request, { nextInt: () => remainingValues.shift()! }));
}

function BitsIllustration({ bits }: { bits: string }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={`${bits} is a d${parseInt(bits, 2)}`}
      role="img"
      style={[layoutStyles.wrappingRow, layoutStyles.center]}
    >
      {[...bits].map((bit, index) => (
        <View key={index} style={[layoutStyles.center, styles.bit]}>
          {bit === "1" && <GradientFill gradient="accent" borderRadius={RADII.sm} />}
          <AppText
            variant="notation"
            size={FONT_SIZES.title}
            color={bit === "1" ? "onAccent" : "secondaryText"}
            maxFontSizeMultiplier={1}
          >
            {bit}
          </AppText>
          <AppText variant="label" color={bit === "1" ? "onAccent" : "secondaryText"}>
            {2 ** (bits.length - 1 - index)}
          </AppText>
        </View>
      ))}
      <AppText variant="notation" size={FONT_SIZES.heading}>
        = d{parseInt(bits, 2)}
      </AppText>
    </View>
  );
}

export function ManualIllustration({
  page: { example, exampleBits },
}: {
  page: ManualPage;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {exampleBits && <BitsIllustration bits={exampleBits} />}
      {example && <DiceList result={resolveExample(example)} dieSize={52} hasCaptions isCentered />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { paddingVertical: SPACING.lg },
  bit: {
    width: "14%",
    minWidth: 32,
    maxWidth: 52,
    height: 66,
    borderRadius: RADII.sm,
    backgroundColor: colors.control,
  },
}));

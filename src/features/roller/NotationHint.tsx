import { useDeferredValue, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { layoutStyles } from "../../components/layoutStyles";
import type { RollRequest } from "../../core/dice/rollRequest";
import { describeExpression } from "../../core/notation/describeExpression";
import { countTermDice, hasOptions } from "../../core/notation/expression";
import { sumBy } from "../../core/numbers";
import { computeTotalRange } from "../../core/odds/computeDistribution";
import { formatCount, formatRange } from "../../core/text";
import { useAppSelector } from "../../data/storeHooks";
import { FONT_SIZES } from "../../theme/tokens";
import { selectRollerRequest } from "./rollerRequest";

/** A longer hint takes the smaller size, at which three lines fit. */
const MAX_SHORT_HINT_LENGTH = 40;

function describeRequest(request: RollRequest): string {
  const { expression } = request;
  const isPlainSum = expression.every(
    (term) => term.kind === "constant" || (term.kind === "dice" && !hasOptions(term)),
  );
  const range = isPlainSum ? computeTotalRange(request) : null;
  if (!range) return describeExpression(expression);
  const diceCount = sumBy(expression, countTermDice);
  return diceCount === 0
    ? "No dice"
    : `${formatCount(diceCount, "die", "dice")}, ${formatRange(range)}`;
}

/** Says what the text will roll, or why it is refused. */
export function NotationHint(): ReactElement {
  const { request, error } = useDeferredValue(useAppSelector(selectRollerRequest));
  if (error !== null) {
    return (
      <View testID="notation-error" accessible aria-live="polite" style={layoutStyles.fill}>
        <AppText variant="label" color="error" maxFontSizeMultiplier={1}>
          {"Can't read that roll"}
        </AppText>
        <AppText
          size={FONT_SIZES.micro}
          color="secondaryText"
          numberOfLines={2}
          style={styles.denseLines}
          maxFontSizeMultiplier={1}
        >
          {error}
        </AppText>
      </View>
    );
  }
  const hint = request ? describeRequest(request) : "Use the keys, or tap the field to type.";
  return (
    <AppText
      testID="notation-hint"
      size={hint.length > MAX_SHORT_HINT_LENGTH ? FONT_SIZES.micro : FONT_SIZES.small}
      color="secondaryText"
      numberOfLines={3}
      maxFontSizeMultiplier={1}
      style={[layoutStyles.fill, styles.denseLines]}
    >
      {hint}
    </AppText>
  );
}

const styles = StyleSheet.create({ denseLines: { lineHeight: 13 } });

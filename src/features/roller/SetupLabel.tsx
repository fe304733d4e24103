import type { ReactElement } from "react";

import { AppText } from "../../components/AppText";
import { fitFontSize } from "../../components/fitFontSize";
import { formatRollRequest, type RollRequest } from "../../core/dice/rollRequest";
import { useAppSelector } from "../../data/storeHooks";
import { FONT_SIZES } from "../../theme/tokens";
import { selectRollerRequest } from "./rollerRequest";

/** The modifier of Hope and Fear is left to its own control, where the words would crowd it out. */
function formatSetupLabel(request: RollRequest): string {
  const isDualityOnly = request.expression.every((term) => term.kind === "duality");
  return isDualityOnly ? "Hope + Fear" : formatRollRequest(request);
}

/** What the setup rolls, or the limit that it breaks. */
export function SetupLabel({ width, maxSize }: { width: number; maxSize: number }): ReactElement {
  const { request, error } = useAppSelector(selectRollerRequest);
  if (!request) {
    return (
      <AppText testID="setup-label" variant="label" color="error" numberOfLines={2}>
        {error}
      </AppText>
    );
  }
  const text = formatSetupLabel(request);
  return (
    <AppText
      testID="setup-label"
      variant="notation"
      size={fitFontSize(text, "notation", { width, maxSize, minSize: FONT_SIZES.micro })}
      numberOfLines={2}
      maxFontSizeMultiplier={1}
    >
      {text}
    </AppText>
  );
}

import { useMemo, useState, type ReactElement } from "react";
import { View } from "react-native";

import { DiceList } from "../../components/dice/DiceList";
import { ErrorBoundary } from "../../components/ErrorBoundary";
import { layoutStyles } from "../../components/layoutStyles";
import type { RollResult } from "../../core/dice/resolveRoll";
import { selectGlowSettings } from "../../data/selectors";
import { useAppSelector } from "../../data/storeHooks";
import { DiceCanvas } from "./DiceCanvas";
import type { Rectangle } from "./scene/layoutDice";
import { getStageDice, MAX_STAGE_DICE } from "./stageDice";
import type { RollAnimation } from "./timing";

interface DiceStageProps {
  result: RollResult;
  animation: RollAnimation;
  isSettled: boolean;
  /** Where the dice come to rest, in the coordinates of the parent, which the canvas fills. */
  area: Rectangle;
}

/** The 3D dice. If GL fails, flat dice appear once the roll settles. */
export function DiceStage({ result, animation, isSettled, area }: DiceStageProps): ReactElement {
  const glowSettings = useAppSelector(selectGlowSettings);
  const [hasFailed, setHasFailed] = useState(false);
  const dice = useMemo(() => getStageDice(result, glowSettings), [result, glowSettings]);

  const flatDice = (
    <View
      style={[
        layoutStyles.center,
        { position: "absolute", left: area.x, top: area.y, width: area.width, height: area.height },
      ]}
    >
      {isSettled && (
        <DiceList
          result={result}
          dieSize={Math.min(area.width, area.height) / (Math.sqrt(dice.length) + 1.5)}
          maxDieCount={MAX_STAGE_DICE}
          isCentered
        />
      )}
    </View>
  );
  if (hasFailed) return flatDice;
  return (
    <ErrorBoundary renderFallback={() => flatDice}>
      <DiceCanvas
        dice={dice}
        area={area}
        animation={animation}
        isSettled={isSettled}
        onError={() => setHasFailed(true)}
      />
    </ErrorBoundary>
  );
}

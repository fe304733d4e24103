import { useMemo } from "react";

import { resolveRoll, type RollResult } from "../../core/dice/resolveRoll";
import type { Roll } from "../../data/schemas";
import { selectLastRoll } from "../../data/selectors";
import { useFocusedSelector } from "../../hooks/useFocusedSelector";

/** Returns the roll that the Roller shows; `null` if there is none. */
export function useLastRoll(): { roll: Roll; result: RollResult } | null {
  const roll = useFocusedSelector(selectLastRoll);
  return useMemo(() => (roll ? { roll, result: resolveRoll(roll) } : null), [roll]);
}

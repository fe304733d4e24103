import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { Die } from "../../core/dice/die";
import type { DiceResult } from "../../core/dice/resolveRoll";
import { selectGlowSettings } from "../../data/selectors";
import { useAppSelector } from "../../data/storeHooks";
import { createStylesHook } from "../../theme/ThemeProvider";
import { AppText } from "../AppText";
import { DieView, getDieAppearance } from "./DieView";

const DISCARDED_DIE_SCALE = 0.68;
export const MIN_DIE_SIZE = 30;
/** Keeps a value of three digits legible. */
const MIN_LARGE_VALUE_DIE_SIZE = 34;

interface DiceListProps {
  result: DiceResult;
  dieSize: number;
  hasCaptions?: boolean;
  isCentered?: boolean;
  /** Further dice are replaced by their count. */
  maxDieCount?: number;
  /** Shown between the kept set and the discarded one. */
  children?: ReactNode;
}

/** The dice of a result, wrapping as needed: the kept set, then the set that advantage discarded. */
export function DiceList({
  result,
  dieSize,
  hasCaptions = false,
  isCentered = false,
  maxDieCount = Infinity,
  children,
}: DiceListProps): ReactElement {
  const styles = useStyles();
  const glowSettings = useAppSelector(selectGlowSettings);
  const dice = result.dice.slice(0, maxDieCount);
  const discardedDice = result.discardedDice.slice(0, maxDieCount - dice.length);
  const hiddenCount = result.dice.length + result.discardedDice.length - maxDieCount;
  const discardedSize = hasCaptions
    ? Math.max(MIN_DIE_SIZE, dieSize * DISCARDED_DIE_SCALE)
    : dieSize;

  const renderDice = (list: Die[], size: number, hasCaption: boolean): ReactElement[] =>
    list.map((die, index) => (
      <DieView
        key={index}
        {...getDieAppearance(die, result, glowSettings)}
        size={die.sides < 100 ? size : Math.max(size, MIN_LARGE_VALUE_DIE_SIZE)}
        hasCaption={hasCaption}
      />
    ));

  return (
    <View style={[styles.list, isCentered && styles.centered, { gap: Math.round(dieSize / 6) }]}>
      {renderDice(dice, dieSize, hasCaptions)}
      {children}
      {hasCaptions && discardedDice.length > 0 && (
        <View style={[styles.divider, { height: dieSize }]} />
      )}
      {renderDice(discardedDice, discardedSize, false)}
      {hiddenCount > 0 && (
        <AppText variant="caption" color="secondaryText" aria-label={`${hiddenCount} more dice`}>
          …
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", flexShrink: 1 },
  centered: { justifyContent: "center" },
  divider: { width: 1, backgroundColor: colors.track },
}));

import dayjs from "dayjs";
import { memo, useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { CardRow, type RowPosition } from "../../components/Card";
import { DiceList } from "../../components/dice/DiceList";
import { DualityOutcomeLabel } from "../../components/dice/DualityOutcomeLabel";
import { fitFontSize } from "../../components/fitFontSize";
import { layoutStyles } from "../../components/layoutStyles";
import { PlainIconButton } from "../../components/PlainIconButton";
import { Touchable } from "../../components/Touchable";
import {
  describeRoll,
  formatOutcomeLabel,
  formatPartTotals,
  formatRollTitle,
} from "../../core/dice/describeRoll";
import { getRollGlow } from "../../core/dice/glow";
import { resolveRoll } from "../../core/dice/resolveRoll";
import { formatInteger } from "../../core/text";
import type { Roll } from "../../data/schemas";
import { selectGlowSettings } from "../../data/selectors";
import { useAppSelector } from "../../data/storeHooks";
import { FONT_SIZES, SPACING } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";

const TOTAL_WIDTH = 52;
const DIE_SIZE = 30;

interface HistoryRowProps extends RowPosition {
  roll: Roll;
  onRollAgain(roll: Roll): void;
  onToggleStar(roll: Roll): void;
}

/** One roll. A tap shows its whole notation and every die. */
export const HistoryRow = memo(function HistoryRow({
  roll,
  onRollAgain,
  onToggleStar,
  ...position
}: HistoryRowProps): ReactElement {
  const { isNarrow, isWrist } = useLayout();
  const glowSettings = useAppSelector(selectGlowSettings);
  const [isExpanded, setIsExpanded] = useState(false);
  const result = useMemo(() => resolveRoll(roll), [roll]);
  const total = formatInteger(roll.total);
  const notation = formatRollTitle(result.request);
  const time = dayjs(roll.createdAt).format("h:mm A");
  const title = roll.name ?? notation;
  const isStarred = roll.starredFavoriteId !== null;
  const lineLimit = isExpanded ? undefined : 1;
  const note = [
    roll.isCriticalHit && "Critical hit",
    ...formatPartTotals(result),
    !result.dualityOutcome && formatOutcomeLabel(result),
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <CardRow
      testID="history-row"
      style={[styles.row, isExpanded && styles.expanded, isWrist && styles.wristRow]}
      {...position}
    >
      <Touchable
        aria-label={[roll.name, notation, time, describeRoll(result)].filter(Boolean).join(", ")}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[layoutStyles.row, styles.summary, isExpanded && styles.expanded]}
      >
        <AppText
          variant="numeral"
          size={fitFontSize(total, "numeral", { width: TOTAL_WIDTH, maxSize: FONT_SIZES.title })}
          color={getRollGlow(result, glowSettings) ?? "text"}
          isCentered
          style={styles.total}
        >
          {total}
        </AppText>
        <View style={styles.details}>
          <View style={styles.titleLine}>
            {roll.name !== null && (
              <AppText variant="name" numberOfLines={lineLimit} style={styles.titleText}>
                {roll.name}
              </AppText>
            )}
            <AppText
              variant="notation"
              size={roll.name === null ? FONT_SIZES.body : FONT_SIZES.small}
              color={roll.name === null ? "text" : "secondaryText"}
              numberOfLines={lineLimit}
              style={styles.titleText}
            >
              {notation}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {time}
            </AppText>
          </View>
          <DiceList
            result={result}
            dieSize={DIE_SIZE}
            maxDieCount={isExpanded ? undefined : isNarrow ? 3 : 4}
          >
            <DualityOutcomeLabel outcome={result.dualityOutcome} />
          </DiceList>
          {note !== "" && (
            <AppText
              variant="caption"
              color="secondaryText"
              numberOfLines={isExpanded ? undefined : 2}
            >
              {note}
            </AppText>
          )}
        </View>
      </Touchable>
      <View style={styles.actions}>
        <PlainIconButton
          icon="refresh"
          label={`Roll ${title} again`}
          onPress={() => onRollAgain(roll)}
        />
        <PlainIconButton
          testID="history-star"
          icon={isStarred ? "star" : "star-outline"}
          color={isStarred ? "accent" : "secondaryText"}
          label={isStarred ? `Unstar ${title}` : `Star ${title}`}
          onPress={() => onToggleStar(roll)}
        />
      </View>
    </CardRow>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  wristRow: { flexDirection: "column", alignItems: "stretch", paddingLeft: 0, paddingBottom: 0 },
  expanded: { alignItems: "flex-start" },
  summary: { flexGrow: 1, flexShrink: 1 },
  total: { width: TOTAL_WIDTH },
  details: { flex: 1, gap: 6 },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
  titleText: { maxWidth: "100%" },
  actions: { flexDirection: "row", justifyContent: "flex-end" },
});

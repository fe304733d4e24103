import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { CardRow, type RowPosition } from "../../components/Card";
import { fitFontSize } from "../../components/fitFontSize";
import { GradientFill } from "../../components/GradientFill";
import { Icon } from "../../components/Icon";
import { layoutStyles } from "../../components/layoutStyles";
import { Touchable } from "../../components/Touchable";
import { isDefeated, type Combatant } from "../../core/initiative/combatant";
import { formatInteger, formatSignedInteger } from "../../core/text";
import { useAppSelector } from "../../data/storeHooks";
import { createStylesHook } from "../../theme/ThemeProvider";
import { FONT_SIZES, RADII, SPACING, TOUCH_TARGET_SIZE } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";
import type { OpenSheet } from "./InitiativeSheets";
import { HitPointMeter } from "./HitPointMeter";
import { selectTurnStatus } from "./initiativeSelectors";

export function describeCombatant(combatant: Combatant): string {
  return [
    combatant.kind === "player" ? "Player" : "Enemy",
    formatSignedInteger(combatant.bonus),
    combatant.initiative === null && "not rolled",
  ]
    .filter(Boolean)
    .join(" · ");
}

interface CombatantRowProps extends RowPosition {
  combatant: Combatant;
  onOpenSheet: OpenSheet;
}

export const CombatantRow = memo(function CombatantRow({
  combatant,
  onOpenSheet,
  ...position
}: CombatantRowProps): ReactElement {
  const styles = useStyles();
  const { isWrist } = useLayout();
  const { id, name, kind, initiative, hitPoints, conditions } = combatant;
  const isCurrent = useAppSelector((state) => selectTurnStatus(state).current?.id === id);
  const isOut = isDefeated(combatant);
  const initiativeText = initiative === null ? "–" : formatInteger(initiative);
  const textColor = isOut ? "secondaryText" : "text";
  const description = describeCombatant(combatant);

  return (
    <CardRow
      testID="combatant-row"
      style={[styles.row, isWrist && styles.wristRow, isCurrent && styles.currentRow]}
      {...position}
    >
      <Touchable
        aria-label={`${name}, initiative ${initiative === null ? "not rolled" : initiativeText}`}
        onPress={() => onOpenSheet({ type: "initiative", combatantId: id })}
        style={[layoutStyles.center, styles.initiative, isOut && styles.defeatedInitiative]}
      >
        {isCurrent && <GradientFill gradient="accent" borderRadius={RADII.sm} />}
        <AppText
          testID="combatant-initiative"
          variant="numeral"
          size={fitFontSize(initiativeText, "numeral", { width: 40, maxSize: FONT_SIZES.heading })}
          color={isCurrent ? "onAccent" : textColor}
        >
          {initiativeText}
        </AppText>
      </Touchable>
      <Touchable
        aria-label={[
          name,
          isCurrent && "current turn",
          isOut && "defeated",
          description,
          ...conditions,
        ]
          .filter(Boolean)
          .join(", ")}
        onPress={() => onOpenSheet({ type: "combatant", combatantId: id })}
        style={styles.summary}
      >
        <AppText
          testID="combatant-name"
          variant={isWrist ? "control" : "name"}
          color={textColor}
          numberOfLines={1}
          style={isOut && styles.struck}
        >
          {name}
        </AppText>
        <View style={[layoutStyles.wrappingRow, layoutStyles.tightStack]}>
          <Icon
            name={kind === "player" ? "shield-half" : "skull"}
            size={14}
            color={kind === "player" ? "player" : "error"}
          />
          <AppText variant="caption" color="secondaryText" style={layoutStyles.shrink}>
            {description}
          </AppText>
          {conditions.map((condition) => (
            <View key={condition} style={styles.condition}>
              <AppText
                variant="caption"
                size={FONT_SIZES.micro}
                numberOfLines={1}
                style={styles.conditionText}
              >
                {condition}
              </AppText>
            </View>
          ))}
        </View>
      </Touchable>
      {hitPoints && (
        <HitPointMeter
          name={name}
          hitPoints={hitPoints}
          onPress={() => onOpenSheet({ type: "hitPoints", combatantId: id })}
        />
      )}
    </CardRow>
  );
});

const useStyles = createStylesHook(({ colors, dice }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 9,
  },
  wristRow: {
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: SPACING.sm,
    rowGap: 0,
    paddingHorizontal: SPACING.sm,
  },
  currentRow: { backgroundColor: colors.selected },
  initiative: { width: 46, height: 46, borderRadius: RADII.sm, backgroundColor: colors.control },
  defeatedInitiative: { backgroundColor: colors.inset },
  summary: { flex: 1, minWidth: 90, minHeight: TOUCH_TARGET_SIZE, justifyContent: "center" },
  struck: { textDecorationLine: "line-through" },
  condition: {
    maxWidth: "100%",
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    backgroundColor: dice.fear.fill,
  },
  conditionText: { color: dice.fear.text },
}));

import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { describeDie, formatDieFace, formatDieName } from "../../core/dice/describeRoll";
import { isRaisedToMinimum, type Die } from "../../core/dice/die";
import { getDieGlow, type Glow, type GlowSettings } from "../../core/dice/glow";
import type { DiceResult } from "../../core/dice/resolveRoll";
import { createStylesHook, useTheme } from "../../theme/ThemeProvider";
import type { DieTone } from "../../theme/themes";
import { RADII } from "../../theme/tokens";
import { AppText } from "../AppText";
import { fitFontSize } from "../fitFontSize";
import { Icon, type IconName } from "../Icon";
import { layoutStyles } from "../layoutStyles";
import { getDieOutline } from "./dieOutlines";
import { DieShape } from "./DieShape";

const FATE_OUTLINE_SIDES = 6;

/** Shapes that tell the glows apart without color. */
export const GLOW_ICONS: Record<Glow, IconName> = { max: "caret-up", one: "caret-down" };

/** How a die is drawn. Holds only primitives, so that an unchanged die is not rendered again. */
interface DieAppearance {
  description: string;
  outlineSides: number;
  face: string;
  caption: string;
  tone: DieTone;
  glow: Glow | null;
  badge: IconName | null;
}

function getBadge(die: Die): IconName | null {
  if (die.isRerolled) return "refresh";
  if (!die.kept) return null;
  if (die.isSuccess) return "checkmark";
  if (die.isExploded) return "flash";
  if (isRaisedToMinimum(die)) return "arrow-up";
  return die.sign < 0 ? "remove" : null;
}

export function getDieAppearance(
  die: Die,
  result: DiceResult,
  settings: GlowSettings,
): DieAppearance {
  const glow = getDieGlow(die, result, settings);

  const name = `${die.sign < 0 ? "−" : ""}${formatDieName(die)}${die.isExploded ? "!" : ""}`;
  return {
    description: describeDie(die, result),
    outlineSides: die.isFate ? FATE_OUTLINE_SIDES : die.sides,
    face: formatDieFace(die),
    caption: isRaisedToMinimum(die) ? `as ${die.countedValue}` : name,
    tone: die.kept ? (die.label ?? glow ?? "neutral") : "dropped",
    glow,
    badge: getBadge(die),
  };
}

interface DieViewProps extends DieAppearance {
  size: number;
  hasCaption: boolean;
}

export const DieView = memo(function DieView(props: DieViewProps): ReactElement {
  const { description, outlineSides, face, caption, tone, glow, badge, size, hasCaption } = props;
  const styles = useStyles();
  const { dice } = useTheme();
  const paint = dice[tone];
  const fontSize = fitFontSize(face, "numeral", {
    width: size * getDieOutline(outlineSides).numeralWidth,
    maxSize: Math.max(14, size * 0.42),
  });
  const captionColor = tone === "neutral" || tone === "dropped" ? "secondaryText" : tone;
  return (
    <View testID="die-result" accessible role="img" aria-label={description} style={styles.die}>
      <DieShape
        sides={outlineSides}
        size={size}
        paint={paint}
        isStruck={tone === "dropped"}
        glowColor={glow ? dice[glow].stroke : undefined}
      >
        <AppText variant="numeral" size={fontSize} style={{ color: paint.text }}>
          {face}
        </AppText>
        {badge && (
          <View style={[layoutStyles.center, styles.badge]}>
            <Icon name={badge} size={11} color="onAccent" />
          </View>
        )}
      </DieShape>
      {hasCaption && (
        <View style={styles.caption}>
          {glow && <Icon name={GLOW_ICONS[glow]} size={12} color={glow} />}
          <AppText variant="label" color={captionColor}>
            {caption}
          </AppText>
        </View>
      )}
    </View>
  );
});

const useStyles = createStylesHook(({ gradients }) => ({
  die: { alignItems: "center", gap: 3 },
  caption: { flexDirection: "row", alignItems: "center", gap: 2 },
  badge: {
    position: "absolute",
    top: -2,
    right: -3,
    width: 15,
    height: 15,
    borderRadius: RADII.pill,
    backgroundColor: gradients.accent[0],
  },
}));

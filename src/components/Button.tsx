import type { ReactElement } from "react";

import { createStylesHook } from "../theme/ThemeProvider";
import type { ColorName } from "../theme/themes";
import { FONT_SIZES, RADII, SPACING, TOUCH_TARGET_SIZE } from "../theme/tokens";
import { useLayout } from "../theme/useLayout";
import { AppText } from "./AppText";
import { GradientFill } from "./GradientFill";
import { Icon, type IconName } from "./Icon";
import { layoutStyles } from "./layoutStyles";
import { Touchable, type TouchableProps } from "./Touchable";

/** "roll" is reserved for controls that roll dice. */
export type ButtonTone = "accent" | "roll" | "neutral" | "destructive";

const CONTENT_COLORS: Record<ButtonTone, ColorName> = {
  accent: "onAccent",
  roll: "onRoll",
  neutral: "text",
  destructive: "error",
};

interface ButtonProps extends TouchableProps {
  label: string;
  tone?: ButtonTone;
}

function ButtonSurface({
  tone,
  style,
  children,
  ...props
}: Omit<ButtonProps, "label">): ReactElement {
  const styles = useStyles();
  const hasGradient = tone === "accent" || tone === "roll";
  return (
    <Touchable style={[styles.surface, !hasGradient && styles.outlined, style]} {...props}>
      {hasGradient && <GradientFill gradient={tone} borderRadius={RADII.pill} />}
      {children}
    </Touchable>
  );
}

export function Button({ label, tone = "neutral", style, ...props }: ButtonProps): ReactElement {
  const styles = useStyles();
  const { isWrist, isNarrow } = useLayout();
  return (
    <ButtonSurface
      tone={tone}
      style={[isWrist ? styles.wristButton : styles.button, style]}
      {...props}
    >
      <AppText
        variant={isNarrow ? "control" : "name"}
        size={isWrist ? FONT_SIZES.small : undefined}
        color={CONTENT_COLORS[tone]}
        isCentered
        style={layoutStyles.shrink}
      >
        {label}
      </AppText>
    </ButtonSurface>
  );
}

interface IconButtonProps extends ButtonProps {
  icon: IconName;
}

/** A round button. `label` is for screen readers. */
export function IconButton({
  icon,
  label,
  tone = "neutral",
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { isWrist } = useLayout();
  return (
    <ButtonSurface
      tone={tone}
      aria-label={label}
      hitSlop={isWrist ? (TOUCH_TARGET_SIZE - WRIST_BUTTON_SIZE) / 2 : undefined}
      style={[isWrist ? styles.wristIconButton : styles.iconButton, style]}
      {...props}
    >
      <Icon name={icon} size={isWrist ? 18 : 22} color={CONTENT_COLORS[tone]} />
    </ButtonSurface>
  );
}

const WRIST_BUTTON_SIZE = 34;

const useStyles = createStylesHook(({ colors }) => ({
  surface: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  outlined: { backgroundColor: colors.control, borderWidth: 1, borderColor: colors.border },
  button: { minHeight: 54, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  wristButton: { minHeight: WRIST_BUTTON_SIZE, paddingHorizontal: SPACING.sm },
  iconButton: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  wristIconButton: { width: WRIST_BUTTON_SIZE, height: WRIST_BUTTON_SIZE },
}));

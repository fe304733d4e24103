import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "../theme/themes";
import { TOUCH_TARGET_SIZE } from "../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { layoutStyles } from "./layoutStyles";
import { Touchable, type TouchableProps } from "./Touchable";

export interface PlainIconButtonProps extends TouchableProps {
  icon: IconName;
  /** For screen readers. */
  label: string;
  color?: ColorName;
}

/** An icon with a full touch target and no background. */
export function PlainIconButton({
  icon,
  label,
  color = "secondaryText",
  style,
  ...props
}: PlainIconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={[layoutStyles.center, styles.target, style]} {...props}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
});

import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACING, TOUCH_TARGET_SIZE } from "../theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { layoutStyles } from "./layoutStyles";
import { RowText } from "./RowText";
import { Touchable, type TouchableProps } from "./Touchable";

interface ActionRowProps extends TouchableProps {
  title: string;
  description?: string;
  icon?: IconName;
  /** Notation shown at the end of the row. */
  value?: string;
  isDestructive?: boolean;
  hasChevron?: boolean;
}

/** A row of a menu or of a settings card. */
export function ActionRow({
  title,
  description,
  icon,
  value,
  isDestructive = false,
  hasChevron = false,
  style,
  ...props
}: ActionRowProps): ReactElement {
  return (
    <Touchable style={[layoutStyles.row, styles.row, style]} {...props}>
      {icon && <Icon name={icon} color={isDestructive ? "error" : "accent"} />}
      <RowText title={title} description={description} color={isDestructive ? "error" : "text"} />
      {value !== undefined && (
        <AppText variant="notation" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {hasChevron && <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE, gap: SPACING.md },
  value: { maxWidth: "45%" },
});

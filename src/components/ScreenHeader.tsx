import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../theme/tokens";
import { useLayout } from "../theme/useLayout";
import { AppText } from "./AppText";
import { IconButton } from "./Button";
import { layoutStyles } from "./layoutStyles";

function BackButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />;
}

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** The wrist layout has no tab bar, so there every header has a Back button. */
  hasBackButton?: boolean;
  /** Buttons at the end of the header. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  hasBackButton = false,
  children,
}: ScreenHeaderProps): ReactElement {
  const { isWrist } = useLayout();
  if (isWrist) {
    return (
      <View style={[layoutStyles.row, styles.wristHeader]}>
        <BackButton />
        <AppText role="heading" variant="control" numberOfLines={2} style={layoutStyles.fill}>
          {title}
        </AppText>
        {children}
      </View>
    );
  }
  return (
    <View style={[layoutStyles.row, styles.header]}>
      {hasBackButton && <BackButton />}
      <View style={[layoutStyles.fill, hasBackButton && styles.titleAfterButton]}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant={hasBackButton ? "heading" : "title"}
            adjustsFontSizeToFit
            minimumFontScale={0.7}
            numberOfLines={1}
          >
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText variant="caption" size={14} color="secondaryText" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingVertical: SPACING.xs },
  wristHeader: { paddingVertical: SPACING.xs, gap: SPACING.xs },
  titleAfterButton: { marginLeft: SPACING.xs },
});

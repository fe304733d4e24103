import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { CardRow, getRowPosition } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { layoutStyles } from "../../components/layoutStyles";
import { scrollStyles } from "../../components/Screen";
import { SPACING } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";
import { ManualIllustration } from "./ManualIllustration";
import type { ManualPage } from "./manualPages";

export function ManualPageView({ page }: { page: ManualPage }): ReactElement {
  const { isWrist } = useLayout();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={scrollStyles.content}>
      <ManualIllustration page={page} />
      <AppText isCentered style={styles.introduction}>
        {page.introduction}
      </AppText>
      {page.entries.map(({ icon, notation, title, text }, index) => (
        <CardRow
          key={text}
          accessible
          style={[!isWrist && layoutStyles.row, styles.entry]}
          {...getRowPosition(index, page.entries.length)}
        >
          {icon && <Icon name={icon} color="accent" />}
          {notation && (
            <AppText variant="notation" color="accent" style={styles.notation}>
              {notation}
            </AppText>
          )}
          <View style={layoutStyles.shrink}>
            {title && <AppText variant="name">{title}</AppText>}
            <AppText color="secondaryText">{text}</AppText>
          </View>
        </CardRow>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.sm, marginBottom: SPACING.lg },
  entry: { gap: SPACING.md },
  notation: { minWidth: 66 },
});

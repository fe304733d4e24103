import { useNavigation } from "@react-navigation/native";
import { memo, useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/Button";
import { CardRow, type RowPosition } from "../../components/Card";
import { layoutStyles } from "../../components/layoutStyles";
import { PlainIconButton } from "../../components/PlainIconButton";
import { Touchable } from "../../components/Touchable";
import { formatRollTitle } from "../../core/dice/describeRoll";
import { hasLabelledPart } from "../../core/dice/rollRequest";
import type { Favorite } from "../../core/favorites/favorite";
import { createRollAllRequest } from "../../core/favorites/favoriteRequests";
import { favoriteMoved } from "../../data/favoritesSlice";
import type { Roll } from "../../data/schemas";
import { useAppDispatch } from "../../data/storeHooks";
import { FONT_SIZES, SPACING, TOUCH_TARGET_SIZE } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";
import { FavoriteRowResult } from "./FavoriteRowResult";

/** More parts than this do not fit beside the name. */
const MAX_INLINE_PART_COUNT = 2;

interface FavoriteRowProps extends RowPosition {
  favorite: Favorite;
  /** The roll last made from this row. */
  roll?: Roll;
  isReordering: boolean;
  onRoll(favorite: Favorite): void;
}

export const FavoriteRow = memo(function FavoriteRow({
  favorite,
  roll,
  isReordering,
  onRoll,
  ...position
}: FavoriteRowProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { isNarrow, isWrist } = useLayout();
  const { id, name } = favorite;
  const notation = useMemo(
    () => formatRollTitle(createRollAllRequest(favorite, "whole")),
    [favorite],
  );
  const result = roll && !isReordering && <FavoriteRowResult roll={roll} />;
  const labelledPartCount = roll && hasLabelledPart(roll.parts) ? roll.parts.length : 0;
  const isResultInline = !isWrist && labelledPartCount <= (isNarrow ? 0 : MAX_INLINE_PART_COUNT);

  return (
    <CardRow testID="favorite-row" style={layoutStyles.tightStack} {...position}>
      <View style={[layoutStyles.row, styles.content]}>
        <Touchable
          onPress={() =>
            navigation.navigate("Tabs", {
              screen: "Favorites",
              params: { screen: "FavoriteDetail", params: { favoriteId: id } },
            })
          }
          style={styles.summary}
        >
          <AppText variant="name" numberOfLines={1}>
            {name}
          </AppText>
          <AppText
            variant="notation"
            size={FONT_SIZES.small}
            color="secondaryText"
            numberOfLines={1}
          >
            {notation}
          </AppText>
        </Touchable>
        {isResultInline && result}
        {isReordering ? (
          <>
            <PlainIconButton
              icon="arrow-up"
              color="text"
              label={`Move ${name} up`}
              disabled={position.isFirst}
              onPress={() => dispatch(favoriteMoved({ id, offset: -1 }))}
            />
            <PlainIconButton
              icon="arrow-down"
              color="text"
              label={`Move ${name} down`}
              disabled={position.isLast}
              onPress={() => dispatch(favoriteMoved({ id, offset: 1 }))}
            />
          </>
        ) : (
          <IconButton
            icon="dice"
            tone="roll"
            label={`Roll ${name}`}
            onPress={() => onRoll(favorite)}
          />
        )}
      </View>
      {!isResultInline && result}
    </CardRow>
  );
});

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, minHeight: 48 },
  summary: { flex: 1, minWidth: 56, minHeight: TOUCH_TARGET_SIZE, justifyContent: "center" },
});

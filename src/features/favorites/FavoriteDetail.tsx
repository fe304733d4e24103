import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AdvantageControl } from "../../components/AdvantageControl";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { RollTotal } from "../../components/dice/RollTotal";
import { layoutStyles } from "../../components/layoutStyles";
import { ScreenFooter } from "../../components/Screen";
import { resolveRoll } from "../../core/dice/resolveRoll";
import { getEffectiveAdvantage, type RollRequest } from "../../core/dice/rollRequest";
import type { Favorite } from "../../core/favorites/favorite";
import {
  createCriticalHitRequest,
  createPartRequests,
  createRollAllRequest,
} from "../../core/favorites/favoriteRequests";
import { findExpressionError } from "../../core/notation/validateExpression";
import { formatSignedInteger } from "../../core/text";
import { favoriteEdited } from "../../data/favoritesSlice";
import { createFavoriteRollRequest } from "../../data/rollSources";
import type { Roll } from "../../data/schemas";
import { useAppDispatch, useAppSelector } from "../../data/storeHooks";
import { useRollDice } from "../../hooks/useRollDice";
import { FONT_SIZES, SPACING } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";
import { FavoritePartCard, type RolledPart } from "./FavoritePartCard";

interface ShownRoll {
  roll: Roll;
  /** The part that was rolled alone; `null` if all were rolled. */
  partIndex: number | null;
}

interface FavoriteDetailProps {
  favorite: Favorite;
  renderOddsSummary(request: RollRequest): ReactNode;
}

function getRolledPart(shownRoll: ShownRoll | null, index: number): RolledPart | undefined {
  if (!shownRoll || (shownRoll.partIndex ?? index) !== index) return undefined;
  const result = resolveRoll(shownRoll.roll).parts[shownRoll.partIndex === null ? index : 0];
  return result && { rollId: shownRoll.roll.id, result };
}

/** Rolls a favorite part by part or all at once. Mount it anew when the favorite's dice change. */
export function FavoriteDetail({ favorite, renderOddsSummary }: FavoriteDetailProps): ReactElement {
  const { isWrist, isShort } = useLayout();
  const dispatch = useAppDispatch();
  const rollDice = useRollDice();
  const settings = useAppSelector((state) => state.settings);
  const [shownRoll, setShownRoll] = useState<ShownRoll | null>(null);
  const partRequests = useMemo(
    () => createPartRequests(favorite, settings.advantageScope),
    [favorite, settings.advantageScope],
  );
  const rollAllRequest = createRollAllRequest(favorite, settings.advantageScope);
  const criticalHitRequest = createCriticalHitRequest(favorite, settings);
  const criticalHitError = criticalHitRequest && findExpressionError(criticalHitRequest.expression);
  const isAdvantageUnused = getEffectiveAdvantage(rollAllRequest) !== favorite.advantage;

  function rollRequest(request: RollRequest, partIndex: number | null): void {
    const isCriticalHit = request === criticalHitRequest;
    const [roll] = rollDice([{ ...createFavoriteRollRequest(favorite, request), isCriticalHit }]);
    if (roll) setShownRoll({ roll, partIndex });
  }

  const notes = [
    favorite.flat !== 0 && `Roll all adds ${formatSignedInteger(favorite.flat)} once.`,
    isAdvantageUnused && "With labelled parts, advantage needs a single d20 or Hope and Fear.",
    criticalHitError && `Too big for a critical hit. ${criticalHitError}`,
  ].filter((note) => typeof note === "string");

  const advantageControl = (
    <AdvantageControl
      value={favorite.advantage}
      onChange={(advantage) => dispatch(favoriteEdited({ id: favorite.id, advantage }))}
    />
  );
  return (
    <>
      <ScrollView contentContainerStyle={layoutStyles.stack}>
        {!isShort && (
          <View>
            <AppText role="heading" variant="title">
              {favorite.name}
            </AppText>
            {favorite.tag !== null && <AppText color="secondaryText">{favorite.tag}</AppText>}
          </View>
        )}
        {!isWrist && advantageControl}
        {partRequests.map((request, index) => (
          <FavoritePartCard
            key={index}
            request={request}
            rolledPart={getRolledPart(shownRoll, index)}
            oddsSummary={renderOddsSummary(request)}
            onRoll={() => rollRequest(request, index)}
          />
        ))}
        {isWrist && advantageControl}
        {notes.map((note) => (
          <AppText key={note} variant="caption" color="secondaryText" style={styles.inset}>
            {note}
          </AppText>
        ))}
      </ScrollView>
      {shownRoll?.partIndex === null && (
        <View accessible style={[layoutStyles.row, styles.inset, styles.combinedTotal]}>
          <AppText color="secondaryText" style={layoutStyles.fill}>
            {shownRoll.roll.isCriticalHit ? "Combined total, critical hit" : "Combined total"}
          </AppText>
          <RollTotal
            testID="combined-total"
            rollId={shownRoll.roll.id}
            total={shownRoll.roll.total}
            maxSize={FONT_SIZES.heading}
            maxWidth={120}
          />
        </View>
      )}
      <ScreenFooter>
        {criticalHitRequest && (
          <Button
            label="Critical hit"
            disabled={criticalHitError !== null}
            onPress={() => rollRequest(criticalHitRequest, null)}
          />
        )}
        <Button
          label="Roll all"
          tone="roll"
          onPress={() => rollRequest(rollAllRequest, null)}
          style={layoutStyles.fill}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.sm },
  combinedTotal: { paddingTop: SPACING.xs },
});

import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { Button, IconButton } from "../../components/Button";
import { FieldRow, fieldRowStyles } from "../../components/FieldRow";
import { layoutStyles } from "../../components/layoutStyles";
import type { Combatant } from "../../core/initiative/combatant";
import { getTiedCombatants } from "../../core/initiative/turnOrder";
import { tiedCombatantMoved } from "../../data/initiativeSlice";
import { removeCombatantWithUndo } from "../../data/initiativeThunks";
import { selectTurnOrder } from "../../data/selectors";
import { useAppDispatch, useAppSelector } from "../../data/storeHooks";
import { ConditionPicker } from "./ConditionPicker";

interface CombatantMenuProps {
  combatant: Combatant;
  onEdit(): void;
  onClose(): void;
}

export function CombatantMenu({ combatant, onEdit, onClose }: CombatantMenuProps): ReactElement {
  const dispatch = useAppDispatch();
  const tiedIds = getTiedCombatants(useAppSelector(selectTurnOrder), combatant).map(({ id }) => id);
  const tieIndex = tiedIds.indexOf(combatant.id);
  const moveInTie = (offset: 1 | -1): void =>
    void dispatch(tiedCombatantMoved({ id: combatant.id, offset }));

  function removeCombatant(): void {
    onClose();
    dispatch(removeCombatantWithUndo(combatant));
  }

  return (
    <>
      <FieldRow>
        <Button label="Edit" onPress={onEdit} style={fieldRowStyles.field} />
        <Button
          label="Remove"
          tone="destructive"
          onPress={removeCombatant}
          style={fieldRowStyles.field}
        />
      </FieldRow>
      {tiedIds.length > 1 && (
        <View style={layoutStyles.row}>
          <AppText aria-live="polite" variant="control" style={layoutStyles.fill}>
            Goes {tieIndex + 1} of {tiedIds.length} in this tie
          </AppText>
          <IconButton
            icon="arrow-up"
            label="Go earlier"
            disabled={tieIndex === 0}
            onPress={() => moveInTie(-1)}
          />
          <IconButton
            icon="arrow-down"
            label="Go later"
            disabled={tieIndex === tiedIds.length - 1}
            onPress={() => moveInTie(1)}
          />
        </View>
      )}
      <ConditionPicker combatant={combatant} />
    </>
  );
}

import { useState, type ReactElement } from "react";

import { Button, IconButton } from "../components/Button";
import { EmptyState } from "../components/EmptyState";
import { Screen } from "../components/Screen";
import { ScreenHeader } from "../components/ScreenHeader";
import { selectEncounterCombatants } from "../data/selectors";
import { useAppSelector } from "../data/storeHooks";
import { CombatantList } from "../features/initiative/CombatantList";
import { EncounterChips } from "../features/initiative/EncounterChips";
import { selectTurnSummary } from "../features/initiative/initiativeSelectors";
import { InitiativeSheet, type SheetRequest } from "../features/initiative/InitiativeSheets";
import { TurnControls } from "../features/initiative/TurnControls";
import { useLayout } from "../theme/useLayout";

export function InitiativeScreen(): ReactElement {
  const { isWrist } = useLayout();
  const [sheetRequest, openSheet] = useState<SheetRequest | null>(null);
  const isEmpty = useAppSelector((state) => selectEncounterCombatants(state).length === 0);
  const round = useAppSelector((state) => state.initiative.encounter.round);
  const turnSummary = useAppSelector(selectTurnSummary);
  const openAddSheet = (): void => openSheet({ type: "add" });

  return (
    <Screen>
      <ScreenHeader
        title={isEmpty ? "Initiative" : `Round ${round}`}
        subtitle={isEmpty ? "Turn order for the game master" : turnSummary}
      >
        {!isEmpty && (
          <IconButton
            icon="ellipsis-horizontal"
            label="Encounter menu"
            onPress={() => openSheet({ type: "menu" })}
          />
        )}
        <IconButton
          testID="combatant-add"
          icon="add"
          tone="accent"
          label="Add combatant"
          onPress={openAddSheet}
        />
      </ScreenHeader>
      {isEmpty ? (
        <EmptyState
          icon="people"
          title="No combatants yet."
          message="Add your players and enemies, or load a saved party."
        >
          <Button label="Add a combatant" tone="accent" onPress={openAddSheet} />
          <Button label="Parties" onPress={() => openSheet({ type: "parties" })} />
        </EmptyState>
      ) : (
        <>
          {!isWrist && <EncounterChips onOpenSheet={openSheet} />}
          <CombatantList onOpenSheet={openSheet} />
          <TurnControls />
        </>
      )}
      {sheetRequest && (
        <InitiativeSheet key={sheetRequest.type} request={sheetRequest} onOpenSheet={openSheet} />
      )}
    </Screen>
  );
}

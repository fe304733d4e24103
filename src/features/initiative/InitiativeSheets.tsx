import type { ReactElement } from "react";

import { createOkActions, NumberPadSheet } from "../../components/NumberPadSheet";
import { Sheet } from "../../components/overlay/Sheet";
import { HIT_POINT_RANGE, INITIATIVE_RANGE } from "../../core/initiative/combatant";
import { hitPointsAdjusted } from "../../data/initiativeSlice";
import { enterInitiative } from "../../data/initiativeThunks";
import { selectEncounterCombatants } from "../../data/selectors";
import { useAppDispatch, useAppSelector } from "../../data/storeHooks";
import { CombatantFormSheet } from "./CombatantFormSheet";
import { CombatantMenu } from "./CombatantMenu";
import { describeCombatant } from "./CombatantRow";
import { EncounterMenu } from "./EncounterMenu";
import { PartyList } from "./PartyList";
import { SavePartyForm } from "./SavePartyForm";

interface CombatantSheetRequest {
  type: "combatant" | "edit" | "initiative" | "hitPoints";
  combatantId: string;
}

export type SheetRequest = { type: "add" | "parties" | "menu" } | CombatantSheetRequest;

/** `null` closes the open sheet. */
export type OpenSheet = (request: SheetRequest | null) => void;

interface SheetProps<Request> {
  request: Request;
  onOpenSheet: OpenSheet;
}

function CombatantSheet({
  request,
  onOpenSheet,
}: SheetProps<CombatantSheetRequest>): ReactElement | null {
  const dispatch = useAppDispatch();
  const id = request.combatantId;
  const combatant = useAppSelector(selectEncounterCombatants).find(
    (candidate) => candidate.id === id,
  );
  if (!combatant) return null;
  const { name, initiative, hitPoints } = combatant;
  const closeSheet = (): void => onOpenSheet(null);

  switch (request.type) {
    case "edit":
      return <CombatantFormSheet combatant={combatant} onClose={closeSheet} />;
    case "combatant":
      return (
        <Sheet title={name} subtitle={describeCombatant(combatant)} onClose={closeSheet}>
          <CombatantMenu
            combatant={combatant}
            onEdit={() => onOpenSheet({ type: "edit", combatantId: id })}
            onClose={closeSheet}
          />
        </Sheet>
      );
    case "initiative":
      return (
        <NumberPadSheet
          title="Initiative"
          subtitle={`${name}'s total, bonus included`}
          range={INITIATIVE_RANGE}
          currentValue={initiative}
          actions={createOkActions((value) => dispatch(enterInitiative(id, value)))}
          onClose={closeSheet}
        />
      );
    case "hitPoints":
      return (
        <NumberPadSheet
          title="Hit points"
          subtitle={`${name} has ${hitPoints?.current} of ${hitPoints?.maximum}`}
          range={HIT_POINT_RANGE}
          actions={[
            {
              label: "Heal",
              tone: "neutral",
              onSubmit: (amount) => dispatch(hitPointsAdjusted({ id, amount })),
            },
            {
              label: "Damage",
              tone: "accent",
              onSubmit: (amount) => dispatch(hitPointsAdjusted({ id, amount: -amount })),
            },
          ]}
          onClose={closeSheet}
        />
      );
  }
}

/** The open sheet of the Initiative screen. Key it by `request.type`, so that each mounts anew. */
export function InitiativeSheet({ request, onOpenSheet }: SheetProps<SheetRequest>): ReactElement {
  const hasParties = useAppSelector((state) => state.initiative.parties.length > 0);
  const closeSheet = (): void => onOpenSheet(null);
  switch (request.type) {
    case "add":
      return <CombatantFormSheet onClose={closeSheet} />;
    case "parties":
      return (
        <Sheet
          title="Parties"
          subtitle={hasParties ? "Tap a party to add its players" : "No saved parties yet"}
          onClose={closeSheet}
        >
          <PartyList />
          <SavePartyForm />
        </Sheet>
      );
    case "menu":
      return (
        <Sheet title="Encounter" onClose={closeSheet}>
          <EncounterMenu onOpenParties={() => onOpenSheet({ type: "parties" })} />
        </Sheet>
      );
    default:
      return <CombatantSheet request={request} onOpenSheet={onOpenSheet} />;
  }
}

import { useState, type ReactElement } from "react";

import {
  DISCARD_CONFIRMATION,
  useConfirmation,
} from "../../components/overlay/ConfirmationProvider";
import { Sheet } from "../../components/overlay/Sheet";
import type { Combatant } from "../../core/initiative/combatant";
import { CombatantForm } from "./CombatantForm";

interface CombatantFormSheetProps {
  combatant?: Combatant;
  onClose(): void;
}

export function CombatantFormSheet({ combatant, onClose }: CombatantFormSheetProps): ReactElement {
  const requestConfirmation = useConfirmation();
  const [isDirty, setIsDirty] = useState(false);
  return (
    <Sheet
      title={combatant ? "Edit combatant" : "Add combatant"}
      confirmDismissal={isDirty ? () => requestConfirmation(DISCARD_CONFIRMATION) : undefined}
      onClose={onClose}
    >
      <CombatantForm combatant={combatant} onDirtyChange={setIsDirty} />
    </Sheet>
  );
}

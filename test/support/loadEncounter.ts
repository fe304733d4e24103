import { getCurrentCombatant } from "../../src/core/initiative/turnOrder";
import { addCombatants } from "../../src/data/initiativeThunks";
import { selectTurnOrder } from "../../src/data/selectors";
import { loadTestStore } from "./loadTestStore";

export function createAddAction(name, fields = {}) {
  return addCombatants({
    name,
    kind: "player",
    bonus: 0,
    initiative: null,
    maxHitPoints: null,
    quantity: 1,
    sharesRoll: true,
    ...fields,
  });
}

export async function loadEncounter(fieldsByName) {
  const context = await loadTestStore();
  for (const [name, fields] of Object.entries(fieldsByName))
    context.dispatch(createAddAction(name, fields));
  const getTurnOrder = () => selectTurnOrder(context.getState());
  return {
    ...context,
    getTurnOrder,
    getNames: () => getTurnOrder().map(({ name }) => name),
    findCombatant: (name) => getTurnOrder().find((combatant) => combatant.name === name),
    getCurrentName: () =>
      getCurrentCombatant(context.getState().initiative.encounter, getTurnOrder()).name,
  };
}

export const THREE_PLAYERS = { A: { initiative: 18 }, B: { initiative: 12 }, C: { initiative: 5 } };

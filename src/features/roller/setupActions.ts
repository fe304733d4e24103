import { D20_SIDES, type Advantage } from "../../core/dice/rollRequest";
import { COUNT_RANGE, MODIFIER_RANGE, SIDES_RANGE } from "../../core/notation/limits";
import { clampToRange, type IntegerRange } from "../../core/numbers";
import type { Setup } from "../../data/schemas";
import { updateSetup } from "../../data/setupSlice";
import type { AppThunk, RootState } from "../../data/store";
import { wheelTargetSelected, type SetupField } from "../../data/wheelTargetSlice";
import {
  formatAsTextNotation,
  getSetupSides,
  selectIsDualitySetup,
  selectRollerRequest,
} from "./rollerRequest";

export const BIT_VALUES = [8, 4, 2, 1] as const;
const MAX_BINARY_SIDES = 15;

export const SETUP_FIELDS: Record<SetupField, { title: string; range: IntegerRange }> = {
  count: { title: "Number of dice", range: COUNT_RANGE },
  modifier: { title: "Modifier", range: MODIFIER_RANGE },
  sides: { title: "Number of sides", range: SIDES_RANGE },
};

const NEXT_ADVANTAGE: Record<Advantage, Advantage> = { none: "adv", adv: "dis", dis: "none" };

function formatBits(value: number): string {
  return value.toString(2).padStart(BIT_VALUES.length, "0");
}

export function getFieldValue(setup: Setup, field: SetupField): number {
  return field === "sides" ? (getSetupSides(setup) ?? D20_SIDES) : setup[field];
}

export function selectWheelTarget(state: RootState): SetupField {
  const target = state.wheelTargetOverride ?? state.settings.wheelTarget;
  return target === "count" && selectIsDualitySetup(state) ? "modifier" : target;
}

export function flipBit(bitValue: number): AppThunk {
  return (dispatch, getState) => {
    const bits = formatBits(parseInt(getState().setup.bits, 2) ^ bitValue);
    dispatch(updateSetup({ bits, customSides: null }));
    dispatch(wheelTargetSelected("sides"));
  };
}

/** Sets the bits if they can show `sides`, and a custom size otherwise. */
export function chooseDie(sides: number): AppThunk {
  return updateSetup(
    sides <= MAX_BINARY_SIDES
      ? { bits: formatBits(sides), customSides: null }
      : { customSides: sides },
  );
}

/** Stores a value from the number pad. A typed size is always a custom size. */
export function enterFieldValue(field: SetupField, value: number): AppThunk {
  return updateSetup({ [field === "sides" ? "customSides" : field]: value });
}

/** Adds `offset` to a field, within its range. Returns whether the value changed. */
export function stepField(field: SetupField, offset: number): AppThunk<boolean> {
  return (dispatch, getState) => {
    const currentValue = getFieldValue(getState().setup, field);
    const value = clampToRange(currentValue + offset, SETUP_FIELDS[field].range);
    if (value === currentValue) return false;
    dispatch(field === "sides" ? chooseDie(value) : updateSetup({ [field]: value }));
    return true;
  };
}

/** Entering text mode with empty text fills in the current roll. */
export function changeMode(mode: Setup["mode"]): AppThunk {
  return (dispatch, getState) => {
    const { request } = selectRollerRequest(getState());
    const needsText = mode === "text" && getState().setup.textExpr.trim() === "";
    dispatch(
      updateSetup(
        needsText && request ? { mode, textExpr: formatAsTextNotation(request) } : { mode },
      ),
    );
  };
}

export function toggleMode(): AppThunk {
  return (dispatch, getState) =>
    dispatch(changeMode(getState().setup.mode === "binary" ? "text" : "binary"));
}

export function cycleAdvantage(): AppThunk {
  return (dispatch, getState) =>
    dispatch(updateSetup({ advantage: NEXT_ADVANTAGE[getState().setup.advantage] }));
}

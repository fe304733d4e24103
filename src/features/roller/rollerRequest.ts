import { createSelector } from "@reduxjs/toolkit";

import {
  createRollRequest,
  getPerDieModifier,
  getTotalModifier,
} from "../../core/dice/rollRequest";
import type { RollRequest } from "../../core/dice/rollRequest";
import { countKeptDice } from "../../core/notation/diceOptions";
import { countTermDice, createConstantTerms, createDiceTerm } from "../../core/notation/expression";
import { DUALITY_TERM, hasDuality, type Expression } from "../../core/notation/expression";
import { formatExpression } from "../../core/notation/formatExpression";
import {
  checkExpression,
  parseExpression,
  parseValidExpression,
} from "../../core/notation/parseExpression";
import { repeatDice } from "../../core/notation/repeatDice";
import { sumBy } from "../../core/numbers";
import { normalizeMathText } from "../../core/text";
import type { Settings, Setup } from "../../data/schemas";
import type { RootState } from "../../data/store";

const TRIPLE_ONE_PATTERN = "1 1 1";

/** With `request` null, Roll is disabled; `error` is null too if the text is merely empty. */
export type RollerRequest =
  { request: RollRequest; error: null } | { request: null; error: string | null };

/** Returns the chosen die size, or `null` for 0000. */
export function getSetupSides({ customSides, bits }: Setup): number | null {
  return customSides ?? (parseInt(bits, 2) || null);
}

/** Returns what a count of 1 rolls in binary mode. */
function getBaseExpression(setup: Setup, settings: Settings): Expression {
  const sides = getSetupSides(setup);
  if (sides !== null) return [createDiceTerm(1, sides)];
  return settings.daggerheart ? [DUALITY_TERM] : parseValidExpression(settings.zeroRoll);
}

function createBinaryRequest(setup: Setup, settings: Settings): RollerRequest {
  const baseExpression = getBaseExpression(setup, settings);
  const result = checkExpression(
    repeatDice(baseExpression, hasDuality(baseExpression) ? 1 : setup.count),
  );
  if (!result.isValid) return { request: null, error: result.error };
  const { advantage, modifier } = setup;
  const { advantageScope, modifierMode } = settings;
  const request = createRollRequest(result.expression, {
    advantage,
    advantageScope,
    modifier,
    modifierMode,
  });
  return { request, error: null };
}

function createTextRequest({ textExpr, advantage }: Setup, settings: Settings): RollerRequest {
  const normalizedText = normalizeMathText(textExpr);
  if (normalizedText === "") return { request: null, error: null };
  const result = parseExpression(
    normalizedText === TRIPLE_ONE_PATTERN ? settings.tripleOneRoll : textExpr,
  );
  if (!result.isValid) return { request: null, error: result.error };
  const { advantageScope } = settings;
  return {
    request: createRollRequest(result.expression, { advantage, advantageScope }),
    error: null,
  };
}

export function createRollerRequest(setup: Setup, settings: Settings): RollerRequest {
  return setup.mode === "binary"
    ? createBinaryRequest(setup, settings)
    : createTextRequest(setup, settings);
}

/** Returns `request` as text notation, in which a per-die modifier becomes one constant. */
export function formatAsTextNotation(request: RollRequest): string {
  const keptDieCount = sumBy(
    request.expression.filter((term) => term.sign > 0),
    (term) =>
      countKeptDice(term.kind === "dice" ? term.options.keep : undefined, countTermDice(term)),
  );
  const constant = getTotalModifier(request) + getPerDieModifier(request) * keptDieCount;
  return formatExpression([...request.expression, ...createConstantTerms(constant)]);
}

const SETUP_INPUTS = [
  (state: RootState) => state.setup,
  (state: RootState) => state.settings,
] as const;

export const selectRollerRequest = createSelector([...SETUP_INPUTS], createRollerRequest);

/** Hope and Fear is always one pair, and takes its modifier once. */
export const selectIsDualitySetup = createSelector([...SETUP_INPUTS], (setup, settings) =>
  hasDuality(getBaseExpression(setup, settings)),
);

import type { Settings } from "../../data/schemas";

export type RollAnimation = Settings["animation"];

export const ROLL_DURATION_MS = 1200;

/** Taps this soon after the result are late attempts to skip, not requests for a new roll. */
export const TAP_GUARD_MS = 400;

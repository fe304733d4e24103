import type { TabParams } from "../routes";
import type { IconName } from "./Icon";

export const TAB_ICONS = {
  Favorites: "star",
  History: "time",
  Roll: "dice",
  Initiative: "people",
  Settings: "settings",
} as const satisfies Record<keyof TabParams, IconName>;

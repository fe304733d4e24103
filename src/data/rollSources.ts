import { getRollRequest } from "../core/dice/resolveRoll";
import type { RollRequest } from "../core/dice/rollRequest";
import type { Favorite } from "../core/favorites/favorite";
import type { SourcedRollRequest } from "./historySlice";
import type { Roll } from "./schemas";

export function createFavoriteRollRequest(
  favorite: Favorite,
  request: RollRequest,
): SourcedRollRequest {
  return { request, source: "favorite", name: favorite.name, favoriteId: favorite.id };
}

export function createRollAgainRequest(roll: Roll): SourcedRollRequest {
  const { source, name, favoriteId, isCriticalHit } = roll;
  return { request: getRollRequest(roll), source, name, favoriteId, isCriticalHit };
}

import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { loadStore, type AppStore, type LoadedStore } from "../data/store";
import type { Services } from "../services/services";

interface StoreLoader {
  /** `null` until the first read of storage finishes. */
  store: AppStore | null;
  /** Reads storage again, into a new store. */
  reloadStore(): void;
}

export function useLoadedStore(services: Services): StoreLoader {
  const [loadedStore, setLoadedStore] = useState<LoadedStore | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void loadStore(services).then((result) => isCurrent && setLoadedStore(result));
    return () => void (isCurrent = false);
  }, [services, attemptCount]);

  // Android suspends timers in the background, where a queued write would otherwise wait.
  useEffect(() => {
    const subscription = AppState.addEventListener(
      "change",
      () => void loadedStore?.flushStorage(),
    );
    return () => subscription.remove();
  }, [loadedStore]);

  return {
    store: loadedStore?.store ?? null,
    reloadStore: () => setAttemptCount((count) => count + 1),
  };
}

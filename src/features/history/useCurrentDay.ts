import dayjs from "dayjs";
import { useSyncExternalStore } from "react";

import { useServices } from "../../services/ServicesContext";

const CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the start of the local day in epoch milliseconds, and follows it past midnight. */
export function useCurrentDay(): number {
  const { getCurrentDate } = useServices();
  return useSyncExternalStore(subscribeToClock, () =>
    dayjs(getCurrentDate()).startOf("day").valueOf(),
  );
}

import type { KeyValueStorage } from "../../services/services";

export const WRITE_RETRY_DELAY_MS = 5000;

export interface RetryingWriter {
  /** Queues `value`, replacing any unwritten value of `key`. Never rejects. */
  writeValue(key: string, value: string): Promise<void>;
  /** Attempts every unwritten value now. Never rejects. */
  flushValues(): Promise<void>;
  /** Ends all writing and retrying, for a store that another one will replace. */
  stopWriting(): void;
}

/**
 * Writes one value at a time and keeps each until it is stored; redux-persist drops a failed write.
 * `onWriteError` is called once for each value that fails, not for each retry.
 */
export function createRetryingWriter(
  storage: KeyValueStorage,
  onWriteError: () => void,
): RetryingWriter {
  const pendingWrites = new Map<string, { value: string; hasFailed: boolean }>();
  let queue = Promise.resolve();
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function writePendingValues(): Promise<void> {
    clearTimeout(retryTimer);
    for (const [key, write] of [...pendingWrites]) {
      if (isStopped) return;
      try {
        await storage.setItem(key, write.value);
        if (pendingWrites.get(key) === write) pendingWrites.delete(key);
      } catch {
        if (!write.hasFailed) onWriteError();
        write.hasFailed = true;
      }
    }
    if (pendingWrites.size > 0) retryTimer = setTimeout(flushValues, WRITE_RETRY_DELAY_MS);
  }

  function flushValues(): Promise<void> {
    queue = queue.then(writePendingValues);
    return queue;
  }

  return {
    writeValue(key, value) {
      pendingWrites.set(key, { value, hasFailed: false });
      return flushValues();
    },
    stopWriting() {
      isStopped = true;
    },
    flushValues,
  };
}

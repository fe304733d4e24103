import type { KeyValueStorage } from "../../services/services";

/** Two frames, so that a change is drawn before a long history is serialized. */
const WRITE_DELAY_MS = 32;
export const WRITE_RETRY_DELAY_MS = 5000;

export interface RetryingWriter {
  /** Queues `value` to be stored as JSON, replacing any unwritten value of `key`. */
  queueValue(key: string, value: object): void;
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
  const pendingWrites = new Map<string, { value: object; hasFailed: boolean }>();
  let queue = Promise.resolve();
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function writePendingValues(): Promise<void> {
    clearTimeout(retryTimer);
    for (const [key, write] of [...pendingWrites]) {
      if (isStopped) return;
      try {
        await storage.setItem(key, JSON.stringify(write.value));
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
    queueValue(key, value) {
      pendingWrites.set(key, { value, hasFailed: false });
      setTimeout(flushValues, WRITE_DELAY_MS);
    },
    flushValues,
    stopWriting() {
      isStopped = true;
    },
  };
}

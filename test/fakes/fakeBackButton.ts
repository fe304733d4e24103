import type { Services } from "../../src/services/services";

export interface FakeBackButton {
  subscribe: Services["subscribeToBackButton"];
  pressButton(): void;
}

export function createFakeBackButton(): FakeBackButton {
  let listeners: (() => void)[] = [];
  return {
    subscribe(listener) {
      listeners.push(listener);
      return () => (listeners = listeners.filter((other) => other !== listener));
    },
    pressButton: () => listeners.at(-1)?.(),
  };
}

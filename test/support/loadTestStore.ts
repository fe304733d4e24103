import { loadStore } from "../../src/data/store";
import { createFakeServices } from "../fakes/createFakeServices";

export async function loadTestStore(options = {}, services = createFakeServices(options)) {
  const { store, flushStorage } = await loadStore(services);
  async function relaunchStore() {
    await flushStorage();
    return loadTestStore({}, services);
  }
  return {
    store,
    services,
    flushStorage,
    relaunchStore,
    dispatch: store.dispatch,
    getState: store.getState,
  };
}

export function installFakeTimers() {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ["queueMicrotask"] }));
  afterEach(() => jest.clearAllTimers());
}

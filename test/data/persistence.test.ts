import { recordRolls } from "../../src/data/historySlice";
import { WRITE_RETRY_DELAY_MS } from "../../src/data/persistence/createRetryingWriter";
import { resetStoredSlice } from "../../src/data/persistence/storedSlice";
import { updateSetup } from "../../src/data/setupSlice";
import { loadStore } from "../../src/data/store";
import { toastDismissed } from "../../src/data/toastSlice";
import { stepField } from "../../src/features/roller/setupActions";
import { createFakeServices } from "../fakes/createFakeServices";
import { createTestRequest, createTestRoll } from "../fakes/records";
import storedFixture from "../fixtures/storage-v1.json";
import { loadTestStore, installFakeTimers } from "../support/loadTestStore";

installFakeTimers();

const HISTORY_KEY = "nibble:history";
const ROLL = createTestRoll("2d6", [3, 4]);
const RECORD_ROLL = recordRolls([{ request: createTestRequest("1d6"), source: "roller" }]);

function createServicesWithHistory() {
  return createFakeServices({ data: { history: { rolls: [ROLL] } } });
}

function serializeHistory(rolls, version = 1) {
  return JSON.stringify({ rolls, _persist: { version } });
}

test("restores the setup and the rolls after a relaunch", async () => {
  const { dispatch, getState, relaunchStore } = await loadTestStore();
  dispatch(updateSetup({ bits: "0110", count: 3 }));
  dispatch(RECORD_ROLL);

  const relaunched = await relaunchStore();

  expect(relaunched.getState()).toEqual(getState());
});

test("opens every record of format version 1", async () => {
  const services = createFakeServices();
  services.storage.values = new Map(
    Object.entries(storedFixture).map(([key, value]) => [key, JSON.stringify(value)]),
  );

  const { getState } = await loadTestStore({}, services);

  const expectedSlices = Object.entries(storedFixture).map(([key, { _persist, ...slice }]) => [
    key.replace("nibble:", ""),
    slice,
  ]);
  expect(getState()).toMatchObject({ ...Object.fromEntries(expectedSlices), loadFailures: [] });
});

test("a wheel tick writes only the setup", async () => {
  const { dispatch, services, flushStorage } = await loadTestStore({}, createServicesWithHistory());
  await flushStorage();
  services.storage.writtenKeys = [];

  dispatch(stepField("count", 1));
  await flushStorage();

  expect(services.storage.writtenKeys).toEqual(["nibble:setup"]);
});

describe("reading", () => {
  test("waits for a read of 6 s and keeps its data", async () => {
    const services = createServicesWithHistory();
    services.storage.readDelayMs = 6000;

    const loading = loadStore(services);
    await jest.advanceTimersByTimeAsync(7000);

    expect((await loading).store.getState().history.rolls).toEqual([ROLL]);
    expect(JSON.parse(services.storage.values.get(HISTORY_KEY)).rolls).toEqual([ROLL]);
  });

  test("writes nothing after a rejected read", async () => {
    const services = createServicesWithHistory();
    services.storage.rejectsReads = true;

    const { dispatch, getState, flushStorage } = await loadTestStore({}, services);
    dispatch(RECORD_ROLL);
    await flushStorage();

    expect(getState().loadFailures).toHaveLength(5);
    expect(services.storage.writtenKeys).toEqual([]);
  });

  test.each([
    ["corrupt JSON", '{"rolls":[', false],
    ["an empty string", "", false],
    ["null", "null", false],
    ["a wrong shape", serializeHistory("none"), false],
    [
      "a roll whose values do not give its total",
      serializeHistory([{ ...ROLL, total: 12 }]),
      false,
    ],
    ["a roll with invalid notation", serializeHistory([{ ...ROLL, expression: "2d" }]), false],
    ["a newer version", serializeHistory([ROLL], 2), true],
  ])("reports %s and leaves it stored", async (_, storedValue, isNewerVersion) => {
    const services = createFakeServices();
    services.storage.values.set(HISTORY_KEY, storedValue);

    const { dispatch, getState, flushStorage } = await loadTestStore({}, services);
    dispatch(RECORD_ROLL);
    await flushStorage();

    expect(getState().loadFailures).toEqual([{ sliceKey: "history", isNewerVersion }]);
    expect(services.storage.values.get(HISTORY_KEY)).toBe(storedValue);
  });
});

describe("after a rejected write", () => {
  async function failOneWrite() {
    const context = await loadTestStore({}, createServicesWithHistory());
    await context.flushStorage();
    context.services.storage.rejectsWrites = true;
    context.dispatch(RECORD_ROLL);
    await jest.advanceTimersByTimeAsync(50);
    return {
      ...context,
      getStoredRolls: () => JSON.parse(context.services.storage.values.get(HISTORY_KEY)).rolls,
    };
  }

  test("the toast reports it, memory keeps the new roll and storage keeps the old one", async () => {
    const { getState, getStoredRolls } = await failOneWrite();

    expect(getState().toast.message).toBe("Couldn't save");
    expect(getState().history.rolls).toHaveLength(2);
    expect(getStoredRolls()).toEqual([ROLL]);
  });

  test("the value is written once storage recovers", async () => {
    const { services, getStoredRolls } = await failOneWrite();

    services.storage.rejectsWrites = false;
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

    expect(getStoredRolls()).toHaveLength(2);
  });

  test("failed retries do not repeat the toast", async () => {
    const { dispatch, getState } = await failOneWrite();

    dispatch(toastDismissed());
    await jest.advanceTimersByTimeAsync(3 * WRITE_RETRY_DELAY_MS);

    expect(getState().toast).toBeNull();
  });
});

test("a store that failed to load never overwrites what its replacement saves", async () => {
  const services = createServicesWithHistory();
  services.storage.values.set("nibble:favorites", "{damaged");
  services.storage.rejectsWrites = true;
  await loadStore(services);
  await jest.advanceTimersByTimeAsync(50);
  services.storage.rejectsWrites = false;
  await resetStoredSlice("favorites", services);

  const { dispatch } = await loadTestStore({}, services);
  dispatch(RECORD_ROLL);
  await jest.advanceTimersByTimeAsync(2 * WRITE_RETRY_DELAY_MS);

  expect(JSON.parse(services.storage.values.get(HISTORY_KEY)).rolls).toHaveLength(2);
});

test("a reset removes nothing if the copy cannot be written", async () => {
  const services = createServicesWithHistory();
  services.storage.rejectsWrites = true;

  await expect(resetStoredSlice("history", services)).rejects.toThrow();
  expect(services.storage.values.has(HISTORY_KEY)).toBe(true);
});

import type { StoredData } from "../../src/data/schemas";
import { DEFAULT_SETTINGS } from "../../src/data/settingsSlice";
import { DEFAULT_SETUP } from "../../src/data/setupSlice";
import { createFakeBackButton } from "./fakeBackButton";
import { createFakeMotionSensor } from "./fakeMotionSensor";
import { createFakeStorage, serializeSlices } from "./fakeStorage";
import { createScriptedRandomSource, createSeededRandomSource } from "./randomSources";
import { createTestId, TEST_TIMESTAMP } from "./records";

export interface FakeServiceOptions {
  dice?: number[];
  setup?: Partial<StoredData["setup"]>;
  settings?: Partial<StoredData["settings"]>;
  data?: Partial<StoredData>;
}

export function createFakeServices({ dice, setup, settings, data }: FakeServiceOptions = {}) {
  let idCount = 0;
  const backButton = createFakeBackButton();
  const releaseScreen = jest.fn();
  const slices = {
    setup: { ...DEFAULT_SETUP, ...setup },
    settings: { ...DEFAULT_SETTINGS, ...settings },
    ...data,
  };
  return {
    storage: createFakeStorage(serializeSlices(slices)),
    randomSource: dice ? createScriptedRandomSource(dice) : createSeededRandomSource(1),
    haptics: { playImpact: jest.fn(), playTick: jest.fn() },
    motionSensor: createFakeMotionSensor(),
    files: { shareJsonFile: jest.fn(async () => {}), pickFile: jest.fn(async () => null) },
    screenReader: { announce: jest.fn(), moveFocus: jest.fn() },
    createId: () => createTestId("id", idCount++),
    getCurrentDate: () => new Date(TEST_TIMESTAMP),
    keepScreenOn: jest.fn(() => releaseScreen),
    releaseScreen,
    subscribeToBackButton: backButton.subscribe,
    backButton,
  };
}

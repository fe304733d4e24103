import { screen } from "@testing-library/react-native";

import { installFakeTimers } from "../support/loadTestStore";
import {
  pressButtons,
  pressById,
  pressByRole,
  readStoredSlice,
  renderApp,
} from "../support/renderApp";

installFakeTimers();

async function openSettings(options = {}) {
  const services = await renderApp(options);
  await pressById("tab-settings");
  return services;
}

test.each([
  ["radio", "To each die", { modifierMode: "perDie" }],
  ["radio", "Die", { wheelTarget: "sides" }],
  ["radio", "Only the d20", { advantageScope: "d20" }],
  ["radio", "Spin", { animation: "spin" }],
  ["radio", "Max", { glowMax: true, glowOne: false }],
  ["radio", "1s", { glowMax: false, glowOne: true }],
  ["radio", "Match phone", { theme: "system" }],
  ["switch", /Daggerheart/, { daggerheart: true }],
  ["switch", /Haptics/, { haptics: false }],
  ["switch", /Shake to roll/, { shake: false }],
  ["button", "Raise shake sensitivity", { shakeSensitivity: 4 }],
])("the %s %s stores %j", async (role, name, expectedSettings) => {
  const services = await openSettings();

  await pressByRole(role, name);

  expect(readStoredSlice(services, "settings")).toMatchObject(expectedSettings);
});

test("the screen is kept on only while its setting is on", async () => {
  const services = await openSettings();
  expect(services.keepScreenOn).not.toHaveBeenCalled();

  await pressByRole("switch", /Keep the screen on/);
  expect(services.keepScreenOn).toHaveBeenCalledTimes(1);

  await pressByRole("switch", /Keep the screen on/);
  expect(services.releaseScreen).toHaveBeenCalledTimes(1);
});

test("a failed export is reported", async () => {
  const services = await openSettings();
  services.files.shareJsonFile.mockRejectedValue(new Error("disk full"));

  await pressButtons(/Export a backup/);

  expect(screen.getByText("Couldn't export the backup")).toBeOnTheScreen();
});

test("a file that cannot be read is reported", async () => {
  const services = await openSettings();
  services.files.pickFile.mockResolvedValue({
    sizeBytes: 10,
    readText: () => Promise.reject(new Error("denied")),
  });

  await pressButtons(/Import a backup/);

  expect(screen.getByText("Nibble couldn't open this file as text.")).toBeOnTheScreen();
});

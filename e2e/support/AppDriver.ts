import {
  expect,
  type CDPSession,
  type FileChooser,
  type Locator,
  type Page,
} from "@playwright/test";

import type { Settings, Setup, StoredData } from "../../src/data/schemas";
import { DEFAULT_SETTINGS } from "../../src/data/settingsSlice";
import { DEFAULT_SETUP } from "../../src/data/setupSlice";
import { serializeSlices } from "../../test/fakes/fakeStorage";

/** Chromium drops the click after a drag that ends while it is still moving. */
const TOUCH_END_DELAY_MS = 150;
const HOLD_DURATION_MS = 800;

export interface LaunchOptions {
  dice?: number[];
  hasSampleData?: boolean;
  failure?: "read" | "write" | "random";
  setup?: Partial<Setup>;
  settings?: Partial<Settings>;
  data?: Partial<StoredData>;
}

type TabName = "roll" | "favorites" | "history" | "initiative" | "settings";

/** Drives the preview as a player would, with real touch events. */
export class AppDriver {
  readonly consoleMessages: string[] = [];
  private session?: CDPSession;

  constructor(readonly page: Page) {
    page.on("console", (message) => this.consoleMessages.push(message.text()));
  }

  async launchApp({
    dice,
    hasSampleData,
    failure,
    setup,
    settings,
    data,
  }: LaunchOptions = {}): Promise<void> {
    const storedValues = serializeSlices({
      ...(setup && { setup: { ...DEFAULT_SETUP, ...setup } }),
      ...(settings && { settings: { ...DEFAULT_SETTINGS, ...settings } }),
      ...data,
    });
    await this.page.addInitScript((values) => {
      for (const [key, value] of Object.entries(values)) localStorage[key] ??= value;
    }, storedValues);
    const query = new URLSearchParams({
      ...(dice && { dice: dice.join(",") }),
      ...(hasSampleData && { sample: "" }),
      ...(failure && { fail: failure }),
    });
    await this.page.goto(`/?${query}`);
    await expect(
      failure === "read" ? this.getButton("Try again") : this.getById("roll-button"),
    ).toBeVisible();
  }

  async relaunchApp(): Promise<void> {
    // As a phone does when the app leaves the foreground, which flushes storage.
    await this.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    await this.page.reload();
    await expect(this.getById("roll-button")).toBeVisible();
  }

  /** Leaves out covered screens, which stay mounted. */
  private excludeCovered(locator: Locator): Locator {
    return locator.and(this.page.locator(":not([inert] *)")).filter({ visible: true });
  }

  getById(testId: string): Locator {
    return this.excludeCovered(this.page.getByTestId(testId));
  }

  getText(text: string | RegExp): Locator {
    return this.excludeCovered(this.page.getByText(text, { exact: true }));
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  getField(name: string): Locator {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  async tapButtons(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.getButton(name).tap();
  }

  async chooseOption(name: string): Promise<void> {
    await this.page.getByRole("radio", { name, exact: true }).tap();
  }

  async toggleSwitch(name: string): Promise<void> {
    await this.page.getByRole("switch", { name }).tap();
  }

  async openTab(name: TabName): Promise<void> {
    if (this.page.viewportSize()!.width >= 260) return this.getById(`tab-${name}`).tap();
    await this.tapButtons("Menu", name[0]!.toUpperCase() + name.slice(1));
  }

  async importBackup(file: Parameters<FileChooser["setFiles"]>[0]): Promise<void> {
    const fileChooser = this.page.waitForEvent("filechooser");
    await this.tapButtons(/^Import a backup/);
    await (await fileChooser).setFiles(file);
  }

  async waitUntilSheetCloses(): Promise<void> {
    await expect(this.page.getByRole("dialog")).toHaveCount(0);
  }

  getDieLabels(container: Locator = this.getById("roll-results")): Promise<(string | null)[]> {
    return container
      .getByTestId("die-result")
      .evaluateAll((dice) => dice.map((die) => die.ariaLabel));
  }

  countHaptics(kind: "impact" | "tick"): number {
    return this.consoleMessages.filter((message) => message === `[haptic] ${kind}`).length;
  }

  async getSession(): Promise<CDPSession> {
    return (this.session ??= await this.page.context().newCDPSession(this.page));
  }

  /** Touches the center of `target`, moves by the offset in `stepCount` steps, waits and lifts. */
  async dragTouch(
    target: Locator,
    offset: { x: number; y: number },
    { stepCount = 8, stepDurationMs = 30, endDelayMs = TOUCH_END_DELAY_MS } = {},
  ): Promise<void> {
    await target.tap({ trial: true });
    const box = (await target.boundingBox())!;
    const session = await this.getSession();
    const getTouchPoints = (fraction: number): { x: number; y: number }[] => [
      {
        x: box.x + box.width / 2 + offset.x * fraction,
        y: box.y + box.height / 2 + offset.y * fraction,
      },
    ];
    // Explicit timestamps make the drag speed independent of the machine.
    const startMs = Date.now() - stepCount * stepDurationMs;
    await session.send("Input.dispatchTouchEvent", {
      type: "touchStart",
      touchPoints: getTouchPoints(0),
      timestamp: startMs / 1000,
    });
    for (let step = 1; step <= stepCount; step++) {
      await session.send("Input.dispatchTouchEvent", {
        type: "touchMove",
        touchPoints: getTouchPoints(step / stepCount),
        timestamp: (startMs + step * stepDurationMs) / 1000,
      });
    }
    await this.page.waitForTimeout(endDelayMs);
    await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  }

  swipeFrom(target: Locator, direction: "up" | "down" | "left" | "right"): Promise<void> {
    const offsets = {
      up: { x: 0, y: -90 },
      down: { x: 0, y: 90 },
      left: { x: -80, y: 0 },
      right: { x: 80, y: 0 },
    };
    return this.dragTouch(target, offsets[direction], { stepCount: 4 });
  }

  holdTouch(target: Locator): Promise<void> {
    return this.dragTouch(target, { x: 0, y: 0 }, { stepCount: 0, endDelayMs: HOLD_DURATION_MS });
  }
}

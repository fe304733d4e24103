import type { View } from "react-native";

import type { RandomSource } from "../core/dice/randomSource";
import type { MotionReading } from "../core/shakeDetector";

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Haptics are best effort: neither method throws or rejects. */
export interface Haptics {
  playImpact(): void;
  playTick(): void;
}

export interface MotionSensor {
  /** `listener` is never called if the sensor is unavailable. */
  subscribe(listener: (reading: MotionReading) => void): Unsubscribe;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FileExchange {
  /** Resolves when the share sheet closes, whether or not the user saved the file. */
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /** Resolves to `null` if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface ScreenReader {
  announce(message: string): void;
  moveFocus(view: View): void;
}

/** Everything that the app takes from the device. Each entry point passes its own. */
export interface Services {
  storage: KeyValueStorage;
  randomSource: RandomSource;
  haptics: Haptics;
  motionSensor: MotionSensor;
  files: FileExchange;
  screenReader: ScreenReader;
  createId(): string;
  getCurrentDate(): Date;
  /** Keeps the display on until the returned function is called. */
  keepScreenOn(): Unsubscribe;
  /** Takes over the system Back button. The most recent subscriber receives it. */
  subscribeToBackButton(listener: () => void): Unsubscribe;
}

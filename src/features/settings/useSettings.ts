import type { Settings } from "../../data/schemas";
import { settingsChanged } from "../../data/settingsSlice";
import { useAppDispatch, useAppSelector } from "../../data/storeHooks";

interface SettingBinding<Value> {
  value: Value;
  onChange(value: Value): void;
}

interface SettingsControls {
  settings: Settings;
  changeSettings(changes: Partial<Settings>): void;
  /** Returns the props that connect a control to one setting. */
  bindSetting<Key extends keyof Settings>(key: Key): SettingBinding<Settings[Key]>;
}

export function useSettings(): SettingsControls {
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const changeSettings = (changes: Partial<Settings>): void =>
    void dispatch(settingsChanged(changes));
  return {
    settings,
    changeSettings,
    bindSetting: (key) => ({
      value: settings[key],
      onChange: (value) => changeSettings({ [key]: value }),
    }),
  };
}

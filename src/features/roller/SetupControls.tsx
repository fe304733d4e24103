import type { ReactElement } from "react";

import { AdvantageControl } from "../../components/AdvantageControl";
import { SegmentedControl, type SegmentOption } from "../../components/SegmentedControl";
import type { Setup } from "../../data/schemas";
import { updateSetup } from "../../data/setupSlice";
import { useAppDispatch, useAppSelector } from "../../data/storeHooks";
import { changeMode } from "./setupActions";

const MODE_OPTIONS: SegmentOption<Setup["mode"]>[] = [
  { value: "binary", label: "Binary", testID: "mode-binary" },
  { value: "text", label: "Text", testID: "mode-text" },
];

export function ModeControl(): ReactElement {
  const dispatch = useAppDispatch();
  const mode = useAppSelector((state) => state.setup.mode);
  return (
    <SegmentedControl
      label="Mode"
      options={MODE_OPTIONS}
      value={mode}
      onChange={(newMode) => dispatch(changeMode(newMode))}
    />
  );
}

export function SetupAdvantageControl(): ReactElement {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.setup.advantage);
  return (
    <AdvantageControl
      value={value}
      onChange={(advantage) => dispatch(updateSetup({ advantage }))}
    />
  );
}

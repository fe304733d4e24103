import type { ReactElement } from "react";

import type { Advantage } from "../core/dice/rollRequest";
import { SegmentedControl, type SegmentOption } from "./SegmentedControl";

const OPTIONS: SegmentOption<Advantage>[] = [
  { value: "dis", label: "Disadvantage", testID: "advantage-dis" },
  { value: "none", label: "Normal", testID: "advantage-none" },
  { value: "adv", label: "Advantage", testID: "advantage-adv" },
];

interface AdvantageControlProps {
  value: Advantage;
  onChange(value: Advantage): void;
}

export function AdvantageControl(props: AdvantageControlProps): ReactElement {
  return <SegmentedControl label="Advantage" options={OPTIONS} {...props} />;
}

import type { ReactElement } from "react";

import { createOkActions, NumberPadSheet } from "../../components/NumberPadSheet";
import { useAppDispatch, useAppSelector } from "../../data/storeHooks";
import type { SetupField } from "../../data/wheelTargetSlice";
import { getSetupSides } from "./rollerRequest";
import { enterFieldValue, SETUP_FIELDS } from "./setupActions";

interface SetupNumberPadProps {
  field: SetupField;
  onClose(): void;
}

export function SetupNumberPad({ field, onClose }: SetupNumberPadProps): ReactElement {
  const dispatch = useAppDispatch();
  const currentValue = useAppSelector(({ setup }) =>
    field === "sides" ? getSetupSides(setup) : setup[field],
  );
  return (
    <NumberPadSheet
      {...SETUP_FIELDS[field]}
      currentValue={currentValue}
      actions={createOkActions((value) => dispatch(enterFieldValue(field, value)))}
      onClose={onClose}
    />
  );
}

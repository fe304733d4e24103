import type { ReactElement } from "react";

import { IconButton } from "../../components/Button";
import { useConfirmation } from "../../components/overlay/ConfirmationProvider";
import { historyCleared } from "../../data/historySlice";
import { useAppDispatch } from "../../data/storeHooks";

export function ClearHistoryButton(): ReactElement {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();

  async function clearHistory(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Clear history?",
      message: "This removes every roll. Your favorites stay.",
      confirmLabel: "Clear",
    });
    if (isConfirmed) dispatch(historyCleared());
  }

  return <IconButton icon="trash-outline" label="Clear history" onPress={clearHistory} />;
}

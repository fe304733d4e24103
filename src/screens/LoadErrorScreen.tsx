import { useState, type ReactElement } from "react";

import { Button } from "../components/Button";
import { EmptyState } from "../components/EmptyState";
import { useConfirmation } from "../components/overlay/ConfirmationProvider";
import { Screen } from "../components/Screen";
import { FieldError } from "../components/TextField";
import type { LoadFailure } from "../data/persistence/loadFailures";
import { resetStoredSlice } from "../data/persistence/storedSlice";
import { SLICE_NAMES } from "../data/schemas";
import { useServices } from "../services/ServicesContext";

interface LoadErrorScreenProps {
  failures: readonly LoadFailure[];
  onRetry(): void;
}

export function LoadErrorScreen({ failures, onRetry }: LoadErrorScreenProps): ReactElement {
  const services = useServices();
  const requestConfirmation = useConfirmation();
  const [hasResetFailed, setHasResetFailed] = useState(false);
  const sliceNames = failures.map(({ sliceKey }) => SLICE_NAMES[sliceKey]).join(", ");
  const cause = failures.some(({ isNewerVersion }) => isNewerVersion)
    ? `A newer version of Nibble saved your ${sliceNames}. Update the app to continue.`
    : `Nibble couldn't read your ${sliceNames}.`;

  async function resetFailedSlices(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Reset your ${sliceNames}?`,
      message: "Only this part starts over. A copy of what was saved stays on this phone.",
      confirmLabel: "Reset",
    });
    if (!isConfirmed) return;
    await Promise.all(failures.map(({ sliceKey }) => resetStoredSlice(sliceKey, services))).then(
      onRetry,
      () => setHasResetFailed(true),
    );
  }

  return (
    <Screen hasTabBar={false}>
      <EmptyState
        icon="warning"
        title="Couldn't load your data"
        message={`${cause} Nothing has been changed.`}
      >
        <Button label="Try again" tone="accent" onPress={onRetry} />
        <Button
          label={failures.length === 1 ? `Reset ${sliceNames}` : "Reset these parts"}
          tone="destructive"
          onPress={resetFailedSlices}
        />
        {hasResetFailed && (
          <FieldError message="Couldn't keep a copy, so it wasn't reset. Free some space or restart the phone, then try again." />
        )}
      </EmptyState>
    </Screen>
  );
}

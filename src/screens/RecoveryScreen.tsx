import type { ReactElement } from "react";

import { Button } from "../components/Button";
import { EmptyState } from "../components/EmptyState";
import { Screen } from "../components/Screen";

export function RecoveryScreen({ onRetry }: { onRetry(): void }): ReactElement {
  return (
    <Screen hasTabBar={false}>
      <EmptyState
        icon="warning"
        title="Something went wrong"
        message="Your rolls, favorites and parties are safe."
      >
        <Button label="Back to the dice" tone="accent" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

import { useState, type ReactElement } from "react";

import { Chip, ChipRow } from "../components/Chip";
import { Screen } from "../components/Screen";
import { ScreenHeader } from "../components/ScreenHeader";
import { MANUAL_PAGES } from "../features/manual/manualPages";
import { ManualPageView } from "../features/manual/ManualPageView";

export function ManualScreen(): ReactElement {
  const [shownPage, setShownPage] = useState(MANUAL_PAGES[0]!);
  return (
    <Screen hasTabBar={false}>
      <ScreenHeader title="Manual" hasBackButton />
      <ChipRow>
        {MANUAL_PAGES.map((page) => (
          <Chip
            key={page.title}
            role="radio"
            label={page.title}
            isSelected={page === shownPage}
            onPress={() => setShownPage(page)}
          />
        ))}
      </ChipRow>
      <ManualPageView key={shownPage.title} page={shownPage} />
    </Screen>
  );
}

import { useMemo, type ReactElement, type Ref } from "react";
import { FlatList } from "react-native";

import { getRowPosition, SectionLabel, type RowPosition } from "./Card";
import { scrollStyles } from "./Screen";

/** About one screenful. */
const INITIAL_ITEM_COUNT = 9;
const WINDOW_SIZE_IN_SCREENS = 3;

export const VIRTUALIZATION_PROPS = {
  initialNumToRender: INITIAL_ITEM_COUNT,
  maxToRenderPerBatch: 4,
  windowSize: WINDOW_SIZE_IN_SCREENS,
};

export interface Section<Row> {
  key: string;
  title: string;
  rows: readonly Row[];
}

export type SectionedListItem<Row> =
  { key: string; title: string } | { key: string; row: Row; position: RowPosition };

interface SectionedListProps<Row> {
  sections: readonly Section<Row>[];
  /** Should return a memoized `CardRow`. */
  renderRow(row: Row, position: RowPosition): ReactElement;
  ref?: Ref<FlatList<SectionedListItem<Row>>>;
}

/** A virtualized list that draws each section as a label over a card. */
export function SectionedList<Row extends { id: string }>({
  sections,
  renderRow,
  ref,
}: SectionedListProps<Row>): ReactElement {
  const items = useMemo(
    () =>
      sections.flatMap(({ key, title, rows }): SectionedListItem<Row>[] => [
        { key: `section ${key}`, title },
        ...rows.map((row, index) => ({
          key: row.id,
          row,
          position: getRowPosition(index, rows.length),
        })),
      ]),
    [sections],
  );
  return (
    <FlatList
      ref={ref}
      data={items}
      renderItem={({ item }) =>
        "row" in item ? renderRow(item.row, item.position) : <SectionLabel title={item.title} />
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={scrollStyles.content}
      {...VIRTUALIZATION_PROPS}
    />
  );
}

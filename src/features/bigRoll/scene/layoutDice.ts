export interface Size {
  width: number;
  height: number;
}

/** In layout points, with y growing downward. */
export interface Rectangle extends Size {
  x: number;
  y: number;
}

/** The circle that a resting die occupies. */
export interface Slot {
  x: number;
  y: number;
  radius: number;
}

const MAX_RADIUS = 124;
const CELL_FILL_FRACTION = 0.92;
const MAX_DROPPED_RADIUS_RATIO = 0.6;
/** One row reads like the sum under it, so it is preferred even at this fraction of the best size. */
const SINGLE_ROW_SIZE_RATIO = 0.8;

/** Centers `count` slots in `area`, in the grid that makes them largest. */
function layoutGrid(count: number, area: Rectangle, maxRadius: number): Slot[] {
  let columnCount = 1;
  let cellSize = 0;
  for (let columns = 1; columns <= count; columns++) {
    const size = Math.min(area.width / columns, area.height / Math.ceil(count / columns));
    const isSingleRow = columns === count;
    if (size > cellSize * (isSingleRow ? SINGLE_ROW_SIZE_RATIO : 1))
      [columnCount, cellSize] = [columns, size];
  }
  cellSize = Math.min(cellSize, (2 * maxRadius) / CELL_FILL_FRACTION);

  const rowCount = Math.ceil(count / columnCount);
  return Array.from({ length: count }, (_, index) => {
    const row = Math.floor(index / columnCount);
    const rowLength = Math.min(columnCount, count - row * columnCount);
    return {
      x: area.x + area.width / 2 + ((index % columnCount) - (rowLength - 1) / 2) * cellSize,
      y: area.y + area.height / 2 + (row - (rowCount - 1) / 2) * cellSize,
      radius: (cellSize * CELL_FILL_FRACTION) / 2,
    };
  });
}

/** Returns slots that do not overlap: the kept dice, then the dropped dice, smaller and below. */
export function layoutDice(keptCount: number, droppedCount: number, area: Rectangle): Slot[] {
  if (droppedCount === 0) return layoutGrid(keptCount, area, MAX_RADIUS);
  const droppedHeight = area.height * (droppedCount > keptCount * 2 ? 0.45 : 0.28);
  const keptArea = { ...area, height: area.height - droppedHeight };
  const keptSlots = layoutGrid(keptCount, keptArea, MAX_RADIUS);
  // A lone dropped die sits to one side, where it is not read as part of the total below it.
  const indent = droppedCount === 1 ? area.width * 0.6 : 0;
  const droppedArea = {
    x: area.x + indent,
    y: area.y + keptArea.height,
    width: area.width - indent,
    height: droppedHeight,
  };
  const maxDroppedRadius = (keptSlots[0]?.radius ?? MAX_RADIUS) * MAX_DROPPED_RADIUS_RATIO;
  return [...keptSlots, ...layoutGrid(droppedCount, droppedArea, maxDroppedRadius)];
}

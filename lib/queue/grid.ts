import { sortPostsByTime } from "./postRules";
import type { QueuedPost } from "./records";

export const GRID_COLUMN_COUNT = 3;
/** Width divided by height. Instagram crops every photo of a profile's grid to it. */
export const GRID_CELL_RATIO = 3 / 4;

export interface Point {
  x: number;
  y: number;
}

/** Newest first, with everything that is still to be posted above the history. */
export function sortPostsForGrid(posts: readonly QueuedPost[]): QueuedPost[] {
  const newestFirst = sortPostsByTime(posts).reverse();
  return [
    ...newestFirst.filter((post) => post.status !== "posted"),
    ...newestFirst.filter((post) => post.status === "posted"),
  ];
}

/** The top left corner of the cell at `index`, relative to the first cell. */
export function getCellOrigin(index: number, cellWidth: number): Point {
  return {
    x: (index % GRID_COLUMN_COUNT) * cellWidth,
    y: (Math.floor(index / GRID_COLUMN_COUNT) * cellWidth) / GRID_CELL_RATIO,
  };
}

/** The index under the center of the cell at `index` after `translation`, or null off the grid. */
export function getDropIndex(index: number, translation: Point, cellWidth: number): number | null {
  const origin = getCellOrigin(index, cellWidth);
  const column = Math.round((origin.x + translation.x) / cellWidth);
  const row = Math.round(((origin.y + translation.y) * GRID_CELL_RATIO) / cellWidth);
  const isOnGrid = row >= 0 && column >= 0 && column < GRID_COLUMN_COUNT;
  return isOnGrid ? row * GRID_COLUMN_COUNT + column : null;
}

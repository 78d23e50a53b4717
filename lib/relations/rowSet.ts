// A list is a selection from presorted relations. Changing it copies one byte per relation, and
// only the rows that a screen reaches are ever put in order.
import type { Comparator } from "@/lib/async/slicedArrays";

import type { Relation } from "./relation";
import {
  compareByDate,
  compareByName,
  countDatedRelations,
  findNameIndex,
  type RelationPredicate,
  type SortedRelations,
} from "./sortedRelations";

export const SORT_ORDERS = ["newest", "oldest", "name"] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

/** Immutable. */
export interface RowSet {
  relations: SortedRelations;
  /** 1 at each index of `relations.byName` that belongs to the set. */
  memberships: Uint8Array;
  /** The few rows that pending actions add, in any order. */
  addedRows: readonly Relation[];
  count: number;
}

/** An array qualifies too. */
export interface OrderedRows extends Iterable<Relation> {
  readonly length: number;
}

/** Rows without a date are last in both date orders. */
export const ROW_COMPARATORS: Record<SortOrder, Comparator<Relation>> = {
  name: compareByName,
  newest: compareByDate,
  oldest: (left, right) =>
    left.since === null || right.since === null
      ? compareByDate(left, right)
      : compareByDate(right, left),
};

export function createRowSet(relations: SortedRelations): RowSet {
  const count = relations.byName.length;
  return { relations, memberships: new Uint8Array(count).fill(1), addedRows: [], count };
}

/** `rows` must have handles that `rowSet` does not contain. */
export function withRows(rowSet: RowSet, rows: readonly Relation[]): RowSet {
  const addedRows = [...rowSet.addedRows, ...rows];
  return { ...rowSet, addedRows, count: rowSet.count + rows.length };
}

/** Looks up each handle, so the time depends on `handles` and hardly on the size of the set. */
export function withoutHandles(rowSet: RowSet, handles: ReadonlySet<string>): RowSet {
  const memberships = rowSet.memberships.slice();
  const addedRows = rowSet.addedRows.filter((row) => !handles.has(row.handle));
  let count = rowSet.count - rowSet.addedRows.length + addedRows.length;
  for (const handle of handles) {
    const index = findNameIndex(rowSet.relations, handle);
    if (memberships[index] === 1) {
      memberships[index] = 0;
      count -= 1;
    }
  }
  return { ...rowSet, memberships, addedRows, count };
}

/** Scans in name order, which is the order in memory and three times as fast as date order. */
export function filterRowSet(rowSet: RowSet, isIncluded: RelationPredicate): RowSet {
  const { byName } = rowSet.relations;
  const previousMemberships = rowSet.memberships;
  const memberships = new Uint8Array(byName.length);
  const addedRows = rowSet.addedRows.filter(isIncluded);
  let count = addedRows.length;
  for (let index = 0; index < byName.length; index++) {
    if (previousMemberships[index] === 1 && isIncluded(byName[index] as Relation)) {
      memberships[index] = 1;
      count += 1;
    }
  }
  return { ...rowSet, memberships, addedRows, count };
}

function getIndexOrder(relations: SortedRelations, order: SortOrder): readonly number[] | null {
  const { dateOrder } = relations;
  if (order !== "oldest") {
    return order === "newest" ? dateOrder : null;
  }
  const datedCount = countDatedRelations(relations);
  return dateOrder.slice(0, datedCount).reverse().concat(dateOrder.slice(datedCount));
}

function* iterateRows(rowSet: RowSet, order: SortOrder): Generator<Relation> {
  const { relations, memberships } = rowSet;
  const compare = ROW_COMPARATORS[order];
  const indexOrder = getIndexOrder(relations, order);
  const remainingRows = [...rowSet.addedRows].sort(compare);
  for (let position = 0; position < memberships.length; position++) {
    const index = indexOrder?.[position] ?? position;
    if (memberships[index] === 1) {
      const row = relations.byName[index] as Relation;
      while (remainingRows[0] !== undefined && compare(remainingRows[0], row) < 0) {
        yield* remainingRows.splice(0, 1);
      }
      yield row;
    }
  }
  yield* remainingRows;
}

export function orderRows(rowSet: RowSet, order: SortOrder): OrderedRows {
  return { length: rowSet.count, [Symbol.iterator]: () => iterateRows(rowSet, order) };
}

export function takeRows(rows: OrderedRows, maxCount: number): Relation[] {
  const iterator = rows[Symbol.iterator]();
  return Array.from({ length: Math.min(rows.length, maxCount) }, () => iterator.next().value);
}

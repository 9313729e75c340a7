import type { Timestamp } from '@/types/time';

interface Timed {
  time: Timestamp;
}

/** Returns the items that have a time, in stable time order. */
export function sortByTime<Item extends Partial<Timed>>(items: Item[]): (Item & Timed)[] {
  const timedItems = items.filter((item): item is Item & Timed => Number.isFinite(item.time));
  // Nearly every file is in order already, and this check keeps that case linear on any engine.
  const isSorted = timedItems.every(
    ({ time }, index) => time >= (timedItems[index - 1]?.time ?? time),
  );
  return isSorted ? timedItems : timedItems.sort((first, second) => first.time - second.time);
}

/** Counts the items before `time` by binary search. */
export function countItemsBefore(sortedItems: Timed[], time: Timestamp): number {
  let low = 0;
  let high = sortedItems.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sortedItems[middle]?.time ?? Infinity) < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Includes `from` and excludes `until`. */
export function sliceByTime<Item extends Timed>(
  sortedItems: Item[],
  from: Timestamp,
  until: Timestamp,
): Item[] {
  return sortedItems.slice(
    countItemsBefore(sortedItems, from),
    countItemsBefore(sortedItems, until),
  );
}

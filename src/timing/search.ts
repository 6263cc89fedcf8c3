import type { AbsTick } from './units';

export interface OnTick {
  readonly absTick: AbsTick;
}

/** Binary search: how many items lead the list while `isEarly` holds. */
function countWhile<T>(items: readonly T[], isEarly: (item: T) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isEarly(items[middle]!)) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function countBefore(items: readonly OnTick[], absTick: AbsTick): number {
  return countWhile(items, (item) => item.absTick < absTick);
}

/** The last item that has begun, or else the first. The list must not be empty. */
export function lastBegun<T>(items: readonly T[], hasBegun: (item: T) => boolean): T {
  return items[Math.max(0, countWhile(items, hasBegun) - 1)]!;
}

/** The items from `start` up to, and not including, `end`. */
export function between<T extends OnTick>(items: readonly T[], start: AbsTick, end: AbsTick): T[] {
  return items.slice(countBefore(items, start), countBefore(items, end));
}

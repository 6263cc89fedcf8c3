import { countBefore, type OnTick } from '@/timing/search';
import type { AbsTick, Ticks } from '@/timing/units';

/** The items of one slot, as indexes from `from` up to, and not including, `to`. */
export interface Run {
  readonly slot: number;
  readonly from: number;
  readonly to: number;
}

/**
 * Sorts the items from `start` to `end` into slots of equal width, at one search for each slot that
 * holds any. Slots count from `origin`, so that panning does not regroup them.
 */
export function runsBySlot(
  items: readonly OnTick[],
  { start, end }: { start: AbsTick; end: AbsTick },
  slotTicks: Ticks,
  origin: AbsTick = 0,
): Run[] {
  const runs: Run[] = [];
  const stop = countBefore(items, end);
  for (let from = countBefore(items, start); from < stop;) {
    const { absTick } = items[from]!;
    let slot = Math.floor((absTick - origin) / slotTicks);
    // On a boundary, the division can fall short where the multiplication does not.
    if (origin + (slot + 1) * slotTicks <= absTick) slot++;
    const to = Math.min(stop, countBefore(items, origin + (slot + 1) * slotTicks));
    runs.push({ slot, from, to });
    from = to;
  }
  return runs;
}

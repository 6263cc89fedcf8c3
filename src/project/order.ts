import { absTickOf, type BarGrid } from '@/timing/barGrid';
import type { AbsTick } from '@/timing/units';

import { positionOf, type ProjectEvent } from './records';

/** Written order: bar, beat, tick, rank. Only stranded events sound in another order. */
export function compareWritten(first: ProjectEvent, second: ProjectEvent): number {
  const a = positionOf(first);
  const b = positionOf(second);
  return a.bar - b.bar || a.beat - b.beat || a.tick - b.tick || first.rank - second.rank;
}

/** Puts events in written order, ranked so that those sharing a tick keep the order given. */
export function rankAsListed<E extends ProjectEvent>(events: readonly E[], grid: BarGrid): E[] {
  const countOnTick = new Map<AbsTick, number>();
  return events
    .map((event) => {
      const absTick = absTickOf(grid, positionOf(event));
      const rank = countOnTick.get(absTick) ?? 0;
      countOnTick.set(absTick, rank + 1);
      return event.rank === rank ? event : { ...event, rank };
    })
    .sort(compareWritten);
}

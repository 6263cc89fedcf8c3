import { CATEGORIES, EVENT_KINDS, type Category, type EventKind } from '@/project/records';
import { barStart } from '@/timing/barGrid';
import { allEntries } from '@/timing/queries';
import { between, countBefore } from '@/timing/search';
import type { Entry, Timeline } from '@/timing/timeline';
import type { AbsTick } from '@/timing/units';

/** Both bars are included. */
export interface BarRange {
  readonly first: number;
  readonly last: number;
}

/** Which events go into a CSV. */
export interface CsvSelection {
  readonly kinds: readonly EventKind[];
  readonly categories: readonly Category[];
  readonly bars: BarRange | null;
}

export const EVERY_EVENT: CsvSelection = { kinds: EVENT_KINDS, categories: CATEGORIES, bars: null };

function withOneInForce<E extends Entry>(entries: readonly E[], start: AbsTick, end: AbsTick): E[] {
  const firstInside = countBefore(entries, start);
  const first =
    entries[firstInside]?.absTick === start ? firstInside : Math.max(0, firstInside - 1);
  return entries.slice(first, countBefore(entries, end));
}

export function selectRows(timeline: Timeline, { kinds, categories, bars }: CsvSelection): Entry[] {
  const start = bars ? barStart(timeline.grid, bars.first) : 0;
  const end = bars ? barStart(timeline.grid, bars.last + 1) : Infinity;
  const markers = kinds.includes('marker') ? between(timeline.markers, start, end) : [];
  return allEntries({
    meter: kinds.includes('meter') ? withOneInForce(timeline.meter, start, end) : [],
    tempo: kinds.includes('tempo') ? withOneInForce(timeline.tempo, start, end) : [],
    markers: markers.filter(({ event }) => categories.includes(event.category)),
  });
}

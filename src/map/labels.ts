import type { Entry } from '@/timing/timeline';
import type { AbsTick } from '@/timing/units';

import { runsBySlot, type Run } from './thinning';
import { clamp, innerWidth, visibleTicks, xOf, type Viewport } from './viewport';

/** A label for one event, or for a crowd of neighbours: the entries from `from` up to `to`. */
export interface Label {
  readonly from: number;
  readonly to: number;
  readonly lane: number;
  readonly left: number;
  readonly width: number;
  readonly text: string;
}

export interface LabelLayout<E extends Entry> {
  readonly lanes: number;
  readonly minColumnWidth: number;
  readonly textOf: (first: E, count: number, last: E) => string;
  readonly widthOf: (text: string) => number;
}

const GAP = 2;

/** Shares a column's events among the lanes: one each where they fit, else by nearness. */
function shareOutLanes(entries: readonly Entry[], { from, to }: Run, lanes: number): Run[] {
  if (to - from <= lanes) {
    return Array.from({ length: to - from }, (_, slot) => ({
      slot,
      from: from + slot,
      to: from + slot + 1,
    }));
  }
  const start = entries[from]!.absTick;
  const end = entries[to - 1]!.absTick + 1;
  return runsBySlot(entries, { start, end }, (end - start) / lanes, start);
}

/**
 * The piece is cut into columns, and a label keeps to its own column and lane. Labels therefore
 * cannot overlap, hold still while the Map pans, and cost the same however many events there are.
 */
export function layOutLabels<E extends Entry>(
  entries: readonly E[],
  endTick: AbsTick,
  viewport: Viewport,
  { lanes, minColumnWidth, textOf, widthOf }: LabelLayout<E>,
): Label[] {
  const inner = innerWidth(viewport.width);
  const columnWidth = inner / Math.max(1, Math.floor(inner / minColumnWidth));
  const columnTicks = columnWidth * viewport.ticksPerPoint;
  const { start, end } = visibleTicks(viewport, endTick);
  const wholeColumns = {
    start: Math.floor(start / columnTicks) * columnTicks,
    end: Math.min(endTick, Math.ceil(end / columnTicks) * columnTicks),
  };

  return runsBySlot(entries, wholeColumns, columnTicks)
    .flatMap((column) =>
      shareOutLanes(entries, column, lanes).map(({ from, to }, lane) => {
        const first = entries[from]!;
        const text = textOf(first, to - from, entries[to - 1]!);
        const width = Math.min(widthOf(text), columnWidth - GAP);
        const columnLeft = xOf(viewport, column.slot * columnTicks);
        const left = clamp(
          xOf(viewport, first.absTick),
          columnLeft,
          columnLeft + columnWidth - GAP - width,
        );
        return { from, to, lane, left, width, text };
      }),
    )
    .filter(({ left, width }) => left + width > 0 && left < viewport.width);
}

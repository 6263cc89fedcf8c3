import { countBefore } from '@/timing/search';
import { bpmAt, bpmInSegment } from '@/timing/tempoCurve';
import type { Timeline } from '@/timing/timeline';
import type { Bpm } from '@/timing/units';

import type { Extremes } from './extremes';
import { runsBySlot } from './thinning';
import { visibleTicks, xOf, type Viewport } from './viewport';

export interface ContourPoint {
  readonly x: number;
  readonly bpm: Bpm;
}

const COLUMN_WIDTH = 2;

/** The tempo line on screen. A column that holds many tempi keeps its way in, its peaks and its way out. */
export function traceContour(
  { curve, endTick }: Timeline,
  extremes: Extremes,
  viewport: Viewport,
): ContourPoint[] {
  const { segments } = curve;
  const { start, end } = visibleTicks(viewport, endTick);
  const afterStart = { start: Math.floor(start) + 1, end };
  const points = [{ x: xOf(viewport, start), bpm: bpmAt(curve, start) }];

  for (const { from, to } of runsBySlot(
    segments,
    afterStart,
    COLUMN_WIDTH * viewport.ticksPerPoint,
  )) {
    const { absTick } = segments[from]!;
    const x = xOf(viewport, absTick);
    points.push({ x, bpm: bpmInSegment(segments[from - 1]!, absTick) });
    if (to - from > 1) {
      const { min, max } = extremes(from, to);
      points.push({ x, bpm: min }, { x, bpm: max });
    }
    points.push({ x, bpm: segments[to - 1]!.bpm });
  }

  const last = segments[countBefore(segments, end) - 1]!;
  points.push({ x: xOf(viewport, end), bpm: bpmInSegment(last, end) });
  return points;
}

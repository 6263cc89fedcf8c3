import { countBefore } from '@/timing/search';
import type { TempoEntry, Timeline } from '@/timing/timeline';

import type { BpmScale } from './bpmScale';
import { visibleTicks, xOf, type Viewport } from './viewport';

export interface TempoPoint {
  readonly entry: TempoEntry;
  readonly x: number;
  readonly y: number;
}

const WIDTH_PER_POINT = 10;
const REACH = 22;

/** The handles on the contour. There are none while they would hide the line: zooming brings them out. */
export function tempoPoints(
  { tempo, endTick }: Timeline,
  viewport: Viewport,
  scale: BpmScale,
): TempoPoint[] {
  const { start, end } = visibleTicks(viewport, endTick);
  const from = countBefore(tempo, start);
  const to = countBefore(tempo, end);
  if ((to - from) * WIDTH_PER_POINT > viewport.width) return [];
  return tempo
    .slice(from, to)
    .map((entry) => ({ entry, x: xOf(viewport, entry.absTick), y: scale.yOf(entry.event.bpm) }));
}

/** The nearest point within a thumb's reach of a touch. */
export function pointNear(
  points: readonly TempoPoint[],
  x: number,
  y: number,
): TempoPoint | undefined {
  const distance = (point: TempoPoint): number => Math.hypot(point.x - x, point.y - y);
  return points
    .filter((point) => distance(point) <= REACH)
    .sort((a, b) => distance(a) - distance(b))[0];
}

import { barStart, beatAround, meterAt, meterOfBar, positionAt } from '@/timing/barGrid';
import type { Timeline } from '@/timing/timeline';
import type { AbsTick } from '@/timing/units';

import { clamp, tickAtX, visibleTicks, xOf, type Viewport } from './viewport';

export interface RulerMark {
  readonly x: number;
  readonly isBarLine: boolean;
  readonly label: string | undefined;
}

const BAR_STEPS = [1, 2, 4, 8, 16, 50, 100, 200, 500, 1000, 2000];
const LABEL_GAP = 40;
const BEAT_LABEL_GAP = 56;
const BEAT_GAP = 9;

function beatMarks({ grid }: Timeline, viewport: Viewport, bar: number): RulerMark[] {
  const { numerator, ticksPerBeat } = meterOfBar(grid, bar);
  const beatWidth = ticksPerBeat / viewport.ticksPerPoint;
  if (beatWidth < BEAT_GAP) return [];
  const barX = xOf(viewport, barStart(grid, bar));
  return Array.from({ length: numerator - 1 }, (_, index) => ({
    x: barX + (index + 1) * beatWidth,
    isBarLine: false,
    label: beatWidth >= BEAT_LABEL_GAP ? `${bar}.${index + 2}` : undefined,
  }));
}

/** Bar lines thinned until their numbers fit, with beats once there is room for them. */
export function rulerMarks(timeline: Timeline, viewport: Viewport): RulerMark[] {
  const { grid, endTick } = timeline;
  const { start, end } = visibleTicks(viewport, endTick);
  const firstBar = positionAt(grid, start).bar;
  const lastBar = positionAt(grid, Math.ceil(end) - 1).bar;
  const ticksPerBar =
    (barStart(grid, lastBar + 1) - barStart(grid, firstBar)) / (lastBar + 1 - firstBar);
  const barWidth = ticksPerBar / viewport.ticksPerPoint;
  const step = BAR_STEPS.find((bars) => bars * barWidth >= LABEL_GAP) ?? 5000;
  // Short steps follow phrases (1, 9, 17); long ones land on round numbers (1, 100, 200).
  const phase = step <= 16 ? 1 : 0;

  const marks: RulerMark[] = [];
  let lastLabelX = -Infinity;
  for (let stop = firstBar - ((firstBar - phase) % step); stop <= lastBar; stop += step) {
    const bar = Math.max(1, stop);
    const x = xOf(viewport, barStart(grid, bar));
    const hasRoom = x - lastLabelX >= 0.8 * LABEL_GAP;
    if (hasRoom) lastLabelX = x;
    marks.push({ x, isBarLine: true, label: hasRoom ? String(bar) : undefined });
    if (step === 1) marks.push(...beatMarks(timeline, viewport, bar));
  }
  return marks.filter(({ x }) => x >= 0 && x <= viewport.width);
}

/** Where a touch puts the cursor: the nearest beat, or the nearest bar line where beats are too fine to aim at. */
export function snapToRuler({ grid, endTick }: Timeline, viewport: Viewport, x: number): AbsTick {
  const absTick = clamp(Math.round(tickAtX(viewport, x)), 0, endTick - 1);
  const { bar } = positionAt(grid, absTick);
  const { start, end } =
    meterAt(grid, absTick).ticksPerBeat / viewport.ticksPerPoint >= BEAT_GAP
      ? beatAround(grid, absTick)
      : { start: barStart(grid, bar), end: barStart(grid, bar + 1) };
  return end < endTick && end - absTick < absTick - start ? end : start;
}

import { DEFAULT_METER } from '@/project/limits';
import type { Meter, MeterEvent, Position } from '@/project/records';

import { lastBegun } from './search';
import type { AbsTick, Ticks } from './units';

/** A run of bars in one meter. */
export interface MeterSpan extends Meter {
  readonly bar: number;
  readonly absTick: AbsTick;
  readonly ticksPerBeat: Ticks;
  readonly ticksPerBar: Ticks;
}

/** Converts between positions and absolute ticks. It starts at bar 1 and runs on for ever. */
export type BarGrid = readonly MeterSpan[];

function beginSpan(meter: Meter, bar: number, absTick: AbsTick, ppq: number): MeterSpan {
  const { numerator, denominator } = meter;
  // Only a denominator that fails the audit needs the fallback or the rounding.
  const unit = denominator > 0 ? denominator : DEFAULT_METER.denominator;
  const ticksPerBeat = Math.max(1, Math.round((ppq * 4) / unit));
  return {
    bar,
    absTick,
    numerator,
    denominator,
    ticksPerBeat,
    ticksPerBar: numerator * ticksPerBeat,
  };
}

export function buildBarGrid(meters: readonly MeterEvent[], ppq: number): BarGrid {
  let span = beginSpan(DEFAULT_METER, 1, 0, ppq);
  const grid = [span];
  for (const meter of meters) {
    if (meter.bar === span.bar) grid.pop();
    const absTick = span.absTick + (meter.bar - span.bar) * span.ticksPerBar;
    span = beginSpan(meter, meter.bar, absTick, ppq);
    grid.push(span);
  }
  return grid;
}

export function meterOfBar(grid: BarGrid, bar: number): MeterSpan {
  return lastBegun(grid, (span) => span.bar <= bar);
}

export function meterAt(grid: BarGrid, absTick: AbsTick): MeterSpan {
  return lastBegun(grid, (span) => span.absTick <= absTick);
}

export function absTickInSpan(span: MeterSpan, { bar, beat, tick }: Position): AbsTick {
  return span.absTick + (bar - span.bar) * span.ticksPerBar + (beat - 1) * span.ticksPerBeat + tick;
}

export function absTickOf(grid: BarGrid, position: Position): AbsTick {
  return absTickInSpan(meterOfBar(grid, position.bar), position);
}

export function barStart(grid: BarGrid, bar: number): AbsTick {
  return absTickOf(grid, { bar, beat: 1, tick: 0 });
}

export function positionAt(grid: BarGrid, absTick: AbsTick): Position {
  const span = meterAt(grid, absTick);
  const intoSpan = absTick - span.absTick;
  return {
    bar: span.bar + Math.floor(intoSpan / span.ticksPerBar),
    beat: 1 + Math.floor((intoSpan % span.ticksPerBar) / span.ticksPerBeat),
    tick: intoSpan % span.ticksPerBeat,
  };
}

export function lastPositionOfBar(grid: BarGrid, bar: number): Position {
  return positionAt(grid, barStart(grid, bar + 1) - 1);
}

/** The beat that holds this tick: where it starts, and where the next one does. */
export function beatAround(grid: BarGrid, absTick: AbsTick): { start: AbsTick; end: AbsTick } {
  const span = meterAt(grid, absTick);
  const start = absTick - ((absTick - span.absTick) % span.ticksPerBeat);
  return { start, end: start + span.ticksPerBeat };
}

import type { Position } from '@/project/records';
import { meterOfBar, positionAt, type MeterSpan } from '@/timing/barGrid';
import { nearestTickAt } from '@/timing/tempoCurve';
import type { Timeline } from '@/timing/timeline';
import { formatClock, formatMeter } from '@/wording/numbers';

import { parseBar, parseWhole } from './numbers';
import { allValid, type Parsed } from './parsed';
import { parseTime } from './time';

export interface PositionDraft {
  readonly bar: string;
  readonly beat: number;
  readonly tick: string;
  /** The time as typed, while that is what placed the event. */
  readonly time: string | null;
}

export interface PositionReading {
  /** The meter of the chosen bar, which the beat picker follows. */
  readonly meter: MeterSpan;
  readonly errors: Readonly<Partial<Record<keyof PositionDraft, string>>>;
  readonly position: Position | undefined;
}

export function draftPosition({ bar, beat, tick }: Position): PositionDraft {
  return { bar: String(bar), beat, tick: String(tick), time: null };
}

function positionOfTime(typed: string, timeline: Timeline): Parsed<Position> {
  const seconds = parseTime(typed);
  if (seconds.error !== undefined) return seconds;
  const absTick = nearestTickAt(timeline.curve, seconds.value);
  return absTick < timeline.endTick
    ? { value: positionAt(timeline.grid, absTick) }
    : { error: `Choose a time before the end, ${formatClock(timeline.duration)}.` };
}

export function withTypedTime(
  draft: PositionDraft,
  time: string,
  timeline: Timeline,
): PositionDraft {
  const landed = positionOfTime(time, timeline).value;
  return { ...(landed ? draftPosition(landed) : draft), time };
}

export function readPosition(draft: PositionDraft, timeline: Timeline): PositionReading {
  const bar = parseBar(draft.bar, timeline.doc.project.lengthBars);
  // A bar past the end still has a meter.
  const namedBar = parseBar(draft.bar, Infinity).value;
  const meter = meterOfBar(timeline.grid, namedBar ?? 1);
  if (namedBar === undefined) return { meter, errors: { bar: bar.error }, position: undefined };

  const lastTick = meter.ticksPerBeat - 1;
  const inMeter = `Bar ${namedBar} is in ${formatMeter(meter)}`;
  const beat: Parsed<number> =
    draft.beat <= meter.numerator
      ? { value: draft.beat }
      : { error: `${inMeter}, which has no beat ${draft.beat}.` };
  const tick = parseWhole(draft.tick, 0, lastTick, `${inMeter}, so ticks run 0–${lastTick}.`);
  const timeError = draft.time === null ? undefined : positionOfTime(draft.time, timeline).error;
  return {
    meter,
    errors: { bar: bar.error, beat: beat.error, tick: tick.error, time: timeError },
    position: timeError ? undefined : allValid<Position>({ bar, beat, tick }),
  };
}

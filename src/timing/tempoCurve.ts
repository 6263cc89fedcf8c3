// docs/timing.md derives the formulas.
import { DEFAULT_BPM } from '@/project/limits';
import type { TempoEvent } from '@/project/records';

import { lastBegun } from './search';
import type { AbsTick, Bpm, Seconds, Ticks } from './units';

/** The stretch from one tempo event to the next. */
export interface TempoSegment {
  readonly absTick: AbsTick;
  readonly seconds: Seconds;
  readonly bpm: Bpm;
  /** BPM gained a tick; 0 for a hold. */
  readonly slope: number;
}

/** Converts between absolute ticks and elapsed time. It starts at 1.1.0 and runs on for ever. */
export interface TempoCurve {
  readonly ppq: number;
  readonly segments: readonly TempoSegment[];
}

export function secondsInto({ bpm, slope }: TempoSegment, ticks: Ticks, ppq: number): Seconds {
  if (slope === 0) return (60 * ticks) / (ppq * bpm);
  // log1p keeps its precision on a nearly flat ramp, where ln(T2/T1) loses it.
  return (60 * Math.log1p((slope * ticks) / bpm)) / (ppq * slope);
}

export function buildTempoCurve(
  tempi: readonly { readonly absTick: AbsTick; readonly event: TempoEvent }[],
  ppq: number,
): TempoCurve {
  // This first segment has no length unless the opening tempo is missing.
  let segment = { absTick: 0, seconds: 0, bpm: DEFAULT_BPM, slope: 0 };
  const segments = [segment];
  let isRamp = false;
  let roundingLoss = 0;
  for (let index = 0; index < tempi.length; index++) {
    const { absTick, event } = tempi[index]!;
    const bpm = event.bpm > 0 ? event.bpm : DEFAULT_BPM;
    const ticks = absTick - segment.absTick;
    if (isRamp && ticks > 0) segment.slope = (bpm - segment.bpm) / ticks;

    // Compensated summation: thousands of segments must not drift across a half millisecond.
    const step = secondsInto(segment, ticks, ppq) - roundingLoss;
    const seconds = segment.seconds + step;
    roundingLoss = seconds - segment.seconds - step;

    segment = { absTick, seconds, bpm, slope: 0 };
    segments.push(segment);
    isRamp = event.curve === 'linear';
  }
  return { ppq, segments };
}

function segmentAt(curve: TempoCurve, absTick: AbsTick): TempoSegment {
  return lastBegun(curve.segments, (segment) => segment.absTick <= absTick);
}

export function bpmInSegment(segment: TempoSegment, absTick: AbsTick): Bpm {
  return segment.bpm + segment.slope * (absTick - segment.absTick);
}

export function bpmAt(curve: TempoCurve, absTick: AbsTick): Bpm {
  return bpmInSegment(segmentAt(curve, absTick), absTick);
}

export function secondsAt(curve: TempoCurve, absTick: AbsTick): Seconds {
  const segment = segmentAt(curve, absTick);
  return segment.seconds + secondsInto(segment, absTick - segment.absTick, curve.ppq);
}

export function nearestTickAt(curve: TempoCurve, seconds: Seconds): AbsTick {
  const segment = lastBegun(curve.segments, (candidate) => candidate.seconds <= seconds);
  const { bpm, slope } = segment;
  const ticksPerBpm = ((seconds - segment.seconds) * curve.ppq) / 60;
  const ticks = slope === 0 ? bpm * ticksPerBpm : (bpm * Math.expm1(slope * ticksPerBpm)) / slope;
  return segment.absTick + Math.round(ticks);
}

/** A length, in the project's resolution: PPQ ticks make one quarter note. */
export type Ticks = number;

/** A place, in ticks from 1.1.0. It can pass 2^31, so bitwise operators must not touch it. */
export type AbsTick = number;

/** Quarter notes a minute, in every meter. */
export type Bpm = number;

/** Elapsed time or a duration, not rounded. */
export type Seconds = number;

/** Whole milliseconds. */
export type Millis = number;

// Exact halves are common, and floating point lands just under them.
const HALF_UP = 0.5 + 1e-6;

/** The one rounding behind every screen and file. */
export function toMillis(seconds: Seconds): Millis {
  return Math.floor(seconds * 1000 + HALF_UP);
}

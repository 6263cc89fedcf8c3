import type { BpmRange } from '@/timing/queries';
import type { Bpm } from '@/timing/units';

const GRID_STEPS = [1, 2, 5, 10, 20, 50, 100, 200];
const MIN_GRID_GAP = 36;
const MIN_BPM_SPAN = 30;

export interface BpmScale {
  readonly yOf: (bpm: Bpm) => number;
  /** The round tempi that get a line. */
  readonly gridBpms: readonly Bpm[];
}

/** Spreads a range of tempi between two heights, the fastest at `top`. */
export function bpmScale({ min, max }: BpmRange, top: number, bottom: number): BpmScale {
  const span = Math.max(max - min, MIN_BPM_SPAN);
  const lowest = (min + max - span) / 2;
  const pointsPerBpm = Math.max(1, bottom - top) / span;
  const step = GRID_STEPS.find((bpm) => bpm * pointsPerBpm >= MIN_GRID_GAP) ?? Math.ceil(span);
  const first = Math.ceil(lowest / step);
  const length = Math.floor((lowest + span) / step) - first + 1;
  return {
    yOf: (bpm) => bottom - (bpm - lowest) * pointsPerBpm,
    gridBpms: Array.from({ length }, (_, index) => (first + index) * step),
  };
}

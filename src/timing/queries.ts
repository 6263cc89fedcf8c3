import { DEFAULT_BPM } from '@/project/limits';

import { beatAround } from './barGrid';
import { between, countBefore } from './search';
import { secondsAt } from './tempoCurve';
import type { Entry, TempoEntry, Timeline } from './timeline';
import type { AbsTick, Bpm, Seconds } from './units';

/** Merges two lists that are in musical order. On a shared tick, `first` leads. */
export function interleave<A extends Entry, B extends Entry>(
  first: readonly A[],
  second: readonly B[],
): (A | B)[] {
  const merged: (A | B)[] = [];
  let index = 0;
  let waiting = first[index];
  second.forEach((entry) => {
    while (waiting && waiting.absTick <= entry.absTick) {
      merged.push(waiting);
      waiting = first[++index];
    }
    merged.push(entry);
  });
  return merged.concat(first.slice(index));
}

/** Every event by absolute tick, then meter, tempo, marker. */
export function allEntries(lists: Pick<Timeline, 'meter' | 'tempo' | 'markers'>): Entry[] {
  return interleave(interleave(lists.meter, lists.tempo), lists.markers);
}

export function findEntry(timeline: Timeline, eventId: string): Entry | undefined {
  const matches = (entry: Entry): boolean => entry.event.id === eventId;
  return (
    timeline.meter.find(matches) ?? timeline.tempo.find(matches) ?? timeline.markers.find(matches)
  );
}

export function entriesPastEnd({ meter, tempo, markers, endTick }: Timeline): Entry[] {
  return allEntries({
    meter: between(meter, endTick, Infinity),
    tempo: between(tempo, endTick, Infinity),
    markers: between(markers, endTick, Infinity),
  });
}

export function strandedEntries({ tempo, markers }: Timeline): Entry[] {
  const isStranded = (entry: Entry): boolean => entry.stranded;
  return interleave(tempo.filter(isStranded), markers.filter(isStranded));
}

/** The events that are on one tick with another of their kind. */
export function collidingEntries({ meter, tempo, markers }: Timeline): Entry[] {
  const collides = ({ absTick }: Entry, index: number, list: readonly Entry[]): boolean =>
    (index > 0 && list[index - 1]?.absTick === absTick) || list[index + 1]?.absTick === absTick;
  return allEntries({
    meter: meter.filter(collides),
    tempo: tempo.filter(collides),
    markers: markers.filter(collides),
  });
}

export interface BpmRange {
  readonly min: Bpm;
  readonly max: Bpm;
}

export function bpmRange({ tempo }: Timeline): BpmRange {
  let min = tempo[0]?.event.bpm ?? DEFAULT_BPM;
  let max = min;
  for (const { event } of tempo) {
    if (event.bpm < min) min = event.bpm;
    if (event.bpm > max) max = event.bpm;
  }
  return { min, max };
}

/** Where a ramp arrives. A hold, and a linear event with nothing after it, go nowhere. */
export function rampTarget({ tempo }: Timeline, entry: TempoEntry): TempoEntry | undefined {
  if (entry.event.curve !== 'linear') return undefined;
  return tempo[tempo.indexOf(entry, countBefore(tempo, entry.absTick)) + 1];
}

/** The beat nearest in time, and how long after it the tick falls (negative: before it). */
export function nearestBeat(
  { grid, curve }: Timeline,
  absTick: AbsTick,
): { absTick: AbsTick; offset: Seconds } {
  const { start, end } = beatAround(grid, absTick);
  const seconds = secondsAt(curve, absTick);
  const late = seconds - secondsAt(curve, start);
  const early = secondsAt(curve, end) - seconds;
  // The allowance sends every exact offbeat to the beat before it.
  return late <= early + 1e-9 ? { absTick: start, offset: late } : { absTick: end, offset: -early };
}

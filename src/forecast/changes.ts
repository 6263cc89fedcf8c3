import type { Entry, TempoEntry, Timeline } from '@/timing/timeline';
import { toMillis } from '@/timing/units';
import { formatCount, formatInterval } from '@/wording/numbers';

/** The entries that `select` finds after an edit and did not find before it. */
export function newly(
  select: (timeline: Timeline) => Entry[],
  before: Timeline,
  after: Timeline,
): Entry[] {
  const already = new Set(select(before).map(({ event }) => event.id));
  return select(after).filter(({ event }) => !already.has(event.id));
}

/** A marker has shifted when the time shown for it changes. Undefined where none has. */
export function describeShift(
  before: Timeline,
  after: Timeline,
  verb: 'will shift' | 'shifted',
): string | undefined {
  const earlier = new Map(before.markers.map(({ event, seconds }) => [event.id, seconds]));
  let count = 0;
  let most = 0;
  for (const { event, seconds } of after.markers) {
    const millis = Math.abs(toMillis(seconds) - toMillis(earlier.get(event.id) ?? seconds));
    if (millis > 0) count++;
    most = Math.max(most, millis);
  }
  const amount = `${count > 1 ? 'up to ' : ''}${formatInterval(most / 1000)}`;
  return count ? `${formatCount(count, 'marker')} ${verb} in time, by ${amount}.` : undefined;
}

export interface Redirection {
  readonly ramp: TempoEntry;
  readonly oldTarget: TempoEntry;
  readonly newTarget: TempoEntry;
}

/** The first ramp that comes to end on another event, at another tempo. */
export function redirectedRamp(before: Timeline, after: Timeline): Redirection | undefined {
  const oldTargets = new Map<string, TempoEntry | undefined>();
  before.tempo.forEach(({ event }, index) => {
    if (event.curve === 'linear') oldTargets.set(event.id, before.tempo[index + 1]);
  });
  for (let index = 1; index < after.tempo.length; index++) {
    const ramp = after.tempo[index - 1]!;
    const newTarget = after.tempo[index]!;
    const oldTarget = ramp.event.curve === 'linear' && oldTargets.get(ramp.event.id);
    if (
      oldTarget &&
      oldTarget.event.id !== newTarget.event.id &&
      oldTarget.event.bpm !== newTarget.event.bpm
    ) {
      return { ramp, oldTarget, newTarget };
    }
  }
  return undefined;
}

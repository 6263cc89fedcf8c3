import {
  DEFAULT_BPM,
  DEFAULT_METER,
  DENOMINATORS,
  MAX_BPM,
  MIN_BPM,
  MIN_USUAL_BPM,
} from '@/project/limits';
import { positionOf } from '@/project/records';
import { meterOfBar, positionAt } from '@/timing/barGrid';
import { countBefore } from '@/timing/search';
import type { Entry, MeterEntry, TempoEntry, Timeline } from '@/timing/timeline';
import { embedName, entryName, entryPosition } from '@/wording/names';
import { formatMeter, formatPosition } from '@/wording/numbers';

function subject(entry: Entry): string {
  const name = entryName(entry);
  return entry.kind === 'marker' ? embedName(name) : `The ${name} ${entry.kind}`;
}

function subjectAt(entry: Entry): string {
  return `${subject(entry)} at ${entryPosition(entry)}`;
}

export const NO_INITIAL_TEMPO = `There is no tempo at 1.1.0, so the opening is timed at ${DEFAULT_BPM} BPM. Add one there.`;

export const NO_INITIAL_METER = `There is no meter at 1.1.0, so the opening is counted in ${formatMeter(DEFAULT_METER)}. Add one there.`;

export function unusableBpm(entry: TempoEntry): string {
  return `${subjectAt(entry)} is outside ${MIN_BPM}–${MAX_BPM} BPM. Bring it into that range.`;
}

export function unusualBpm(entry: TempoEntry): string {
  const pace = entry.event.bpm < MIN_USUAL_BPM ? 'slow' : 'fast';
  return `${subjectAt(entry)} is unusually ${pace}. Check that it counts quarter notes.`;
}

function adviceOnSharing({ kind, absTick }: Entry, { tempo }: Timeline): string {
  if (kind === 'marker') return 'Move one, unless they belong together.';
  return kind === 'tempo' && tempo[countBefore(tempo, absTick) - 1]?.event.curve === 'linear'
    ? 'A ramp arrives at the first, so move that one a tick earlier to keep both.'
    : 'Only the last takes effect, so move or delete one.';
}

export function sharedPosition(entry: Entry, timeline: Timeline): string {
  return `${subjectAt(entry)} shares its position with another ${entry.kind}. ${adviceOnSharing(entry, timeline)}`;
}

export function unsupportedDenominator(entry: MeterEntry): string {
  return `${subjectAt(entry)} has an unsupported denominator. Choose one of ${DENOMINATORS.join(', ')}.`;
}

export function pastTheEnd(entry: Entry, { doc }: Timeline): string {
  return `${subjectAt(entry)} is past the end: the last bar is ${doc.project.lengthBars}. Move it, delete it or lengthen the project.`;
}

export function stranded(entry: Entry, { grid, endTick }: Timeline): string {
  const { bar, beat, tick } = positionOf(entry.event);
  const meter = meterOfBar(grid, bar);
  const inMeter = `bar ${bar} is in ${formatMeter(meter)}`;
  const problem =
    beat > meter.numerator
      ? `is on beat ${beat}, but ${inMeter}`
      : `is on tick ${tick} of beat ${beat}, but ${inMeter}, where a beat ends at tick ${meter.ticksPerBeat - 1}`;
  const sounds = formatPosition(positionAt(grid, entry.absTick));
  const beyond = entry.absTick >= endTick ? ', past the end' : '';
  return `${subject(entry)} ${problem}. It now sounds at ${sounds}${beyond}.`;
}

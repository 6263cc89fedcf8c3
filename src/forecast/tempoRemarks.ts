import { meterAt } from '@/timing/barGrid';
import { feltBeat } from '@/timing/feltBeat';
import { rampTarget } from '@/timing/queries';
import type { TempoEntry, Timeline } from '@/timing/timeline';
import { entryName } from '@/wording/names';
import { formatInterval, formatMeter, formatPosition, formatShortBpm } from '@/wording/numbers';

import { fact, warning, type Remark } from './remark';

function rampRemark(subject: string, from: TempoEntry, to: TempoEntry): Remark {
  const length = formatInterval(to.seconds - from.seconds);
  const arrival = formatPosition(to.event);
  if (from.event.bpm === to.event.bpm) {
    return warning(
      `${subject} is flat: it stays at ${entryName(to)} until ${arrival}, for ${length}.`,
    );
  }
  const verb = to.event.bpm < from.event.bpm ? 'slows' : 'speeds up';
  return fact(`${subject} ${verb} to ${entryName(to)} at ${arrival} and takes ${length}.`);
}

/** What one tempo will do, given the timeline as it will be after Save. */
export function tempoRemarks(after: Timeline, eventId: string): Remark[] {
  const index = after.tempo.findIndex(({ event }) => event.id === eventId);
  const entry = after.tempo[index]!;
  const previous = after.tempo[index - 1];
  const target = rampTarget(after, entry);
  const meter = meterAt(after.grid, entry.absTick);
  const felt = feltBeat(meter, entry.event.bpm);
  const remarks: Remark[] = [];

  if (felt) {
    const pulse = `${formatShortBpm(felt.perMinute)} ${felt.note}s a minute`;
    remarks.push(fact(`In ${formatMeter(meter)}, that is ${pulse}.`));
  }
  if (previous?.event.curve === 'linear') {
    remarks.push(rampRemark(`The ramp from ${formatPosition(previous.event)}`, previous, entry));
  }
  if (target) {
    remarks.push(rampRemark('This ramp', entry, target));
  } else if (entry.event.curve === 'linear') {
    remarks.push(fact('No tempo follows, so this one holds until you add one to ramp to.'));
  }
  return remarks;
}

import { DENOMINATORS, MAX_BPM, MAX_USUAL_BPM, MIN_BPM, MIN_USUAL_BPM } from '@/project/limits';
import { collidingEntries, entriesPastEnd, interleave, strandedEntries } from '@/timing/queries';
import type { Entry, Timeline } from '@/timing/timeline';

import type { RuleId, Severity } from './issue';
import * as messages from './messages';

interface Finding {
  readonly severity: Severity;
  readonly entry?: Entry;
  readonly message: string;
}

export interface Rule {
  readonly id: RuleId;
  readonly title: string;
  readonly requirement: string;
  readonly check: (timeline: Timeline) => Finding[];
}

const fail = (message: string, entry?: Entry): Finding => ({ severity: 'fail', entry, message });
const warn = (message: string, entry: Entry): Finding => ({ severity: 'warning', entry, message });

export const RULES: readonly Rule[] = [
  {
    id: 'A1',
    title: 'Initial tempo',
    requirement: 'There is a tempo at 1.1.0',
    check: ({ tempo }) => (tempo[0]?.absTick === 0 ? [] : [fail(messages.NO_INITIAL_TEMPO)]),
  },
  {
    id: 'A2',
    title: 'Usable BPM',
    requirement: `Within ${MIN_BPM}–${MAX_BPM}, ideally ${MIN_USUAL_BPM}–${MAX_USUAL_BPM}`,
    check: ({ tempo }) =>
      tempo
        .filter(({ event }) => event.bpm < MIN_USUAL_BPM || event.bpm > MAX_USUAL_BPM)
        .map((entry) =>
          entry.event.bpm < MIN_BPM || entry.event.bpm > MAX_BPM
            ? fail(messages.unusableBpm(entry), entry)
            : warn(messages.unusualBpm(entry), entry),
        ),
  },
  {
    id: 'A3',
    title: 'Unique positions',
    requirement: 'No two of a kind in one place',
    check: (timeline) =>
      collidingEntries(timeline).map((entry) =>
        (entry.kind === 'marker' ? warn : fail)(messages.sharedPosition(entry, timeline), entry),
      ),
  },
  {
    id: 'A4',
    title: 'Meter foundation',
    requirement: 'There is a meter at bar 1',
    check: ({ meter }) => (meter[0]?.absTick === 0 ? [] : [fail(messages.NO_INITIAL_METER)]),
  },
  {
    id: 'A5',
    title: 'Denominators',
    requirement: `Only ${DENOMINATORS.join(', ')}`,
    check: ({ meter }) =>
      meter
        .filter(({ event }) => !DENOMINATORS.includes(event.denominator))
        .map((entry) => fail(messages.unsupportedDenominator(entry), entry)),
  },
  {
    id: 'A6',
    title: 'Containment',
    requirement: 'Events fit their bar and the project',
    check: (timeline) =>
      interleave(
        strandedEntries(timeline),
        entriesPastEnd(timeline).filter((entry) => !entry.stranded),
      ).map((entry) =>
        fail((entry.stranded ? messages.stranded : messages.pastTheEnd)(entry, timeline), entry),
      ),
  },
];

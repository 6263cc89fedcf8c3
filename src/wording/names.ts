import { positionOf } from '@/project/records';
import type { Entry } from '@/timing/timeline';

import { formatMeter, formatPosition, formatShortBpm } from './numbers';

const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\u202b\u202e\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Keeps a right-to-left name from reordering the sentence around it. */
export function embedName(name: string): string {
  return RIGHT_TO_LEFT.test(name) ? `\u200e\u2068${name}\u2069` : name;
}

export function capitalize(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** `Door slam`, `96 BPM` or `7/8` */
export function entryName(entry: Entry): string {
  switch (entry.kind) {
    case 'marker':
      return entry.event.name;
    case 'tempo':
      return `${formatShortBpm(entry.event.bpm)} BPM`;
    case 'meter':
      return formatMeter(entry.event);
  }
}

/** `3.2.240`, as written, even where the event is stranded */
export function entryPosition({ event }: Entry): string {
  return formatPosition(positionOf(event));
}

import type { Meter } from '@/project/records';

import type { Bpm } from './units';

const NOTE_NAMES: Readonly<Record<number, string>> = {
  0.5: 'double whole note',
  1: 'whole note',
  2: 'half note',
  4: 'quarter note',
  8: 'eighth note',
  16: 'sixteenth note',
  32: 'thirty-second note',
};

/** The same tempo in the beat a conductor would give. Undefined where that is the quarter note. */
export function feltBeat(
  { numerator, denominator }: Meter,
  bpm: Bpm,
): { note: string; perMinute: number } | undefined {
  const isCompound = numerator > 3 && numerator % 3 === 0;
  const name = NOTE_NAMES[isCompound ? denominator / 2 : denominator];
  const quarters = ((isCompound ? 3 : 1) * 4) / denominator;
  if (!name || quarters === 1) return undefined;
  return { note: isCompound ? `dotted ${name}` : name, perMinute: bpm / quarters };
}

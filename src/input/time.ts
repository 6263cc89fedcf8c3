import type { Seconds } from '@/timing/units';

import { strayCharacterMessage, toAsciiNumerals } from './digits';
import type { Parsed } from './parsed';

const TIME = /^(\d+:){0,2}(\d+\.?\d*|\.\d+)$/;

/** Reads elapsed time as seconds, m:ss or h:mm:ss, each with optional decimals. */
export function parseTime(typed: string): Parsed<Seconds> {
  const numerals = toAsciiNumerals(typed).replace(/\s*:\s*/g, ':');
  if (numerals.split(/[:;]/).length > 3) {
    return { error: 'That looks like timecode. Type elapsed time, as in 1:23.5.' };
  }
  const stray = strayCharacterMessage(numerals, /[^\d.:]/u);
  if (stray) return { error: stray };
  const parts = numerals.split(':').map(Number);

  if (/\..*\./.test(numerals)) return { error: 'Use one decimal point or comma, as in 1:23.5.' };
  if (!TIME.test(numerals)) return { error: 'Type a time such as 1:23.5 or 83.5.' };
  if (parts.slice(1).some((part) => part >= 60)) {
    return { error: 'After a colon, minutes and seconds stay under 60.' };
  }
  return { value: parts.reduce((total, part) => total * 60 + part) };
}

import { DENOMINATORS, MAX_BARS, MAX_BPM, MAX_NUMERATOR, MIN_BPM } from '@/project/limits';
import type { Bpm } from '@/timing/units';

import { strayCharacterMessage, toAsciiNumerals } from './digits';
import type { Parsed } from './parsed';

const NOT_NUMERAL = /[^\d.]/u;

export function parseWhole(
  typed: string,
  min: number,
  max: number,
  rangeMessage: string,
): Parsed<number> {
  const numerals = toAsciiNumerals(typed).replace(/^(\d)\s(\d{3})$/, '$1$2');
  const stray = strayCharacterMessage(numerals, NOT_NUMERAL);
  if (stray) return { error: stray };
  if (numerals.includes('.')) return { error: 'Use a whole number, with no point or comma.' };
  const value = Number(numerals);
  return numerals && value >= min && value <= max ? { value } : { error: rangeMessage };
}

export function parseBpm(typed: string): Parsed<Bpm> {
  const numerals = toAsciiNumerals(typed);
  const stray = strayCharacterMessage(numerals, NOT_NUMERAL);
  if (stray) return { error: stray };
  const [, decimals = '', ...extra] = numerals.split('.');
  if (extra.length > 0) return { error: 'Use one decimal point or comma.' };
  if (decimals.length > 2) return { error: 'Use at most two decimals.' };
  const value = Number(numerals);
  return value >= MIN_BPM && value <= MAX_BPM
    ? { value }
    : { error: `Tempo must be ${MIN_BPM}–${MAX_BPM} BPM.` };
}

export function parseLength(typed: string): Parsed<number> {
  return parseWhole(typed, 1, MAX_BARS, `Length must be 1–${MAX_BARS} bars.`);
}

export function parseBar(typed: string, lengthBars: number): Parsed<number> {
  const bars = lengthBars === 1 ? 'only bar 1' : `bars 1–${lengthBars}`;
  return parseWhole(typed, 1, lengthBars, `This project has ${bars}.`);
}

export function parseNumerator(typed: string): Parsed<number> {
  return parseWhole(typed, 1, MAX_NUMERATOR, `A bar has 1–${MAX_NUMERATOR} beats.`);
}

/** Only damaged data holds a denominator that is not on offer. */
export function checkDenominator(value: number): Parsed<number> {
  return DENOMINATORS.includes(value)
    ? { value }
    : { error: `${value} is not supported. Choose another.` };
}

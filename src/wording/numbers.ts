// Nothing here follows the device's locale, so screens and files always agree.
import type { Meter, Position } from '@/project/records';
import type { BpmRange } from '@/timing/queries';
import { toMillis, type Bpm, type Seconds } from '@/timing/units';

/** `16.000` */
export function formatSeconds(seconds: Seconds, decimalMark = '.'): string {
  const millis = toMillis(seconds);
  const fraction = millis % 1000;
  return (millis - fraction) / 1000 + decimalMark + `${fraction}`.padStart(3, '0');
}

/** `0:01:23.500` */
export function formatClock(seconds: Seconds): string {
  const millis = toMillis(seconds);
  const pad = (value: number, digits: number): string =>
    `${Math.floor(value)}`.padStart(digits, '0');
  const minutesAndSeconds = `${pad((millis / 60_000) % 60, 2)}:${pad((millis / 1000) % 60, 2)}`;
  return `${pad(millis / 3_600_000, 1)}:${minutesAndSeconds}.${pad(millis % 1000, 3)}`;
}

/** `250 ms` or `5.544 s` */
export function formatInterval(seconds: Seconds): string {
  const millis = toMillis(seconds);
  return millis < 1000 ? `${millis} ms` : `${formatSeconds(seconds)} s`;
}

/** `3.2.240` */
export function formatPosition({ bar, beat, tick }: Position): string {
  return `${bar}.${beat}.${tick}`;
}

/** `7/8` */
export function formatMeter({ numerator, denominator }: Meter): string {
  return `${numerator}/${denominator}`;
}

/** `132.50` */
export function formatBpm(bpm: Bpm, decimalMark = '.'): string {
  const text = bpm.toFixed(2);
  return decimalMark === '.' ? text : text.replace('.', decimalMark);
}

/** `132.5` */
export function formatShortBpm(bpm: Bpm): string {
  return String(Number(formatBpm(bpm)));
}

/** `60–132.5`, or `120` for a single tempo */
export function formatBpmRange({ min, max }: BpmRange): string {
  return min === max ? formatShortBpm(min) : `${formatShortBpm(min)}–${formatShortBpm(max)}`;
}

/** `1 bar`, `8 bars` */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** `812 bytes`, `4.2 kB`, `1.3 MB` */
export function formatFileSize(bytes: number): string {
  if (bytes < 1000) return formatCount(bytes, 'byte');
  return bytes < 999_950 ? `${(bytes / 1e3).toFixed(1)} kB` : `${(bytes / 1e6).toFixed(1)} MB`;
}

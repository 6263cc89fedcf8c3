import type { BarRange } from '@/export/selection';

import { parseBar } from './numbers';
import type { Parsed } from './parsed';

/** An empty end means the project's own; with both empty there is no range. */
export function parseBarRange(
  typedFirst: string,
  typedLast: string,
  lengthBars: number,
): Parsed<BarRange | null> {
  if (!typedFirst.trim() && !typedLast.trim()) return { value: null };
  const first = parseBar(typedFirst.trim() || '1', lengthBars);
  const last = parseBar(typedLast.trim() || String(lengthBars), lengthBars);
  if (first.error !== undefined) return first;
  if (last.error !== undefined) return last;
  return first.value <= last.value
    ? { value: { first: first.value, last: last.value } }
    : { error: `The range ends at bar ${last.value}, before it starts at bar ${first.value}.` };
}

import type { Timeline } from '@/timing/timeline';
import { formatCount, formatMeter } from '@/wording/numbers';

import { fact, warning, type Remark } from './remark';

/** How far one meter will reach, given the timeline as it will be after Save. */
export function meterRemark({ doc }: Timeline, eventId: string): Remark {
  const index = doc.meter.findIndex(({ id }) => id === eventId);
  const meter = doc.meter[index]!;
  const next = doc.meter[index + 1];
  const name = formatMeter(meter);
  if (!next || next.bar > doc.project.lengthBars) return fact(`${name} lasts to the end.`);
  if (next.bar === meter.bar)
    return warning(`${name} has no effect: the ${formatMeter(next)} in the same bar overrules it.`);
  const length = formatCount(next.bar - meter.bar, 'bar');
  return fact(`${name} lasts ${length}, until ${formatMeter(next)} at bar ${next.bar}.`);
}

import { countMovedByPpq } from '@/project/rescale';
import { collidingEntries, entriesPastEnd, strandedEntries } from '@/timing/queries';
import type { Entry, Timeline } from '@/timing/timeline';
import { embedName, entryName, entryPosition } from '@/wording/names';
import { formatClock, formatCount, formatPosition } from '@/wording/numbers';

import { describeShift, newly, redirectedRamp } from './changes';
import { fact, warning, type Remark } from './remark';

function describeFate(count: number, fate: string): string | undefined {
  return count ? `${formatCount(count, 'event')} will ${fate}.` : undefined;
}

function describeCollision(entries: readonly Entry[]): string | undefined {
  const [first, second] = entries;
  if (first && entries.length === 2 && first.absTick === second?.absTick) {
    const pair = entries.map((entry) => embedName(entryName(entry))).join(' and ');
    return describeFate(2, `share a position: ${pair} at ${entryPosition(first)}`);
  }
  return describeFate(entries.length, 'share a position with another of the same kind');
}

function describeRedirection(before: Timeline, after: Timeline): string | undefined {
  const found = redirectedRamp(before, after);
  return (
    found &&
    `The ramp from ${formatPosition(found.ramp.event)} will lead to ${entryName(found.newTarget)}, and no longer to ${entryName(found.oldTarget)}.`
  );
}

function describeDuration(before: Timeline, after: Timeline): string {
  const [was, willBe] = [formatClock(before.duration), formatClock(after.duration)];
  return was === willBe
    ? `The duration stays ${was}.`
    : `The duration becomes ${willBe}, from ${was}.`;
}

/** What a change of tempo, meter, length or PPQ does to the rest of the project. */
export function consequences(before: Timeline, after: Timeline): Remark[] {
  const warnings = [
    describeFate(
      newly(strandedEntries, before, after).length,
      'be stranded on a beat or tick that the bar no longer has',
    ),
    describeFate(newly(entriesPastEnd, before, after).length, 'be left past the end'),
    describeFate(countMovedByPpq(before.doc, after.doc.project.ppq), 'move to the nearest tick'),
    describeCollision(newly(collidingEntries, before, after)),
    describeRedirection(before, after),
    describeShift(before, after, 'will shift'),
  ];
  return [
    ...warnings.filter((text) => text !== undefined).map(warning),
    fact(describeDuration(before, after)),
  ];
}

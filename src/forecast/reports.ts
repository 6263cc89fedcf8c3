import { countMovedByPpq } from '@/project/rescale';
import { strandedEntries } from '@/timing/queries';
import type { Entry, Timeline } from '@/timing/timeline';
import { embedName, entryName, entryPosition } from '@/wording/names';
import { formatCount } from '@/wording/numbers';

import { describeShift, newly } from './changes';

// What an edit did, for the toast that offers to undo it.

export function deletionReport(entry: Entry, before: Timeline, after: Timeline): string {
  const stranded = newly(strandedEntries, before, after).length;
  return [
    `Deleted ${embedName(entryName(entry))} at ${entryPosition(entry)}.`,
    stranded > 0 && `That stranded ${formatCount(stranded, 'event')}.`,
    describeShift(before, after, 'shifted'),
  ]
    .filter(Boolean)
    .join(' ');
}

export function rescaleReport(before: Timeline, after: Timeline): string {
  const { ppq } = after.doc.project;
  const moved = countMovedByPpq(before.doc, ppq);
  return `PPQ is now ${ppq}. Rounding moved ${moved ? formatCount(moved, 'event') : 'no events'}.`;
}

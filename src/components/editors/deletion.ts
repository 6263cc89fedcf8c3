import { removeEvent } from '@/project/eventEdits';
import { positionOf } from '@/project/records';
import type { Edit } from '@/state/library';
import type { Entry } from '@/timing/timeline';
import { embedName, entryName } from '@/wording/names';
import { formatPosition } from '@/wording/numbers';

export function deletionOf(entry: Entry): Edit {
  return {
    label: `delete ${entry.kind}`,
    apply: (doc) => removeEvent(doc, entry.event.id),
    announcement: `Deleted ${embedName(entryName(entry))} at ${formatPosition(positionOf(entry.event))}.`,
  };
}

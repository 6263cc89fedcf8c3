import { deletionReport } from '@/forecast/reports';
import { removeEvent } from '@/project/eventEdits';
import type { Edit } from '@/state/library';
import type { Entry } from '@/timing/timeline';

export function deletionOf(entry: Entry): Edit {
  return {
    label: `delete ${entry.kind}`,
    apply: (doc) => removeEvent(doc, entry.event.id),
    report: (before, after) => deletionReport(entry, before, after),
  };
}

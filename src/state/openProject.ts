import { auditTimeline, type Audit } from '@/audit/audit';
import type { ProjectDocument } from '@/project/records';
import { buildTimeline, type Timeline } from '@/timing/timeline';

export interface LastEdit {
  /** Completes "Undo …", as in "delete marker". */
  readonly label: string;
  readonly eventId: string | undefined;
  readonly before: ProjectDocument;
}

/** The project on screen, exactly as it is stored, with what derives from it. */
export interface OpenProject {
  readonly timeline: Timeline;
  readonly audit: Audit;
  readonly lastEdit: LastEdit | undefined;
}

export function deriveOpenProject(doc: ProjectDocument, lastEdit?: LastEdit): OpenProject {
  const timeline = buildTimeline(doc);
  return { timeline, audit: auditTimeline(timeline), lastEdit };
}

import type { ReactNode } from 'react';

import { isAnchor } from '@/project/anchors';
import type { EventKind, Position } from '@/project/records';
import { useApp } from '@/state/app';
import type { Edit } from '@/state/library';
import type { OpenProject } from '@/state/openProject';
import type { Entry } from '@/timing/timeline';

import { Note } from '../primitives/Note';
import { deletionOf } from './deletion';
import { EditorSheet, type EditorSheetProps } from './EditorSheet';

export interface EventEditorProps<E extends Entry> {
  /** As it was when the editor opened. */
  readonly project: OpenProject;
  /** Undefined for a new event. */
  readonly entry?: E;
  readonly start: Position;
}

interface EventSheetProps
  extends
    Omit<EditorSheetProps, 'title' | 'onSave' | 'onDelete'>,
    Omit<EventEditorProps<Entry>, 'start'> {
  readonly kind: EventKind;
  readonly eventId: string;
  /** Undefined while any field is invalid. */
  readonly apply: Edit['apply'] | undefined;
}

/** What the three event editors share: the event's audit issues, Save and Delete. */
export function EventSheet({
  project,
  entry,
  kind,
  eventId,
  apply,
  children,
  ...sheet
}: EventSheetProps): ReactNode {
  const { library } = useApp();
  const { doc } = project.timeline;
  const edit = (change: Edit): Promise<boolean> => library.edit(doc.project.id, change);
  const title = `${entry ? 'Edit' : 'Add'} ${kind}`;
  return (
    <EditorSheet
      {...sheet}
      title={title}
      onSave={apply && (() => edit({ label: title.toLowerCase(), eventId, apply }))}
      onDelete={entry && !isAnchor(doc, eventId) ? () => edit(deletionOf(entry)) : undefined}
    >
      {project.audit.issues
        .filter((issue) => issue.eventId === eventId)
        .map(({ ruleId, severity, message }) => (
          <Note key={ruleId} severity={severity}>
            {message}
          </Note>
        ))}
      {children}
    </EditorSheet>
  );
}

import { useMemo, type ComponentType, type ReactElement } from 'react';

import { positionOf, type EventKind, type Position } from '@/project/records';
import { findEntry } from '@/timing/queries';
import type { Entry } from '@/timing/timeline';

import { cursorPosition } from '../workspace/cursor';
import { useProjectSheet } from '../workspace/useProjectSheet';
import { useWorkspace } from '../workspace/useWorkspace';
import type { EventEditorProps } from './EventSheet';
import { MarkerEditor } from './MarkerEditor';
import { MeterEditor } from './MeterEditor';
import { TempoEditor } from './TempoEditor';

const EDITORS = { tempo: TempoEditor, meter: MeterEditor, marker: MarkerEditor };

interface Editors {
  /** Starts at the cursor unless a position is given. */
  readonly add: (kind: EventKind, start?: Position) => void;
  readonly edit: (eventId: string) => void;
}

function editorFor(kind: EventKind, props: EventEditorProps<Entry>): ReactElement {
  // An entry's kind picks the editor for that kind, which the type checker cannot see.
  const Editor = EDITORS[kind] as ComponentType<EventEditorProps<Entry>>;
  return <Editor {...props} />;
}

export function useEditors(): Editors {
  const showSheet = useProjectSheet();
  const { cursor } = useWorkspace();

  return useMemo<Editors>(
    () => ({
      add: (kind, start) =>
        showSheet((project) =>
          editorFor(kind, {
            project,
            start: start ?? cursorPosition(project.timeline, cursor.getState()),
          }),
        ),
      edit: (eventId) =>
        showSheet((project) => {
          const entry = findEntry(project.timeline, eventId);
          return entry && editorFor(entry.kind, { project, entry, start: positionOf(entry.event) });
        }),
    }),
    [showSheet, cursor],
  );
}

import { useMemo, type ComponentType } from 'react';

import { positionOf, type EventKind, type Position } from '@/project/records';
import { useApp } from '@/state/app';
import type { Entry } from '@/timing/timeline';

import { cursorPosition } from '../workspace/cursor';
import { useWorkspace } from '../workspace/useWorkspace';
import type { EventEditorProps } from './EventSheet';
import { MarkerEditor } from './MarkerEditor';
import { MeterEditor } from './MeterEditor';
import { TempoEditor } from './TempoEditor';

const EDITORS = { tempo: TempoEditor, meter: MeterEditor, marker: MarkerEditor };

interface Editors {
  /** Starts at the cursor unless a position is given. */
  readonly add: (kind: EventKind, start?: Position) => void;
  readonly edit: (entry: Entry) => void;
}

export function useEditors(): Editors {
  const { overlays } = useApp();
  const { project, cursor } = useWorkspace();

  return useMemo<Editors>(() => {
    function show(kind: EventKind, start: Position, entry?: Entry): void {
      // An entry's kind picks the editor for that kind, which the type checker cannot see.
      const Editor = EDITORS[kind] as ComponentType<EventEditorProps<Entry>>;
      overlays.show(<Editor project={project} entry={entry} start={start} />);
    }
    return {
      add: (kind, start) =>
        show(kind, start ?? cursorPosition(project.timeline, cursor.getState())),
      edit: (entry) => show(entry.kind, positionOf(entry.event), entry),
    };
  }, [overlays, project, cursor]);
}

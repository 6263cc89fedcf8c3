import type { ReactNode } from 'react';

import { markerRemarks } from '@/forecast/markerRemarks';
import { allValid } from '@/input/parsed';
import { draftPosition, readPosition } from '@/input/position';
import { parseMarkerName, parseNote } from '@/input/text';
import { putMarker } from '@/project/eventEdits';
import { CATEGORIES, type Marker } from '@/project/records';
import { useApp } from '@/state/app';
import type { MarkerEntry } from '@/timing/timeline';

import { InputField, PillsField } from '../primitives/Field';
import { EventSheet, type EventEditorProps } from './EventSheet';
import { PositionField } from './PositionField';
import { useDraft } from './useDraft';

export function MarkerEditor({ project, entry, start }: EventEditorProps<MarkerEntry>): ReactNode {
  const { newId } = useApp();
  const { timeline } = project;
  const { draft, isChanged, set } = useDraft(() => ({
    id: entry?.event.id ?? newId(),
    position: draftPosition(start),
    name: entry?.event.name ?? '',
    category: entry?.event.category ?? 'hit',
    note: entry?.event.note ?? '',
  }));

  const { id, category } = draft;
  const { position } = readPosition(draft.position, timeline);
  const name = parseMarkerName(draft.name);
  const note = parseNote(draft.note);
  const text = allValid<Pick<Marker, 'name' | 'note'>>({ name, note });

  return (
    <EventSheet
      kind="marker"
      height={entry ? 740 : 670}
      project={project}
      entry={entry}
      eventId={id}
      apply={position && text && ((doc) => putMarker(doc, { id, ...position, ...text, category }))}
      isChanged={isChanged}
      remarks={position ? markerRemarks(timeline, position, id) : []}
    >
      <InputField
        label="Name"
        kind="name"
        placeholder="Required"
        value={draft.name}
        onChange={set('name')}
        error={entry || isChanged ? name.error : undefined}
      />
      <PositionField
        canTypeTime
        timeline={timeline}
        entry={entry}
        value={draft.position}
        onChange={set('position')}
      />
      <PillsField
        isSpread
        label="Category"
        options={CATEGORIES}
        chosen={category}
        onPress={set('category')}
      />
      <InputField
        label="Note"
        kind="note"
        placeholder="For whoever gets the handoff"
        value={draft.note}
        onChange={set('note')}
        error={note.error}
      />
    </EventSheet>
  );
}

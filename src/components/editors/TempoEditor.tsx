import type { ReactNode } from 'react';

import { consequences } from '@/forecast/consequences';
import { tempoRemarks } from '@/forecast/tempoRemarks';
import { parseBpm } from '@/input/numbers';
import { draftPosition, readPosition } from '@/input/position';
import { isAnchor } from '@/project/anchors';
import { putTempo, putTempoAfterRamp, rampArrivalAt } from '@/project/eventEdits';
import { CURVES, type ProjectDocument } from '@/project/records';
import { useApp } from '@/state/app';
import { absTickOf, positionAt } from '@/timing/barGrid';
import { bpmAt } from '@/timing/tempoCurve';
import { buildTimeline, type TempoEntry } from '@/timing/timeline';
import { entryName } from '@/wording/names';
import { formatBpm, formatPosition } from '@/wording/numbers';

import { Checkbox } from '../primitives/Checkbox';
import { InputField, PillsField } from '../primitives/Field';
import { Note } from '../primitives/Note';
import { EventSheet, type EventEditorProps } from './EventSheet';
import { PositionField } from './PositionField';
import { useDraft } from './useDraft';

export function TempoEditor({ project, entry, start }: EventEditorProps<TempoEntry>): ReactNode {
  const { newId } = useApp();
  const { timeline } = project;
  const { draft, isChanged, set } = useDraft(() => ({
    id: entry?.event.id ?? newId(),
    position: draftPosition(start),
    bpm: entry && formatBpm(entry.event.bpm),
    curve: entry?.event.curve ?? 'hold',
    keepsRamp: true,
  }));

  const { id, curve } = draft;
  const { position } = readPosition(draft.position, timeline);
  // Until one is typed, a new tempo takes the tempo in force at its position.
  const bpmText =
    draft.bpm ?? formatBpm(bpmAt(timeline.curve, absTickOf(timeline.grid, position ?? start)));
  const { value: bpm, error: bpmError } = parseBpm(bpmText);
  const arrival = position && rampArrivalAt(timeline, position, id);
  const put = arrival && draft.keepsRamp ? putTempoAfterRamp : putTempo;
  const apply =
    position && bpm !== undefined
      ? (doc: ProjectDocument) => put(doc, { id, ...position, bpm, curve })
      : undefined;
  const after = apply && buildTimeline(apply(timeline.doc));
  const isPinned = isAnchor(timeline.doc, id);

  return (
    <EventSheet
      kind="tempo"
      height={isPinned ? 400 : 690}
      project={project}
      entry={entry}
      eventId={id}
      apply={apply}
      isChanged={isChanged}
      remarks={after ? [...tempoRemarks(after, id), ...consequences(timeline, after)] : []}
    >
      {isPinned ? (
        <Note>The initial tempo stays at 1.1.0.</Note>
      ) : (
        <PositionField
          timeline={after ?? timeline}
          entry={entry}
          value={draft.position}
          onChange={set('position')}
        />
      )}
      <InputField
        label="BPM"
        kind="decimal"
        unit="quarter notes"
        value={bpmText}
        onChange={set('bpm')}
        error={bpmError}
      />
      <PillsField label="Curve" options={CURVES} chosen={curve} onPress={set('curve')} />
      {arrival && (
        <Checkbox
          label="End the ramp one tick earlier"
          hint={`A ramp arrives here at ${entryName(arrival)}. Ending it at ${formatPosition(positionAt(timeline.grid, arrival.absTick - 1))} keeps both the ramp and this tempo.`}
          isChecked={draft.keepsRamp}
          onChange={set('keepsRamp')}
        />
      )}
    </EventSheet>
  );
}

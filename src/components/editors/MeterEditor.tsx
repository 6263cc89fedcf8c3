import type { ReactNode } from 'react';

import { consequences } from '@/forecast/consequences';
import { meterRemark } from '@/forecast/meterRemark';
import { parseBar } from '@/input/numbers';
import { allValid } from '@/input/parsed';
import { isAnchor } from '@/project/anchors';
import { putMeter, putMeterForOneBar } from '@/project/eventEdits';
import type { Meter, ProjectDocument } from '@/project/records';
import { useApp } from '@/state/app';
import { meterOfBar } from '@/timing/barGrid';
import { buildTimeline, type MeterEntry } from '@/timing/timeline';

import { Checkbox } from '../primitives/Checkbox';
import { InputField } from '../primitives/Field';
import { Note } from '../primitives/Note';
import { EventSheet, type EventEditorProps } from './EventSheet';
import { MeterFields, draftMeter, readMeter } from './MeterFields';
import { useDraft } from './useDraft';

export function MeterEditor({ project, entry, start }: EventEditorProps<MeterEntry>): ReactNode {
  const { newId } = useApp();
  const { timeline } = project;
  const { draft, isChanged, set } = useDraft(() => ({
    id: entry?.event.id ?? newId(),
    returnId: newId(),
    bar: String(start.bar),
    meter: draftMeter(entry?.event ?? meterOfBar(timeline.grid, start.bar)),
    isForOneBar: false,
  }));

  const { id, returnId } = draft;
  const bar = parseBar(draft.bar, timeline.doc.project.lengthBars);
  const values = allValid<Meter & { bar: number }>({ bar, ...readMeter(draft.meter) });
  const apply =
    values &&
    ((doc: ProjectDocument) =>
      draft.isForOneBar
        ? putMeterForOneBar(doc, { id, ...values }, returnId)
        : putMeter(doc, { id, ...values }));
  const after = apply && buildTimeline(apply(timeline.doc));

  return (
    <EventSheet
      kind="meter"
      height={560}
      project={project}
      entry={entry}
      eventId={id}
      apply={apply}
      isChanged={isChanged}
      remarks={after ? [meterRemark(after, id), ...consequences(timeline, after)] : []}
    >
      {isAnchor(timeline.doc, id) ? (
        <Note>The initial meter stays at bar 1.</Note>
      ) : (
        <InputField
          label="Bar"
          kind="whole"
          value={draft.bar}
          onChange={set('bar')}
          error={bar.error}
        />
      )}
      <MeterFields value={draft.meter} onChange={set('meter')} />
      <Checkbox
        label="This bar only"
        hint="Replaces this bar’s meter. The earlier one then returns, unless another follows."
        isChecked={draft.isForOneBar}
        onChange={set('isForOneBar')}
      />
    </EventSheet>
  );
}

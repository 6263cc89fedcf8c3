import type { ReactNode } from 'react';

import { consequences } from '@/forecast/consequences';
import type { Remark } from '@/forecast/remark';
import { rescaleReport } from '@/forecast/reports';
import { parseBpm, parseLength } from '@/input/numbers';
import { allValid } from '@/input/parsed';
import { parseProjectName } from '@/input/text';
import { PPQ_CHOICES } from '@/project/limits';
import {
  NEW_PROJECT_SETUP,
  applySetup,
  createProject,
  setupOf,
  type ProjectSetup,
} from '@/project/setup';
import { useApp } from '@/state/app';
import { buildTimeline, type Timeline } from '@/timing/timeline';
import { formatBpm } from '@/wording/numbers';

import { goToProject } from '../frame/navigation';
import { InputField, PillsField } from '../primitives/Field';
import { EditorSheet } from './EditorSheet';
import { FormHeading } from './FormHeading';
import { MeterFields, draftMeter, readMeter } from './MeterFields';
import { useDraft } from './useDraft';

interface SetupSheetProps {
  readonly title: string;
  readonly initial: ProjectSetup;
  readonly forecast?: (setup: ProjectSetup) => Remark[];
  readonly onSave: (setup: ProjectSetup) => Promise<boolean>;
}

function SetupSheet({ title, initial, forecast, onSave }: SetupSheetProps): ReactNode {
  const { draft, isChanged, set } = useDraft(() => ({
    name: initial.name,
    lengthBars: String(initial.lengthBars),
    ppq: initial.ppq,
    bpm: formatBpm(initial.bpm),
    meter: draftMeter(initial),
  }));
  const name = parseProjectName(draft.name);
  const lengthBars = parseLength(draft.lengthBars);
  const bpm = parseBpm(draft.bpm);
  const setup = allValid<ProjectSetup>({
    name,
    lengthBars,
    bpm,
    ppq: { value: draft.ppq },
    ...readMeter(draft.meter),
  });

  return (
    <EditorSheet
      title={title}
      height={forecast ? 730 : 600}
      isChanged={isChanged}
      remarks={setup && forecast ? forecast(setup) : []}
      onSave={setup && (() => onSave(setup))}
    >
      <InputField
        label="Name"
        kind="name"
        placeholder="Required"
        value={draft.name}
        onChange={set('name')}
        error={draft.name || isChanged ? name.error : undefined}
      />
      <InputField
        label="Length"
        kind="whole"
        unit="bars"
        value={draft.lengthBars}
        onChange={set('lengthBars')}
        error={lengthBars.error}
      />
      <PillsField
        isSpread
        label="PPQ"
        hint="Ticks in a quarter note"
        options={PPQ_CHOICES}
        chosen={draft.ppq}
        onPress={set('ppq')}
      />
      <FormHeading>Initial tempo and meter</FormHeading>
      <InputField
        label="BPM"
        kind="decimal"
        unit="quarter notes"
        value={draft.bpm}
        onChange={set('bpm')}
        error={bpm.error}
      />
      <MeterFields value={draft.meter} onChange={set('meter')} />
    </EditorSheet>
  );
}

export function NewProjectEditor(): ReactNode {
  const { library, newId, now } = useApp();

  async function create(setup: ProjectSetup): Promise<boolean> {
    const doc = createProject(setup, newId, now());
    const isSaved = await library.add(doc);
    if (isSaved) goToProject(doc.project.id);
    return isSaved;
  }

  return <SetupSheet title="New project" initial={NEW_PROJECT_SETUP} onSave={create} />;
}

export function ProjectEditor({ timeline }: { readonly timeline: Timeline }): ReactNode {
  const { library, newId } = useApp();
  const { doc } = timeline;

  function save(setup: ProjectSetup): Promise<boolean> {
    const isRescaled = setup.ppq !== doc.project.ppq;
    return library.edit(doc.project.id, {
      label: isRescaled ? 'change PPQ' : 'edit project',
      apply: (current) => applySetup(current, setup, newId),
      report: isRescaled ? rescaleReport : undefined,
    });
  }

  return (
    <SetupSheet
      title="Edit project"
      initial={setupOf(doc)}
      forecast={(setup) => consequences(timeline, buildTimeline(applySetup(doc, setup, newId)))}
      onSave={save}
    />
  );
}

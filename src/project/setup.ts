import { openingEvents } from './anchors';
import { putMeter, putTempo } from './eventEdits';
import { DEFAULT_BPM, DEFAULT_METER } from './limits';
import { OPENING, withChanges, type IdSource, type Meter, type ProjectDocument } from './records';
import { changePpq } from './rescale';

/** What the New and Edit Project sheets decide. */
export interface ProjectSetup extends Meter {
  readonly name: string;
  readonly lengthBars: number;
  readonly ppq: number;
  readonly bpm: number;
}

export const NEW_PROJECT_SETUP: ProjectSetup = {
  name: '',
  lengthBars: 32,
  ppq: 480,
  bpm: DEFAULT_BPM,
  ...DEFAULT_METER,
};

export function setupOf(doc: ProjectDocument): ProjectSetup {
  const { name, lengthBars, ppq } = doc.project;
  const { numerator, denominator } = openingEvents(doc.meter).at(-1) ?? DEFAULT_METER;
  const bpm = openingEvents(doc.tempo).at(-1)?.bpm ?? DEFAULT_BPM;
  return { name, lengthBars, ppq, bpm, numerator, denominator };
}

/** Edits the opening tempo and meter, and supplies them where they are missing. */
export function applySetup(
  doc: ProjectDocument,
  { name, lengthBars, ppq, bpm, numerator, denominator }: ProjectSetup,
  newId: IdSource,
): ProjectDocument {
  const meter = openingEvents(doc.meter).at(-1) ?? { id: newId(), bar: OPENING.bar };
  const tempo = openingEvents(doc.tempo).at(-1) ?? { id: newId(), ...OPENING, curve: 'hold' };
  const resized = withChanges(doc, { project: withChanges(doc.project, { name, lengthBars }) });
  const metered = putMeter(resized, { ...meter, numerator, denominator });
  return changePpq(putTempo(metered, { ...tempo, bpm }), ppq);
}

export function createProject(setup: ProjectSetup, newId: IdSource, now: string): ProjectDocument {
  const project = {
    id: newId(),
    name: setup.name,
    revisionOf: null,
    revisionLabel: 'r1',
    lengthBars: setup.lengthBars,
    ppq: setup.ppq,
    createdAt: now,
    updatedAt: now,
  };
  return applySetup({ project, tempo: [], meter: [], markers: [] }, setup, newId);
}

export function renameProject(doc: ProjectDocument, name: string): ProjectDocument {
  return withChanges(doc, { project: withChanges(doc.project, { name }) });
}

import type { Timeline } from '@/timing/timeline';

// Version 1 is a promise to other programs, so its fields are listed here and not taken from the records.
const PROJECT_FIELDS = [
  'id',
  'name',
  'revisionOf',
  'revisionLabel',
  'lengthBars',
  'ppq',
  'createdAt',
  'updatedAt',
] as const;
const TEMPO_FIELDS = ['id', 'projectId', 'bar', 'beat', 'tick', 'bpm', 'curve'] as const;
const METER_FIELDS = ['id', 'projectId', 'bar', 'numerator', 'denominator'] as const;
const MARKER_FIELDS = [
  'id',
  'projectId',
  'bar',
  'beat',
  'tick',
  'name',
  'category',
  'note',
] as const;

function pick<T>(record: T, fields: readonly (keyof T)[]): object {
  return Object.fromEntries(fields.map((field) => [field, record[field]]));
}

export function writeJson({ doc, tempo, meter, markers }: Timeline): string {
  const file = {
    format: 'tempomap',
    version: 1,
    project: pick(doc.project, PROJECT_FIELDS),
    tempo: tempo.map(({ event }) => pick(event, TEMPO_FIELDS)),
    meter: meter.map(({ event }) => pick(event, METER_FIELDS)),
    markers: markers.map(({ event }) => pick(event, MARKER_FIELDS)),
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}

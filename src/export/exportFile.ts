import { CATEGORIES, EVENT_KINDS } from '@/project/records';
import type { Entry, Timeline } from '@/timing/timeline';

import { writeCsv, type CsvStyle } from './csv';
import { exportFileName } from './fileName';
import { writeJson } from './json';
import { EVERY_EVENT, selectRows, type CsvSelection } from './selection';

export interface ExportFile {
  readonly name: string;
  readonly text: string;
  readonly mimeType: string;
  /** Apple's Uniform Type Identifier. */
  readonly uti: string;
}

export interface CsvFile extends ExportFile {
  readonly rows: readonly Entry[];
}

export type CsvChoices = CsvSelection & CsvStyle;

export const DEFAULT_CSV_CHOICES: CsvChoices = {
  ...EVERY_EVENT,
  form: 'standard',
  withNotes: true,
};

/** Whoever receives a narrowed file must be able to tell from its name. */
function signsOf({ kinds, categories, bars, withNotes, form }: CsvChoices): string[] {
  const hasMarkers = kinds.includes('marker');
  const signs: string[] = [];
  if (bars) signs.push(`bars-${bars.first}-${bars.last}`);
  if (kinds.length < EVENT_KINDS.length || categories.length < CATEGORIES.length)
    signs.push('partial');
  if (hasMarkers && !withNotes) signs.push('no-notes');
  if (form !== 'standard') signs.push(form);
  return signs;
}

export function csvFile(timeline: Timeline, choices: CsvChoices = DEFAULT_CSV_CHOICES): CsvFile {
  const rows = selectRows(timeline, choices);
  return {
    name: exportFileName(timeline.doc.project, 'csv', signsOf(choices)),
    text: writeCsv(rows, choices),
    mimeType: 'text/csv',
    uti: 'public.comma-separated-values-text',
    rows,
  };
}

export function jsonFile(timeline: Timeline): ExportFile {
  return {
    name: exportFileName(timeline.doc.project, 'json'),
    text: writeJson(timeline),
    mimeType: 'application/json',
    uti: 'public.json',
  };
}

import type { Entry } from '@/timing/timeline';
import { formatBpm, formatSeconds } from '@/wording/numbers';

import { needsApostrophe } from './textGuard';

export const CSV_COLUMNS = [
  'type',
  'bar',
  'beat',
  'tick',
  'abs_tick',
  'seconds',
  'bpm',
  'curve',
  'numerator',
  'denominator',
  'name',
  'category',
  'note',
] as const;

export const CSV_FORMS = ['standard', 'semicolon', 'raw'] as const;
export type CsvForm = (typeof CSV_FORMS)[number];

/** How rows are written. */
export interface CsvStyle {
  readonly form: CsvForm;
  readonly withNotes: boolean;
}

const NAME_COLUMN = CSV_COLUMNS.indexOf('name');
const NOTE_COLUMN = CSV_COLUMNS.indexOf('note');
const NEEDS_QUOTES = /[",;\t\r\n]|^\s|\s$/;
const NON_ASCII = /[\u0080-\uffff]/;
const BYTE_ORDER_MARK = '\ufeff';

function isGuarded(text: string, form: CsvForm): boolean {
  return text !== '' && form !== 'raw' && needsApostrophe(text);
}

function textCell(text: string, form: CsvForm): string {
  return isGuarded(text, form) ? `'${text}` : text;
}

/** One row's values before quoting. The file and its preview are both made of these. */
export function csvCells(entry: Entry, { form, withNotes }: CsvStyle): (string | number)[] {
  const { kind, event, absTick } = entry;
  const decimalMark = form === 'semicolon' ? ',' : '.';
  const seconds = formatSeconds(entry.seconds, decimalMark);
  switch (kind) {
    case 'tempo': {
      const { bar, beat, tick, curve } = event;
      const bpm = formatBpm(event.bpm, decimalMark);
      return [kind, bar, beat, tick, absTick, seconds, bpm, curve, '', '', '', '', ''];
    }
    case 'meter': {
      const { bar, numerator, denominator } = event;
      return [kind, bar, 1, 0, absTick, seconds, '', '', numerator, denominator, '', '', ''];
    }
    case 'marker': {
      const { bar, beat, tick, category } = event;
      const name = textCell(event.name, form);
      const note = withNotes ? textCell(event.note, form) : '';
      return [kind, bar, beat, tick, absTick, seconds, '', '', '', '', name, category, note];
    }
  }
}

function quoted(text: string): string {
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

export function writeCsv(rows: readonly Entry[], style: CsvStyle): string {
  const separator = style.form === 'semicolon' ? ';' : ',';
  const records = rows.map((entry) => {
    const cells = csvCells(entry, style);
    // Only what the user typed can need quotes.
    if (entry.kind === 'marker') {
      cells[NAME_COLUMN] = quoted(cells[NAME_COLUMN] as string);
      cells[NOTE_COLUMN] = quoted(cells[NOTE_COLUMN] as string);
    }
    return cells.join(separator);
  });
  const text = [CSV_COLUMNS.join(separator)].concat(records, '').join('\r\n');
  return style.form !== 'raw' && NON_ASCII.test(text) ? BYTE_ORDER_MARK + text : text;
}

export function countApostrophes(rows: readonly Entry[], { form, withNotes }: CsvStyle): number {
  let count = 0;
  for (const { kind, event } of rows) {
    if (kind !== 'marker') continue;
    if (isGuarded(event.name, form)) count++;
    if (withNotes && isGuarded(event.note, form)) count++;
  }
  return count;
}

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { pathToFileURL } from 'node:url';

import { DOMParser, type Element, type Node } from '@xmldom/xmldom';
import * as fc from 'fast-check';

import { CSV_COLUMNS } from '@/export/csv';
import { DEFAULT_CSV_CHOICES, csvFile } from '@/export/exportFile';
import { toMillis } from '@/timing/units';

import { timelineOf } from '../support/projects';
import { GUARDED, UNTOUCHED } from '../support/typedText';

const folder = mkdtempSync(join(tmpdir(), 'barwright-calc-'));
after(() => rmSync(folder, { recursive: true }));

// Random strings of the pieces that dates, times, money and formulas are made of.
const piece = fc.oneof(
  fc.constantFrom('0', '1', '5', '12', '07', '2027', '1:30'),
  fc.constantFrom(...'  .,:/-+%()$€=\n'),
  fc.constantFrom(
    ...'E e T Z A P M AM pm Mar Okt Jan. Mai Sep Thu Do Montag EUR USD DM Q1 h Uhr AD TRUE wahr'.split(
      ' ',
    ),
  ),
);
const texts = [
  ...GUARDED,
  ...UNTOUCHED,
  ...fc.sample(fc.string({ unit: piece, minLength: 1, maxLength: 5 }), { seed: 1, numRuns: 9000 }),
];

const timeline = timelineOf({
  bars: 9999,
  ppq: 1920,
  meter: ['1 4/4', '9 7/8', '20 32/1'],
  tempo: ['1 120', '9 132.5 linear', '17.3.11 60.01'],
  markers: texts.map((text, index) => [`${index + 1}.2.36`, text.trim(), text]),
});

function textOf(node: Node): string {
  if (node.nodeName === 'text:s')
    return ' '.repeat(Number((node as Element).getAttribute('text:c') || 1));
  if (node.nodeName === 'text:tab') return '\t';
  return node.nodeValue ?? [...node.childNodes].map(textOf).join('');
}

/** A number or a string for a plain cell; anything else comes back as an object, and so matches nothing. */
function valueOf(cell: Element) {
  const type = cell.hasAttribute('table:formula')
    ? 'formula'
    : cell.getAttribute('office:value-type') || 'string';
  const text = [...cell.getElementsByTagName('text:p')].map(textOf).join('\n');
  if (type === 'float') return Number(cell.getAttribute('office:value'));
  return type === 'string' ? text : { type, text };
}

function showsAsTyped(cell: unknown, typed: string) {
  // Calc keeps the tabs of a cell with several lines, but leaves them out of the file it saves for us.
  const comparable = (text: string) => (text.includes('\n') ? text.replaceAll('\t', '') : text);
  return comparable(String(cell).replace(/^'/, '')) === comparable(typed);
}

function openInCalc(csv: string, filter: string) {
  writeFileSync(join(folder, 'events.csv'), csv);
  const profile = `-env:UserInstallation=${pathToFileURL(join(folder, 'profile'))}`;
  execFileSync(
    'soffice',
    [profile, '--headless', `--infilter=CSV:${filter}`, '--convert-to', 'fods', 'events.csv'],
    { cwd: folder, stdio: 'pipe' },
  );
  const sheet = new DOMParser().parseFromString(
    readFileSync(join(folder, 'events.fods'), 'utf8'),
    'text/xml',
  );
  return [...sheet.getElementsByTagName('table:table-row')].map((row) =>
    [...row.getElementsByTagName('table:table-cell')].flatMap((cell) =>
      Array(Number(cell.getAttribute('table:number-columns-repeated') || 1)).fill(valueOf(cell)),
    ),
  );
}

for (const [form, settings, filter] of [
  ['standard', 'English', '44,34,76,1,,1033,false,true'],
  ['semicolon', 'German', '59,34,76,1,,1031,false,true'],
] as const) {
  test(`Calc under ${settings} settings opens the ${form} form with its text and numbers intact`, () => {
    const file = csvFile(timeline, { ...DEFAULT_CSV_CHOICES, form });
    const [header, ...rows] = openInCalc(file.text, filter);
    assert.deepEqual(header, CSV_COLUMNS);
    assert.equal(rows.length, file.rows.length);

    const misread = file.rows.flatMap(({ kind, event, absTick, seconds }, index) => {
      const values: Record<string, unknown> = {
        type: kind,
        beat: 1,
        tick: 0,
        abs_tick: absTick,
        seconds: toMillis(seconds) / 1000,
        ...event,
      };
      return CSV_COLUMNS.flatMap((column, place) => {
        const [want, cell] = [values[column] ?? '', rows[index]![place]];
        const isRight = typeof want === 'string' ? showsAsTyped(cell, want) : cell === want;
        return isRight ? [] : JSON.stringify({ column, want, cell });
      });
    });
    assert.deepEqual(misread, []);
  });
}

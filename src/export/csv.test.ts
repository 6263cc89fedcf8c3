import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import * as Papa from 'papaparse';

import { nextRevision } from '@/project/revisions';
import { allEntries } from '@/timing/queries';
import { buildTimeline } from '@/timing/timeline';

import { countingIds } from '../../test/standIns/ids';
import { anyProject } from '../../test/support/arbitraries';
import { timelineOf } from '../../test/support/projects';
import { GUARDED, UNTOUCHED } from '../../test/support/typedText';
import { CSV_FORMS, countApostrophes, type CsvForm } from './csv';
import { DEFAULT_CSV_CHOICES, csvFile } from './exportFile';
import { needsApostrophe } from './textGuard';

type Row = Record<string, string>;
const HEADER =
  'type,bar,beat,tick,abs_tick,seconds,bpm,curve,numerator,denominator,name,category,note';
const inForm = (form: CsvForm) => ({ ...DEFAULT_CSV_CHOICES, form });

test('the standard file has the documented bytes', () => {
  const markers = [
    ['9', '007', 'Say "go",\nthen cut'],
    ['9.1.36', 'a;b', 'tab\there'],
    ['10', 'Cue', 'edge '],
  ];
  assert.equal(
    csvFile(timelineOf({ tempo: ['1 120', '9 90 linear'], markers })).text,
    [
      HEADER,
      'meter,1,1,0,0,0.000,,,4,4,,,',
      'tempo,1,1,0,0,0.000,120.00,hold,,,,,',
      'tempo,9,1,0,15360,16.000,90.00,linear,,,,,',
      `marker,9,1,0,15360,16.000,,,,,'007,hit,"Say ""go"",\nthen cut"`,
      'marker,9,1,36,15396,16.050,,,,,"a;b",hit,"tab\there"',
      'marker,10,1,0,17280,18.667,,,,,Cue,hit,"edge "',
      '',
    ].join('\r\n'),
  );
});

test('Semicolon has decimal commas; Raw has neither apostrophes nor a byte-order mark', () => {
  const timeline = timelineOf({ markers: [['2', '1.5', 'Café']] });
  const [standard, semicolon, raw] = CSV_FORMS.map((form) => csvFile(timeline, inForm(form)).text);
  assert.match(standard!, /^\ufefftype,/);
  assert.match(
    semicolon!,
    /^\ufefftype;.*;120,00;.*marker;2;1;0;1920;2,000;;;;;'1\.5;hit;Café\r\n$/s,
  );
  assert.match(raw!, /^type,.*,1\.5,hit,Café\r\n$/s);
});

test('only text that a spreadsheet would run or convert gets an apostrophe', () => {
  assert.deepEqual(
    GUARDED.filter((text) => !needsApostrophe(text)),
    [],
  );
  assert.deepEqual(UNTOUCHED.filter(needsApostrophe), []);
});

test('two independent parsers read back every value, in all three forms', () => {
  fc.assert(
    fc.property(anyProject, (doc) => {
      for (const form of CSV_FORMS) {
        const timeline = buildTimeline(doc);
        const { text, rows } = csvFile(timeline, inForm(form));
        const [delimiter, point] = form === 'semicolon' ? [';', ','] : [',', '.'];
        const read: Row[] = parse(Buffer.from(text), { bom: true, columns: true, delimiter });
        assert.deepEqual(
          Papa.parse(text, { header: true, delimiter, skipEmptyLines: true }).data,
          read,
        );

        const unguard = (cell = '') => (form === 'raw' ? cell : cell.replace(/^'/, ''));
        const guardedCells = read
          .flatMap((row) => [row.name, row.note])
          .filter((cell) => unguard(cell) !== cell);
        assert.equal(countApostrophes(rows, inForm(form)), guardedCells.length);
        assert.equal(read.length, doc.tempo.length + doc.meter.length + doc.markers.length);

        allEntries(timeline).forEach(({ kind, event, absTick, seconds }, index) => {
          const { seconds: time, bpm, name, note, ...plain } = read[index]!;
          const want: Record<string, unknown> = {
            type: kind,
            beat: 1,
            tick: 0,
            abs_tick: absTick,
            ...event,
          };
          for (const [column, cell] of Object.entries({
            ...plain,
            name: unguard(name),
            note: unguard(note),
          })) {
            assert.equal(cell, String(want[column] ?? ''));
          }
          assert.equal(Number(bpm!.replace(point, '.')), want.bpm ?? 0);
          assert.ok(Math.abs(Number(time!.replace(point, '.')) - seconds) < 0.000501);
        });
      }
    }),
  );
});

test("each row's abs_tick and seconds follow from the file's own meter and tempo rows and the PPQ", () => {
  fc.assert(
    fc.property(anyProject, (doc) => {
      const file = csvFile(buildTimeline(doc));
      const ppq = Number(/(\d+)ppq/.exec(file.name)![1]);
      const rows: any[] = parse(file.text, { bom: true, columns: true, cast: true });
      const tempi = rows.filter((row) => row.type === 'tempo');
      const meterOf = (bar: number) =>
        rows.findLast((row) => row.type === 'meter' && row.bar <= bar);

      for (const row of rows) {
        let quarters = ((row.beat - 1) * 4) / meterOf(row.bar).denominator;
        for (let bar = 1; bar < row.bar; bar++)
          quarters += (meterOf(bar).numerator * 4) / meterOf(bar).denominator;
        assert.equal(row.abs_tick, quarters * ppq + row.tick);

        let seconds = 0;
        tempi.forEach((from, index) => {
          const to = tempi[index + 1];
          const ticks = Math.min(row.abs_tick, to?.abs_tick ?? Infinity) - from.abs_tick;
          if (ticks <= 0) return;
          const gained =
            from.curve === 'linear' && to
              ? ((to.bpm - from.bpm) * ticks) / (to.abs_tick - from.abs_tick)
              : 0;
          seconds +=
            ((60 * ticks) / ppq) *
            (gained ? Math.log((from.bpm + gained) / from.bpm) / gained : 1 / from.bpm);
        });
        assert.ok(Math.abs(row.seconds - seconds) < 0.000501);
      }
    }),
  );
});

test('a fresh duplicate gives the same bytes', () => {
  fc.assert(
    fc.property(anyProject, (doc) => {
      const copy = nextRevision(doc, [doc.project], countingIds(), 'later');
      assert.equal(csvFile(buildTimeline(copy)).text, csvFile(buildTimeline(doc)).text);
    }),
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { timelineOf } from '../../test/support/projects';
import { DEFAULT_CSV_CHOICES, csvFile, type CsvChoices } from './exportFile';

const timeline = timelineOf({
  meter: ['1 4/4', '2 3/4'],
  tempo: ['1 120', '2 100 linear', '5 60'],
  markers: [
    ['3.4', 'Stranded'],
    ['4.2', 'Talk', 'Keep low', 'dialogue'],
    ['6', 'Late'],
    ['12', 'Outside'],
  ],
});
const file = (choices: Partial<CsvChoices>) =>
  csvFile(timeline, { ...DEFAULT_CSV_CHOICES, ...choices });
const ids = (choices: Partial<CsvChoices>) =>
  file(choices)
    .rows.map(({ event }) => event.id)
    .join(' ');

test('with no range every event is in, those past the end too', () => {
  assert.equal(ids({}), 'm1 t1 m2 t2 c1 c2 t3 c3 c4');
});

test('a range goes by where events sound, and carries the meter and tempo in force at its start', () => {
  assert.equal(ids({ bars: { first: 4, last: 5 } }), 'm2 t2 c1 c2 t3');
  assert.equal(ids({ bars: { first: 3, last: 3 } }), 'm2 t2');
  assert.equal(ids({ bars: { first: 5, last: 8 } }), 'm2 t3 c3');
  assert.equal(ids({ bars: { first: 5, last: 8 }, kinds: ['marker'] }), 'c3');
});

test('categories narrow markers alone, and notes can stay out', () => {
  assert.equal(ids({ kinds: ['meter', 'marker'], categories: ['dialogue'] }), 'm1 m2 c2');
  assert.match(file({ withNotes: false }).text, /,Talk,dialogue,\r\n/);
});

test('a narrowed file repeats lines of the whole one', () => {
  const whole = file({}).text.split('\r\n');
  const narrowed = file({ bars: { first: 4, last: 6 }, kinds: ['marker'] }).text.split('\r\n');
  assert.deepEqual(
    narrowed.filter((line) => !whole.includes(line)),
    [],
  );
});

test('the name shows each narrowing', () => {
  assert.equal(file({ categories: ['hit'] }).name, 'Reel-3-r1-480ppq-partial.csv');
  assert.equal(
    file({ bars: { first: 4, last: 6 }, kinds: ['marker'], withNotes: false, form: 'raw' }).name,
    'Reel-3-r1-480ppq-bars-4-6-partial-no-notes-raw.csv',
  );
});

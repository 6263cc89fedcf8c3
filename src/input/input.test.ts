import assert from 'node:assert/strict';
import { test } from 'node:test';

import { at, timelineOf } from '../../test/support/projects';
import { parseBarRange } from './barRange';
import { parseBpm, parseLength } from './numbers';
import type { Parsed } from './parsed';
import { draftPosition, readPosition, withTypedTime } from './position';
import { parseMarkerName, parseNote } from './text';
import { parseTime } from './time';

function assertReads<T>(parse: (typed: string) => Parsed<T>, value: T, forms: string[]) {
  for (const typed of forms) assert.deepEqual(parse(typed), { value }, typed);
}

function assertRefuses(parse: (typed: string) => Parsed<unknown>, causes: Record<string, RegExp>) {
  for (const [typed, cause] of Object.entries(causes))
    assert.match(parse(typed).error ?? '', cause, typed);
}

test('a BPM reads the same however it is typed', () => {
  assertReads(parseBpm, 125.89, [
    '125.89',
    '125,89',
    ' 125.89 ',
    '１２５．８９',
    '١٢٥٫٨٩',
    '۱۲۵.۸۹',
    '१२५.८९',
    '\u200f125,89\u00a0',
  ]);
});

test('a bad BPM is told its cause', () => {
  assertRefuses(parseBpm, {
    '1e2': /“e”/,
    '12o': /“o”/,
    '1.2.3': /one decimal/,
    '120.125': /two decimals/,
    '1 20': /space/,
    '-60': /“-”/,
    '12²': /“²”/,
    '500': /20–400/,
    '19,99': /20–400/,
    '': /20–400/,
    '.': /20–400/,
  });
});

test('whole numbers take a space for thousands, but no point or comma', () => {
  assertReads(parseLength, 1200, ['1200', '1 200', '１２００', '01200']);
  assertRefuses(parseLength, {
    '1.200': /whole/,
    '8,5': /whole/,
    '0': /1–9999/,
    '10000': /1–9999/,
    '': /1–9999/,
  });
});

test('a time is seconds, m:ss or h:mm:ss', () => {
  assertReads(parseTime, 83.5, ['1:23.5', '83,5', '0:01:23.500', ' 1 : 23,5 ', '１：２３．５']);
  assertRefuses(parseTime, {
    '01:00:12:05': /timecode/,
    '00:01:23;12': /timecode/,
    '1:75': /under 60/,
    '1.23.5': /one decimal/,
    '1:': /such as/,
    '-3': /“-”/,
  });
});

test('names are trimmed and counted in code points, and never cut', () => {
  assertReads(parseMarkerName, '🎬'.repeat(60), [` ${'🎬'.repeat(60)}\u3000`]);
  assertRefuses(parseMarkerName, {
    ['x'.repeat(61)]: /61 characters.*60/,
    '  ': /Enter a name/,
    '\u200b': /Enter a name/,
    'a\0b': /Character 2/,
    '🎬\ud83c': /Character 2/,
  });
});

test('line breaks in a note become LF', () => {
  assertReads(parseNote, ' a\nb\t', [' a\r\nb\t', ' a\rb\t', ' a\u2028b\t']);
});

test('a position must exist in its bar and in the project', () => {
  const timeline = timelineOf({ meter: ['1 4/4', '3 7/8'] });
  const read = (position: string) => readPosition(draftPosition(at(position)), timeline);
  assert.deepEqual(read('3.7.239').position, at('3.7.239'));
  assert.equal(read('3.2.240').errors.tick, 'Bar 3 is in 7/8, so ticks run 0–239.');
  assert.equal(read('2.5').errors.beat, 'Bar 2 is in 4/4, which has no beat 5.');
  assert.equal(read('9').errors.bar, 'This project has bars 1–8.');
});

test('a typed time lands on the nearest tick, and is refused past the end', () => {
  const timeline = timelineOf();
  const land = (time: string) =>
    readPosition(withTypedTime(draftPosition(at('1')), time, timeline), timeline);
  assert.deepEqual(land('4,7504').position, at('3.2.240'));
  assert.equal(land('16').position, undefined);
  assert.match(land('16').errors.time ?? '', /before the end, 0:00:16.000/);
});

test('a bar range fills an empty end, and must run forwards', () => {
  assert.equal(parseBarRange('', ' ', 8).value, null);
  assert.deepEqual(parseBarRange('3', '', 8).value, { first: 3, last: 8 });
  assert.match(parseBarRange('5', '2', 8).error ?? '', /before it starts/);
});

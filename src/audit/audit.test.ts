import assert from 'node:assert/strict';
import { test } from 'node:test';

import { timelineOf } from '../../test/support/projects';
import { auditTimeline } from './audit';

type Shorthand = Parameters<typeof timelineOf>[0];
const issuesOf = (project: Shorthand) => auditTimeline(timelineOf(project)).issues;
const found = (project: Shorthand) =>
  issuesOf(project).map((issue) => `${issue.ruleId} ${issue.severity} ${issue.eventId}`);

test('a sound project has no issues', () => {
  assert.deepEqual(found({ markers: [['1'], ['8.4.479']] }), []);
});

test('A1, A4 and A5 find a damaged foundation', () => {
  assert.deepEqual(found({ tempo: ['3 60'], meter: ['2 3/4', '5 4/3'] }), [
    'A1 fail null',
    'A4 fail null',
    'A5 fail m2',
  ]);
});

test('A2: 20 and 400 warn, 40 and 300 pass', () => {
  const severities = [19.99, 20, 39.99, 40, 300, 300.01, 400, 400.01].map(
    (bpm) => issuesOf({ tempo: [`1 ${bpm}`] })[0]?.severity ?? 'pass',
  );
  assert.deepEqual(severities, [
    'fail',
    'warning',
    'warning',
    'pass',
    'pass',
    'warning',
    'warning',
    'fail',
  ]);
});

test('A3 fails each tempo and meter on a shared tick, and warns of each marker', () => {
  assert.deepEqual(
    found({
      tempo: ['1 120', '2 60', '2 90'],
      meter: ['1 4/4', '6 3/4', '6 5/8'],
      markers: [['7'], ['7']],
    }),
    ['A3 fail t2', 'A3 fail t3', 'A3 fail m2', 'A3 fail m3', 'A3 warning c1', 'A3 warning c2'],
  );
});

test('A3 compares where events sound', () => {
  assert.deepEqual(found({ meter: ['1 3/4'], tempo: ['1 120', '5.4 90', '6 100'] }), [
    'A3 fail t2',
    'A3 fail t3',
    'A6 fail t2',
  ]);
});

test('A6: the end line is outside, and an event fails once for both reasons', () => {
  assert.deepEqual(found({ bars: 4, meter: ['1 3/4', '5 4/4'], markers: [['4.4']] }).sort(), [
    'A6 fail c1',
    'A6 fail m2',
  ]);
});

test('A6 says what strands an event and where it now sounds', () => {
  const markers = [
    ['3.4', 'Door slam'],
    ['5.2.240', 'Cut'],
  ];
  assert.deepEqual(
    issuesOf({ meter: ['1 3/4', '5 7/8'], markers }).map(({ message }) => message),
    [
      'Door slam is on beat 4, but bar 3 is in 3/4. It now sounds at 4.1.0.',
      'Cut is on tick 240 of beat 2, but bar 5 is in 7/8, where a beat ends at tick 239. It now sounds at 5.3.0.',
    ],
  );
});

test('A3 does not advise deleting the tempo that a ramp arrives at', () => {
  assert.match(
    issuesOf({ tempo: ['1 120 linear', '5 60', '5 120'] })[0]!.message,
    /a tick earlier/,
  );
  assert.match(issuesOf({ tempo: ['1 120', '5 60', '5 120'] })[0]!.message, /move or delete one/);
});

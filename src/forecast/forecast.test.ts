import assert from 'node:assert/strict';
import { test } from 'node:test';

import { changePpq } from '@/project/rescale';
import { buildTimeline } from '@/timing/timeline';

import { timelineOf } from '../../test/support/projects';
import { consequences } from './consequences';
import type { Remark } from './remark';
import { deletionReport } from './reports';
import { tempoRemarks } from './tempoRemarks';

const texts = (remarks: Remark[]) => remarks.map(({ text }) => text);
const markers = [['2'], ['3.2.240'], ['6'], ['8']];

test('an odd bar strands one marker and shifts those from there on', () => {
  const after = timelineOf({ markers, meter: ['1 4/4', '3 7/8', '4 4/4'] });
  assert.deepEqual(texts(consequences(timelineOf({ markers }), after)), [
    '1 event will be stranded on a beat or tick that the bar no longer has.',
    '3 markers will shift in time, by up to 250 ms.',
    'The duration becomes 0:00:15.750, from 0:00:16.000.',
  ]);
});

test('shortening counts only the events that it newly leaves outside', () => {
  const remarks = consequences(timelineOf({ markers, bars: 7 }), timelineOf({ markers, bars: 2 }));
  assert.equal(texts(remarks)[0], '2 events will be left past the end.');
});

test('a coarser PPQ counts what moves and what collides', () => {
  const before = timelineOf({ markers: [['1.4.479'], ['2']] });
  assert.deepEqual(texts(consequences(before, buildTimeline(changePpq(before.doc, 24)))), [
    '1 event will move to the nearest tick.',
    '2 events will share a position: Cue and Cue at 2.1.0.',
    '1 marker will shift in time, by 1 ms.',
    'The duration stays 0:00:16.000.',
  ]);
});

test('a ramp says where it goes and how long it takes, or that it holds', () => {
  const timeline = timelineOf({ tempo: ['1 120 linear', '5 60 linear'] });
  assert.deepEqual(texts(tempoRemarks(timeline, 't1')), [
    'This ramp slows to 60 BPM at 5.1.0 and takes 11.090 s.',
  ]);
  assert.match(
    texts(tempoRemarks(timeline, 't2')).join(' '),
    /The ramp from 1.1.0 slows.*this one holds/,
  );
});

test('the tempo is also given in the felt beat', () => {
  const felt = (meter: string) =>
    texts(tempoRemarks(timelineOf({ meter: [`1 ${meter}`] }), 't1'))[0];
  assert.equal(felt('6/8'), 'In 6/8, that is 80 dotted quarter notes a minute.');
  assert.equal(felt('2/2'), 'In 2/2, that is 60 half notes a minute.');
  assert.equal(felt('7/8'), 'In 7/8, that is 240 eighth notes a minute.');
  assert.equal(felt('3/4'), undefined);
});

test('a meter that pushes the end of a rit. past its a tempo says that the ramp changes', () => {
  const tempo = ['1 120', '3 120 linear', '4.4.479 60', '5 120'];
  const after = timelineOf({ tempo, meter: ['1 4/4', '4 3/4', '5 4/4'] });
  assert.equal(
    texts(consequences(timelineOf({ tempo }), after))[1],
    'The ramp from 3.1.0 will lead to 120 BPM, and no longer to 60 BPM.',
  );
});

test('a delete reports what it stranded and shifted', () => {
  const project = { markers: [['5.4'], ['7']], meter: ['1 3/4', '5 4/4'] };
  const before = timelineOf(project);
  assert.equal(
    deletionReport(before.meter[1]!, before, timelineOf({ ...project, meter: ['1 3/4'] })),
    'Deleted 4/4 at 5.1.0. That stranded 1 event. 1 marker shifted in time, by 1.000 s.',
  );
});

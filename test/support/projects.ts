import { rankAsListed } from '@/project/order';
import type { Category, Curve, ProjectDocument } from '@/project/records';
import { buildBarGrid } from '@/timing/barGrid';
import { buildTimeline } from '@/timing/timeline';

export function at(position: string) {
  const [bar = 1, beat = 1, tick = 0] = position.split('.').map(Number);
  return { bar, beat, tick };
}

/**
 * A project in shorthand: tempo `'5.1.0 60 linear'`, meter `'3 7/8'`, marker
 * `['3.2.240', name, note, category]`. Ids are t1, m1, c1 and so on, in the order given.
 */
export function projectOf({
  name = 'Reel 3',
  bars = 8,
  ppq = 480,
  tempo = ['1 120'],
  meter = ['1 4/4'],
  markers = [] as string[][],
} = {}): ProjectDocument {
  const record = (prefix: string, index: number) => ({
    id: prefix + (index + 1),
    projectId: 'p',
    rank: 0,
  });
  const meters = meter
    .map((text, index) => {
      const [bar = 1, numerator = 4, denominator = 4] = text.split(/[ /]/).map(Number);
      return { ...record('m', index), bar, numerator, denominator };
    })
    .sort((a, b) => a.bar - b.bar);
  const tempi = tempo.map((text, index) => {
    const [position = '', bpm, curve = 'hold'] = text.split(' ');
    return { ...record('t', index), ...at(position), bpm: Number(bpm), curve: curve as Curve };
  });
  const cues = markers.map(([position = '', name = 'Cue', note = '', category = 'hit'], index) => ({
    ...record('c', index),
    ...at(position),
    name,
    note,
    category: category as Category,
  }));
  const grid = buildBarGrid(meters, ppq);
  const moment = '2027-01-07T00:00:00.000Z';
  return {
    project: {
      id: 'p',
      name,
      revisionOf: null,
      revisionLabel: 'r1',
      lengthBars: bars,
      ppq,
      createdAt: moment,
      updatedAt: moment,
    },
    tempo: rankAsListed(tempi, grid),
    meter: rankAsListed(meters, grid),
    markers: rankAsListed(cues, grid),
  };
}

export const timelineOf = (shorthand?: Parameters<typeof projectOf>[0]) =>
  buildTimeline(projectOf(shorthand));

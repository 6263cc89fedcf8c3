import * as fc from 'fast-check';

import { parseNote } from '@/input/text';
import {
  putMarker,
  putMeter,
  putMeterForOneBar,
  putTempo,
  putTempoAfterRamp,
  removeEvent,
} from '@/project/eventEdits';
import { DENOMINATORS, PPQ_CHOICES } from '@/project/limits';
import { CATEGORIES, CURVES, type IdSource, type ProjectDocument } from '@/project/records';
import { applySetup, renameProject } from '@/project/setup';

import { at, projectOf } from './projects';

fc.configureGlobal({ seed: 20270107, numRuns: 150 });

const whole = (min: number, max: number) => fc.integer({ min, max });
const bpm = whole(2000, 40000).map((hundredths) => hundredths / 100);
const curve = fc.constantFrom(...CURVES);
const category = fc.constantFrom(...CATEGORIES);
const ppq = fc.constantFrom(...PPQ_CHOICES);
const meter = { numerator: whole(1, 9), denominator: fc.constantFrom(...DENOMINATORS) };

// Few places and no regard for the meter, so shared, stranded and outlying events are common.
const position = fc
  .tuple(whole(1, 12), whole(1, 4), fc.oneof(fc.constant(0), whole(0, 30)))
  .map((parts) => parts.join('.'));

const awkward = fc.constantFrom(...`",;'\t\n =+-@.07/:%e`, 'TRUE', 'Mar', '\ufeff', 'שלום', '🎬');
export const anyText = fc
  .string({ unit: fc.oneof(awkward, fc.string({ unit: 'binary', maxLength: 2 })), maxLength: 8 })
  .filter((text) => parseNote(text).value === text);

export const anyProject = fc
  .record({
    bars: whole(1, 14),
    ppq,
    opening: fc.record({ bpm, curve, ...meter }),
    tempo: fc.array(fc.tuple(position, bpm, curve), { maxLength: 8 }),
    meters: fc.array(fc.record({ bar: whole(1, 12), ...meter }), { maxLength: 4 }),
    markers: fc.array(fc.tuple(position, anyText, anyText, category), { maxLength: 6 }),
  })
  .map(({ opening, tempo, meters, ...rest }) =>
    projectOf({
      ...rest,
      tempo: [['1', opening.bpm, opening.curve], ...tempo].map((parts) => parts.join(' ')),
      meter: [{ ...opening, bar: 1 }, ...meters].map(
        (m) => `${m.bar} ${m.numerator}/${m.denominator}`,
      ),
    }),
  );

const EDIT_KINDS = [
  'tempo',
  'aTempo',
  'meter',
  'oneBar',
  'marker',
  'remove',
  'setup',
  'rename',
] as const;

/** Any edit that a screen can make. `pick` chooses an existing event, or a new one when out of range. */
export const anyEdit = fc
  .record({
    kind: fc.constantFrom(...EDIT_KINDS),
    pick: whole(0, 8),
    position,
    bpm,
    curve,
    ppq,
    category,
    text: anyText,
    ...meter,
  })
  .map(({ kind, pick, position, bpm, curve, ppq, category, text, numerator, denominator }) => {
    const place = at(position);
    return (doc: ProjectDocument, newId: IdSource) => {
      const idIn = (events: readonly { id: string }[]) => events[pick]?.id ?? newId();
      const tempo = () => ({ id: idIn(doc.tempo), ...place, bpm, curve });
      const meter = () => ({ id: idIn(doc.meter), bar: place.bar, numerator, denominator });
      return {
        tempo: () => putTempo(doc, tempo()),
        aTempo: () => putTempoAfterRamp(doc, tempo()),
        meter: () => putMeter(doc, meter()),
        oneBar: () => putMeterForOneBar(doc, meter(), newId()),
        marker: () =>
          putMarker(doc, { id: idIn(doc.markers), ...place, name: text, category, note: text }),
        remove: () => removeEvent(doc, idIn([...doc.markers, ...doc.meter, ...doc.tempo])),
        setup: () =>
          applySetup(
            doc,
            { name: 'Reel', lengthBars: place.bar, ppq, bpm, numerator, denominator },
            newId,
          ),
        rename: () => renameProject(doc, `Reel ${text}`),
      }[kind]();
    };
  });

import type { ReactNode } from 'react';

import { draftPosition, readPosition, withTypedTime, type PositionDraft } from '@/input/position';
import type { Position } from '@/project/records';
import { absTickOf, lastPositionOfBar, positionAt } from '@/timing/barGrid';
import { nearestBeat } from '@/timing/queries';
import { secondsAt } from '@/timing/tempoCurve';
import type { MarkerEntry, TempoEntry, Timeline } from '@/timing/timeline';
import { toMillis, type AbsTick } from '@/timing/units';
import { formatClock, formatPosition } from '@/wording/numbers';

import { Button } from '../primitives/Button';
import { Field, InputField, PillsField } from '../primitives/Field';
import { Text } from '../primitives/Text';

interface PositionFieldProps {
  /** As it will be after Save, so that the time shown is the time that results. */
  readonly timeline: Timeline;
  /** The stored event, if there is one. */
  readonly entry: TempoEntry | MarkerEntry | undefined;
  readonly value: PositionDraft;
  readonly onChange: (value: PositionDraft) => void;
  readonly canTypeTime?: boolean;
}

function distanceFromBeat(timeline: Timeline, absTick: AbsTick): string {
  const beat = nearestBeat(timeline, absTick);
  if (beat.absTick === absTick) return 'On the beat';
  const millis = toMillis(Math.abs(beat.offset)) || 'Under 1';
  const position = formatPosition(positionAt(timeline.grid, beat.absTick));
  return `${millis} ms ${beat.offset > 0 ? 'after' : 'before'} the beat at ${position}`;
}

export function PositionField({
  timeline,
  entry,
  value,
  onChange,
  canTypeTime,
}: PositionFieldProps): ReactNode {
  const { grid, curve, doc } = timeline;
  const { meter, errors, position } = readPosition(value, timeline);
  const beats = Array.from({ length: meter.numerator }, (_, index) => index + 1);
  const time = position && formatClock(secondsAt(curve, absTickOf(grid, position)));
  const hint = position && distanceFromBeat(timeline, absTickOf(grid, position));
  const change = (part: Partial<PositionDraft>): void =>
    onChange({ ...value, ...part, time: null });

  function offer(mended: Position, reason: string): ReactNode {
    if (mended.bar > doc.project.lengthBars) return null;
    return (
      <Button
        look="tinted"
        label={`Use ${formatPosition(mended)}, ${reason}`}
        onPress={() => onChange(draftPosition(mended))}
      />
    );
  }

  return (
    <>
      {entry?.stranded && offer(positionAt(grid, entry.absTick), 'where it sounds')}
      {entry?.stranded && offer(lastPositionOfBar(grid, entry.event.bar), 'the end of its bar')}
      <InputField
        label="Bar"
        kind="whole"
        value={value.bar}
        onChange={(bar) => change({ bar })}
        error={errors.bar}
      />
      <PillsField
        label="Beat"
        // A beat that the bar lacks stays on show until another is chosen.
        options={value.beat > meter.numerator ? [...beats, value.beat] : beats}
        chosen={value.beat}
        onPress={(beat) => change({ beat })}
        error={errors.beat}
      />
      <InputField
        label="Tick"
        kind="whole"
        unit={`0–${meter.ticksPerBeat - 1}`}
        value={value.tick}
        onChange={(tick) => change({ tick })}
        error={errors.tick}
      />
      {canTypeTime ? (
        <InputField
          label="Time"
          kind="time"
          placeholder="m:ss.mmm"
          value={value.time ?? time ?? ''}
          onChange={(typed) => onChange(withTypedTime(value, typed, timeline))}
          hint={value.time === null ? hint : `Lands on ${time} · ${hint}`}
          error={errors.time}
        />
      ) : (
        <Field label="Time" hint={hint}>
          <Text>{time ?? '–'}</Text>
        </Field>
      )}
    </>
  );
}

export const CURVES = ['hold', 'linear'] as const;
export type Curve = (typeof CURVES)[number];

export const CATEGORIES = ['transition', 'hit', 'dialogue', 'editorial', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

/** In the order they take on a shared tick. */
export const EVENT_KINDS = ['meter', 'tempo', 'marker'] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

/** A place as it is written. Bars and beats count from 1, ticks from 0. */
export interface Position {
  readonly bar: number;
  readonly beat: number;
  readonly tick: number;
}

export const OPENING: Position = { bar: 1, beat: 1, tick: 0 };

export interface Meter {
  readonly numerator: number;
  readonly denominator: number;
}

export interface Project {
  readonly id: string;
  readonly name: string;
  /** The id of the family's r1, which may since have been deleted. */
  readonly revisionOf: string | null;
  readonly revisionLabel: string;
  readonly lengthBars: number;
  readonly ppq: number;
  readonly createdAt: string;
  readonly updatedAt: string;
}

interface EventRecord {
  readonly id: string;
  readonly projectId: string;
  /** Orders events of one kind that share a tick. Stored, but never shown or exported. */
  readonly rank: number;
}

export interface TempoEvent extends EventRecord, Position {
  readonly bpm: number;
  readonly curve: Curve;
}

export interface MeterEvent extends EventRecord, Meter {
  readonly bar: number;
}

export interface Marker extends EventRecord, Position {
  readonly name: string;
  readonly category: Category;
  readonly note: string;
}

export type ProjectEvent = TempoEvent | MeterEvent | Marker;

/** What an editor decides about an event. */
export type EventValues<E extends ProjectEvent> = Omit<E, 'projectId' | 'rank'>;

/**
 * A project with all its events. Each list is in written order (see `order.ts`), and an edit keeps
 * the very objects it does not change, which is how storage finds the rows to write.
 */
export interface ProjectDocument {
  readonly project: Project;
  readonly tempo: readonly TempoEvent[];
  readonly meter: readonly MeterEvent[];
  readonly markers: readonly Marker[];
}

export type IdSource = () => string;

/** Gives the present moment as an ISO string. */
export type Clock = () => string;

export function positionOf(event: Position | { readonly bar: number }): Position {
  return 'beat' in event ? event : { bar: event.bar, beat: 1, tick: 0 };
}

/** Returns the record itself when the changes change nothing. */
export function withChanges<T extends object>(record: T, changes: Partial<T>): T {
  const keys = Object.keys(changes) as (keyof T)[];
  return keys.every((key) => record[key] === changes[key]) ? record : { ...record, ...changes };
}

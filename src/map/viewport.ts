import type { Timeline } from '@/timing/timeline';
import type { AbsTick, Ticks } from '@/timing/units';

/** The stretch of the piece that the user has chosen, as fractions of its length. */
export interface Zoom {
  readonly start: number;
  readonly share: number;
}

export const WHOLE_PIECE: Zoom = { start: 0, share: 1 };

/** Room at each side, so that the first and last points are whole and can be touched. */
export const SIDE_MARGIN = 16;

const WIDEST_BEAT = 160;

/** A zoom laid over a width in points. */
export interface Viewport {
  readonly width: number;
  /** The tick at the left margin. */
  readonly startTick: AbsTick;
  readonly ticksPerPoint: Ticks;
}

export function innerWidth(width: number): number {
  return Math.max(1, width - 2 * SIDE_MARGIN);
}

export function viewportOf(zoom: Zoom, endTick: AbsTick, width: number): Viewport {
  return {
    width,
    startTick: zoom.start * endTick,
    ticksPerPoint: (zoom.share * endTick) / innerWidth(width),
  };
}

export function xOf(viewport: Viewport, absTick: AbsTick): number {
  return SIDE_MARGIN + (absTick - viewport.startTick) / viewport.ticksPerPoint;
}

export function tickAtX(viewport: Viewport, x: number): AbsTick {
  return viewport.startTick + (x - SIDE_MARGIN) * viewport.ticksPerPoint;
}

/** The part of the piece that is on screen, margins included. */
export function visibleTicks(
  viewport: Viewport,
  endTick: AbsTick,
): { start: AbsTick; end: AbsTick } {
  return {
    start: Math.max(0, tickAtX(viewport, 0)),
    end: Math.min(endTick, tickAtX(viewport, viewport.width)),
  };
}

/** Zooming stops once the piece's shortest beat is comfortably wide. */
export function smallestShare({ grid, endTick }: Timeline, width: number): number {
  const shortestBeat = grid.reduce((least, span) => Math.min(least, span.ticksPerBeat), Infinity);
  return Math.min(1, (shortestBeat * innerWidth(width)) / WIDEST_BEAT / endTick);
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Moves later by a number of screens, or earlier by a negative one. */
export function panned({ start, share }: Zoom, screens: number): Zoom {
  return { start: clamp(start + screens * share, 0, 1 - share), share };
}

/** Magnifies about `pivot`, a fraction of the way across the screen, which stays put. */
export function magnified(zoom: Zoom, factor: number, pivot: number, minShare: number): Zoom {
  const share = clamp(zoom.share / factor, minShare, 1);
  return panned({ start: zoom.start + pivot * zoom.share, share }, -pivot);
}

export function centredOn(place: number, share: number): Zoom {
  return panned({ start: place, share }, -0.5);
}

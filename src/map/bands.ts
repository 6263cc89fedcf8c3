/** Each lane of labels is a full touch target high. */
export const LANE_HEIGHT = 44;
export const LABEL_HEIGHT = 26;
const RULER_HEIGHT = 22;
const PLOT_PADDING = 14;

/** The Map from top to bottom: marker lanes, the tempo plot, the meter lane, the ruler. */
export interface Bands {
  readonly markerLanes: number;
  readonly plotTop: number;
  readonly plotBottom: number;
  readonly meterTop: number;
  readonly rulerTop: number;
}

export function bandsOf(height: number, markerCount: number): Bands {
  const rulerTop = height - RULER_HEIGHT;
  const meterTop = rulerTop - LANE_HEIGHT;
  const lanesThatFit = Math.max(1, Math.floor((0.4 * meterTop) / LANE_HEIGHT));
  const markerLanes = Math.min(lanesThatFit, markerCount, 4);
  return {
    markerLanes,
    plotTop: Math.max(markerLanes * LANE_HEIGHT, 0.1 * meterTop) + PLOT_PADDING,
    plotBottom: meterTop - PLOT_PADDING,
    meterTop,
    rulerTop,
  };
}

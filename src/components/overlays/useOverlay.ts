import { createContext, use } from 'react';

export interface OverlayControl {
  readonly isTop: boolean;
  /** It has been up for longer than the second half of a double tap takes to come. */
  readonly hasArrived: boolean;
  readonly isLeaving: boolean;
  /** Animates the overlay away, and then runs `next`. Only the first call counts. */
  readonly close: (next?: () => unknown) => void;
}

export const OverlayContext = createContext<OverlayControl | undefined>(undefined);

export function useOverlay(): OverlayControl {
  return use(OverlayContext)!;
}

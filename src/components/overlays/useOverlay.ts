import { createContext, use } from 'react';

export interface OverlayControl {
  readonly isTop: boolean;
  readonly isLeaving: boolean;
  /** Animates the overlay away, and then runs `next`. Only the first call counts. */
  readonly close: (next?: () => unknown) => void;
}

export const OverlayContext = createContext<OverlayControl | undefined>(undefined);

export function useOverlay(): OverlayControl {
  return use(OverlayContext)!;
}

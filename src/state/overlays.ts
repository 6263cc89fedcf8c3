import type { ReactElement } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** A sheet, menu or dialog. Later ones lie above earlier ones. */
export interface Overlay {
  readonly key: number;
  readonly content: ReactElement;
}

export interface Overlays {
  readonly store: StoreApi<{ readonly stack: readonly Overlay[] }>;
  readonly show: (content: ReactElement) => void;
  readonly remove: (key: number) => void;
}

export function createOverlays(): Overlays {
  const store: Overlays['store'] = createStore(() => ({ stack: [] as readonly Overlay[] }));
  let nextKey = 0;
  return {
    store,
    show(content) {
      const { stack } = store.getState();
      const isDoubleTap = stack.some((overlay) => overlay.content.type === content.type);
      if (!isDoubleTap) store.setState({ stack: [...stack, { key: nextKey++, content }] });
    },
    remove(key) {
      store.setState(({ stack }) => ({ stack: stack.filter((overlay) => overlay.key !== key) }));
    },
  };
}

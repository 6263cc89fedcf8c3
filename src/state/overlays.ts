import type { ReactElement } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Toasts } from './toasts';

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

export function createOverlays(toasts: Toasts): Overlays {
  const store: Overlays['store'] = createStore(() => ({ stack: [] as readonly Overlay[] }));
  let nextKey = 0;
  return {
    store,
    show(content) {
      const { stack } = store.getState();
      const isDoubleTap = stack.some((overlay) => overlay.content.type === content.type);
      if (isDoubleTap) return;
      // An old toast would cover the overlay, and its Undo would change the project under it.
      if (!toasts.store.getState().toast?.isError) toasts.dismiss();
      store.setState({ stack: [...stack, { key: nextKey++, content }] });
    },
    remove(key) {
      store.setState(({ stack }) => ({ stack: stack.filter((overlay) => overlay.key !== key) }));
    },
  };
}

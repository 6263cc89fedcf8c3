import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  readonly message: string;
  readonly isError?: boolean;
  readonly onUndo?: () => void;
}

export interface ToastState {
  /** A new toast replaces the one before it. */
  readonly toast: (Toast & { readonly serial: number }) | undefined;
}

export interface Toasts {
  readonly store: StoreApi<ToastState>;
  readonly show: (toast: Toast) => void;
  readonly dismiss: () => void;
}

export function createToasts(): Toasts {
  const store = createStore<ToastState>(() => ({ toast: undefined }));
  let serial = 0;
  return {
    store,
    show: (toast) => store.setState({ toast: { ...toast, serial: ++serial } }),
    dismiss: () => store.setState({ toast: undefined }),
  };
}

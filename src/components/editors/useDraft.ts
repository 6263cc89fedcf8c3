import { useState } from 'react';

export interface Draft<T> {
  readonly draft: T;
  readonly isChanged: boolean;
  /** Makes the change handler for one field. */
  readonly set: <K extends keyof T>(field: K) => (value: T[K]) => void;
}

/** A form's values exactly as typed. */
export function useDraft<T extends object>(makeInitial: () => T): Draft<T> {
  const [initial] = useState(makeInitial);
  const [draft, setDraft] = useState(initial);
  return {
    draft,
    isChanged: JSON.stringify(draft) !== JSON.stringify(initial),
    set: (field) => (value) => setDraft((current) => ({ ...current, [field]: value })),
  };
}

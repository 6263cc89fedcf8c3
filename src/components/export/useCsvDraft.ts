import { useMemo } from 'react';

import { DEFAULT_CSV_CHOICES, type CsvChoices } from '@/export/exportFile';
import { parseBarRange } from '@/input/barRange';

import { useDraft, type Draft } from '../editors/useDraft';

type CsvValues = Omit<CsvChoices, 'bars'> & { readonly firstBar: string; readonly lastBar: string };

export interface CsvDraft extends Draft<CsvValues> {
  /** Undefined while the bar range is invalid. */
  readonly choices: CsvChoices | undefined;
  readonly rangeError: string | undefined;
}

/** The sheet's choices. They start afresh each time it opens. */
export function useCsvDraft(lengthBars: number): CsvDraft {
  const form = useDraft<CsvValues>(() => ({ ...DEFAULT_CSV_CHOICES, firstBar: '', lastBar: '' }));
  const { draft } = form;
  const reading = useMemo(() => {
    const { value: bars, error } = parseBarRange(draft.firstBar, draft.lastBar, lengthBars);
    return { choices: bars === undefined ? undefined : { ...draft, bars }, rangeError: error };
  }, [draft, lengthBars]);
  return { ...form, ...reading };
}

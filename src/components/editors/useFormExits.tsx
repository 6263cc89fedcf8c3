import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { useApp } from '@/state/app';

import { Confirm } from '../overlays/Confirm';
import { useOverlay } from '../overlays/useOverlay';

/** Resolves to whether the write was saved. */
export type Write = () => Promise<boolean>;

interface FormExits {
  /** Asks before changes are dropped. Undefined while there are none. */
  readonly askToDiscard: (() => void) | undefined;
  /** Closes once the write is saved. After a failure the form stays, with all that was typed. */
  readonly closingAfter: (write: Write | undefined) => (() => Promise<void>) | undefined;
}

export function useFormExits(isChanged: boolean): FormExits {
  const { overlays } = useApp();
  const { close } = useOverlay();
  const isCommitted = useRef(false);

  function askToDiscard(): void {
    if (isCommitted.current) return;
    Keyboard.dismiss();
    overlays.show(
      <Confirm
        title="Discard your changes?"
        message="They have not been saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        onConfirm={close}
      />,
    );
  }

  async function writeOnce(write: Write): Promise<void> {
    if (isCommitted.current) return;
    isCommitted.current = true;
    // The keyboard would hide the toast of a failed write.
    Keyboard.dismiss();
    if (await write()) close();
    else isCommitted.current = false;
  }

  return {
    askToDiscard: isChanged ? askToDiscard : undefined,
    closingAfter: (write) => write && (() => writeOnce(write)),
  };
}

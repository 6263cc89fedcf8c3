import { useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import type { DeliveryOutcome, ShareAnchor } from '@/export/delivery';
import type { ExportFile } from '@/export/exportFile';
import { useApp } from '@/state/app';
import type { Toast } from '@/state/toasts';
import { DOUBLE_TAP_MS } from '@/theme/metrics';

import { Button } from '../primitives/Button';

const TOASTS: Record<DeliveryOutcome, Toast> = {
  shared: { message: 'The file was shared.' },
  cancelled: { message: 'Sharing was cancelled. Nothing was sent.' },
  closed: { message: 'Sharing closed. If you chose a destination, look for the file there.' },
  unavailable: { message: 'This device cannot share files.', isError: true },
  writeFailed: {
    message: 'The file could not be written. Check your free space and try again.',
    isError: true,
  },
  shareFailed: { message: 'The file could not be shared. Try again.', isError: true },
};

export function ShareButton({ file }: { readonly file: ExportFile | undefined }): ReactNode {
  const { deliver, toasts } = useApp();
  const frame = useRef<View>(null);
  const lastTap = useRef<{ file: ExportFile; time: number }>(undefined);

  async function share(chosen: ExportFile): Promise<void> {
    // A share can end before the second half of a double tap arrives.
    const time = performance.now();
    if (lastTap.current?.file === chosen && time - lastTap.current.time < DOUBLE_TAP_MS) return;
    lastTap.current = { file: chosen, time };
    Keyboard.dismiss();
    const anchor = await new Promise<ShareAnchor>((resolve) => {
      frame.current?.measureInWindow((x, y, width, height) => resolve({ x, y, width, height }));
    });
    toasts.show(TOASTS[await deliver(chosen, anchor)]);
  }

  return (
    <View ref={frame} collapsable={false}>
      <Button label="Share" icon="share" onPress={file && (() => share(file))} />
    </View>
  );
}

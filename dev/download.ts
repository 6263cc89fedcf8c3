import type { FileWriter, Sharer } from '@/export/delivery';

export type ExportFault = 'unavailable' | 'write' | 'share' | 'cancel';

let fault: ExportFault | undefined;
let lastUrl: string | undefined;

/** Makes exports end in one of the ways a phone's can. With no argument, they work again. */
export function failExports(next?: ExportFault): void {
  fault = next;
}

export const blobWriter: FileWriter = {
  async write(_name, text) {
    if (fault === 'write') throw new Error('The write was told to fail');
    if (lastUrl) URL.revokeObjectURL(lastUrl);
    lastUrl = URL.createObjectURL(new Blob([text]));
    return lastUrl;
  },
};

/** A download where the share sheet would be. */
export const downloader: Sharer = {
  isAvailable: async () => fault !== 'unavailable',
  async share(href, { name }) {
    if (fault === 'share') throw new Error('The share was told to fail');
    if (fault === 'cancel') return 'cancelled';
    Object.assign(document.createElement('a'), { href, download: name }).click();
    // A page is not told whether its download was kept.
    return 'closed';
  },
};

import type { ExportFile } from './exportFile';

export interface FileWriter {
  /** Writes UTF-8 text in place of any earlier export, and resolves to the file's address. */
  write(name: string, text: string): Promise<string>;
}

/** Where a tablet's share popover points, in window coordinates. */
export interface ShareAnchor {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

/** `closed`: the share sheet went away and the system does not say whether anything was sent. */
export type ShareOutcome = 'shared' | 'cancelled' | 'closed';

export interface Sharer {
  isAvailable(): Promise<boolean>;
  share(uri: string, file: ExportFile, anchor: ShareAnchor): Promise<ShareOutcome>;
}

export type DeliveryOutcome = ShareOutcome | 'unavailable' | 'writeFailed' | 'shareFailed';

export type Deliver = (file: ExportFile, anchor: ShareAnchor) => Promise<DeliveryOutcome>;

/** A call made while a share is open joins it: Android throws on a second share sheet. */
export function createDelivery(writer: FileWriter, sharer: Sharer): Deliver {
  let underWay: Promise<DeliveryOutcome> | undefined;

  const writeAndShare: Deliver = async (file, anchor) => {
    if (!(await sharer.isAvailable())) return 'unavailable';
    const uri = await writer.write(file.name, file.text).catch(() => undefined);
    return uri === undefined ? 'writeFailed' : sharer.share(uri, file, anchor);
  };

  return (file, anchor) =>
    (underWay ??= writeAndShare(file, anchor)
      .catch((): DeliveryOutcome => 'shareFailed')
      .finally(() => (underWay = undefined)));
}

import type { FileWriter, Sharer } from '@/export/delivery';
import type { Clock, IdSource } from '@/project/records';
import type { Storage } from '@/storage/repository';

/** All that the app needs from the device. An entry point hands these in. */
export interface Services {
  readonly openStorage: () => Promise<Storage>;
  readonly fileWriter: FileWriter;
  readonly sharer: Sharer;
  readonly newId: IdSource;
  readonly now: Clock;
}

export const systemClock: Clock = () => new Date().toISOString();

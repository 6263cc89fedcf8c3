import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { FileWriter, Sharer } from '@/export/delivery';

export const cacheFileWriter: FileWriter = {
  async write(name, text) {
    // Cleared now and not after sharing, when the receiving app may still be reading.
    const folder = new Directory(Paths.cache, 'exports');
    if (folder.exists) folder.delete();
    folder.create();
    const file = new File(folder, name);
    file.write(text);
    return file.uri;
  },
};

export const systemSharer: Sharer = {
  isAvailable: isAvailableAsync,
  async share(uri, { name, mimeType, uti }, anchor) {
    await shareAsync(uri, { mimeType, UTI: uti, dialogTitle: name, anchor });
    // expo-sharing resolves alike whether the file was sent or the sheet was cancelled.
    return 'closed';
  },
};

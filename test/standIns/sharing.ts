import type { ShareOutcome } from '@/export/delivery';

export function memoryFileWriter({ fails = false } = {}) {
  const files = new Map<string, string>();
  return {
    files,
    async write(name: string, text: string) {
      if (fails) throw new Error('The disk is full');
      files.set(`memory:${name}`, text);
      return `memory:${name}`;
    },
  };
}

export function scriptedSharer(script: ShareOutcome | 'throws' | 'unavailable') {
  const shared: string[] = [];
  return {
    shared,
    isAvailable: async () => script !== 'unavailable',
    async share(uri: string) {
      shared.push(uri);
      if (script === 'throws' || script === 'unavailable') throw new Error('No share sheet');
      return script;
    },
  };
}

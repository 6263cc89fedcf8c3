import type { Project } from '@/project/records';
import { nameWithoutRevision } from '@/project/revisions';

const MAX_NAME_BYTES = 120;
const MAX_REVISION_LENGTH = 8;

// A combining mark stays with its letter; after an emoji it goes with the emoji.
const WORD = /(?:\p{L}\p{M}*|\p{N})+/gu;
const CHARACTER = /.\p{M}*/gu;

export function byteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** The words of the text joined by hyphens, in as many whole characters as fit. */
function slug(text: string, maxBytes: number): string {
  const hyphenated = text.normalize('NFC').match(WORD)?.join('-') ?? '';
  let fitted = '';
  for (const character of hyphenated.match(CHARACTER) ?? []) {
    if (byteLength(fitted + character) > maxBytes) break;
    fitted += character;
  }
  return fitted.replace(/-$/, '');
}

/** `Reel-3-r2-480ppq.csv`. The fixed ending also keeps Windows' reserved names from arising. */
export function exportFileName(
  project: Project,
  extension: 'csv' | 'json',
  signs: readonly string[] = [],
): string {
  const revision = slug(project.revisionLabel, MAX_REVISION_LENGTH);
  const ending = `-${[revision, `${project.ppq}ppq`, ...signs].join('-')}.${extension}`;
  const stem = slug(nameWithoutRevision(project.name), MAX_NAME_BYTES - byteLength(ending));
  return (stem || 'Project') + ending;
}

import { MAX_MARKER_NAME, MAX_NOTE, MAX_PROJECT_NAME } from '@/project/limits';

import type { Parsed } from './parsed';

// Control codes and halves of a surrogate pair do not survive storage, UTF-8 or a spreadsheet.
const UNSTORABLE = /(?![\t\n])[\p{Cc}\p{Cs}]/u;

const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}]/u;

export function withUnixLineBreaks(text: string): string {
  return text.replace(/\r\n|[\r\v\f\u0085\u2028\u2029]/g, '\n');
}

function checkText(value: string, maxLength: number): Parsed<string> {
  const length = [...value].length;
  if (length > maxLength) {
    return { error: `That is ${length} characters, and the limit is ${maxLength}.` };
  }
  const unstorable = value.search(UNSTORABLE);
  if (unstorable < 0) return { value };
  const place = [...value.slice(0, unstorable)].length + 1;
  return { error: `Character ${place} is a hidden code that cannot be saved. Delete it.` };
}

function parseName(typed: string, maxLength: number): Parsed<string> {
  const name = typed.trim();
  return VISIBLE.test(name) ? checkText(name, maxLength) : { error: 'Enter a name.' };
}

export function parseProjectName(typed: string): Parsed<string> {
  return parseName(typed, MAX_PROJECT_NAME);
}

export function parseMarkerName(typed: string): Parsed<string> {
  return parseName(typed, MAX_MARKER_NAME);
}

export function parseNote(typed: string): Parsed<string> {
  return checkText(withUnixLineBreaks(typed), MAX_NOTE);
}

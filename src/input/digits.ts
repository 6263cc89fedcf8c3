const DIGIT = /\p{Nd}/u;

/** Unicode lays out each script's digits as a run from 0 to 9, and some runs adjoin. */
function digitValue(digit: string): string {
  const codePoint = digit.codePointAt(0)!;
  let zero = codePoint;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
  return String((codePoint - zero) % 10);
}

/** Rewrites any script's digits, decimal marks and colons in ASCII, and trims the edges. */
export function toAsciiNumerals(typed: string): string {
  return typed
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/\p{Nd}/gu, digitValue)
    .replace(/[,，．。、٫،]/g, '.')
    .replace(/：/g, ':');
}

/** Names the first character that `stray` matches, if there is one. */
export function strayCharacterMessage(numerals: string, stray: RegExp): string | undefined {
  const character = stray.exec(numerals)?.[0];
  if (character === undefined) return undefined;
  return /\s/.test(character)
    ? 'Use digits only, with no space.'
    : `“${character}” is not a digit.`;
}

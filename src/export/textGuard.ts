// The rule is stated in docs/csv.md. It is closed on purpose and may guard a little too much.

const MONTHS =
  'jan(?:uary?)?|jän(?:ner)?|feb(?:ruary?)?|m(?:ar|arch|ärz?|rz|ay|ai)|apr(?:il)?|ju(?:n[ei]?|l[iy]?)|' +
  'aug(?:ust)?|sep(?:t|tember)?|o[ck]t(?:ober)?|nov(?:ember)?|de[cz](?:ember)?';
const WEEKDAYS =
  '(?:mon|fri|sun)(?:day)?|tue(?:sday)?|wed(?:nesday)?|thu(?:rsday)?|sat(?:urday)?|' +
  'mo(?:ntag)?|di(?:enstag)?|mi(?:ttwoch)?|do(?:nnerstag)?|fr(?:eitag)?|sa(?:mstag)?|so(?:nntag)?';

const STARTS_LIKE_A_FORMULA = "'|\\s*[-=+@－＝＋＠]";
const BOOLEAN = '\\s*(?:true|false|wahr|falsch)\\s*$';
const SHORT_PLAIN_INTEGER = '(?:0|[1-9][0-9]{0,8})$';
// A lone letter counts only after a digit: 1E5, 2027-01-07T09:00Z and 5 p, but not E2 or 12A.
const LETTER_IN_A_VALUE =
  '(?<=\\p{Nd}[\\s.,]*)[et](?=[-+\\s]*\\p{Nd})|(?<=\\p{Nd}\\s+|:[\\d.]+)[apz]';
const VALUE_WORD = `(?:${MONTHS}|${WEEKDAYS}|am|pm|eur|usd|${LETTER_IN_A_VALUE})(?!\\p{L})`;
const VALUE = `(?=(?:\\P{L}|${VALUE_WORD})*$)(?!${SHORT_PLAIN_INTEGER})\\P{Nd}*\\p{Nd}`;

const NEEDS_APOSTROPHE = new RegExp(`^(?:${STARTS_LIKE_A_FORMULA}|${BOOLEAN}|${VALUE})`, 'iu');

/** Whether a spreadsheet might run this text, or turn it into a number, date or boolean. */
export function needsApostrophe(text: string): boolean {
  return NEEDS_APOSTROPHE.test(text);
}

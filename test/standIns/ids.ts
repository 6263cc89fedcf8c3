export function countingIds(prefix = 'id') {
  let count = 0;
  return () => `${prefix}-${++count}`;
}

/** A clock that moves on a second each time it is read. */
export function tickingClock() {
  let seconds = 0;
  return () => new Date(Date.UTC(2027, 0, 8, 0, 0, ++seconds)).toISOString();
}

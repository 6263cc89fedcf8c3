const TIME = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const DAY = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const DAY_AND_YEAR = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

/** When a project was last edited, in the device's own style. */
export function formatEditedAt(isoMoment: string): string {
  const moment = new Date(isoMoment);
  // Intl throws on a damaged date, which must not take the project list down.
  if (Number.isNaN(moment.getTime())) return 'date unknown';
  if (moment.getFullYear() !== new Date().getFullYear()) return DAY_AND_YEAR.format(moment);
  return `${DAY.format(moment)}, ${TIME.format(moment)}`;
}

/** What was typed, read: either its value or a message that names what is wrong. */
export type Parsed<T> =
  | { readonly value: T; readonly error?: undefined }
  | { readonly value?: undefined; readonly error: string };

/** The values of a whole form, or undefined while any field is invalid. */
export function allValid<T extends object>(fields: { [K in keyof T]: Parsed<T[K]> }):
  T | undefined {
  const entries = Object.entries<Parsed<unknown>>(fields);
  if (entries.some(([, field]) => field.error !== undefined)) return undefined;
  return Object.fromEntries(entries.map(([name, field]) => [name, field.value])) as T;
}

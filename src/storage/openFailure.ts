import { NewerSchemaError } from './schema';

export type OpenFailure = 'newerRelease' | 'openElsewhere' | 'damaged' | 'unreachable';

/** expo-sqlite gives no error codes that hold across platforms, so this reads the message. */
export function causeOfOpenFailure(error: unknown): OpenFailure {
  if (error instanceof NewerSchemaError) return 'newerRelease';
  if (/database is locked|access handle/i.test(String(error))) return 'openElsewhere';
  return /not a database|malformed|no such (table|column)/i.test(String(error))
    ? 'damaged'
    : 'unreachable';
}

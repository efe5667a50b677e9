import * as v from 'valibot';
import { logError } from '@/lib/logger';

/** Parses JSON that was stored as text, to be opened only when needed. Undefined if it is corrupt. */
export function unpack<S extends v.GenericSchema>(schema: S, text: string): v.InferOutput<S> | undefined {
  try {
    return v.parse(schema, JSON.parse(text));
  } catch (error) {
    logError(error);
    return undefined;
  }
}

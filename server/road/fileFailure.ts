import { getSystemErrorMap } from 'node:util';
import { UserError } from '../UserError';

/** A failed file operation as one plain line, such as "Cannot read a.csv: no such file or directory." */
export function fileFailure(action: 'read' | 'write', file: string, error: unknown): UserError {
  const { errno = 0, message } = error as NodeJS.ErrnoException;
  return new UserError(`Cannot ${action} ${file}: ${getSystemErrorMap().get(errno)?.[1] ?? message}.`);
}

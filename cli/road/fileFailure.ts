import { getSystemErrorMap } from 'node:util';
import { UserError } from '../UserError';
import { printable } from './words';

/** Why a file operation failed, in the system's plain words: "no such file or directory". */
export function failureReason(error: unknown): string {
  const { errno, message } = error as NodeJS.ErrnoException;
  return (errno && getSystemErrorMap().get(errno)?.[1]) || message;
}

export const fileFailure = (action: 'read' | 'write', file: string, error: unknown): UserError =>
  new UserError(printable(`Cannot ${action} ${file}: ${failureReason(error)}.`));

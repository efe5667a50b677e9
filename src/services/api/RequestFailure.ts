/**
 * Why a call to the backend gave no usable reply.
 * - `network`: no reply, or one that broke off
 * - `timeout`: silence for longer than is allowed
 * - `cancelled`: the caller gave up
 * - `status`: a reply outside 2xx
 * - `unreadable`: a 2xx that is too large or is not what the contract says, such as a Wi-Fi login page
 */
export type FailureKind = 'network' | 'timeout' | 'cancelled' | 'status' | 'unreadable';

export interface FailureDetail {
  status?: number;
  /** The backend's own `{message}`; never an HTML body. */
  serverMessage?: string;
  retryAfterMs?: number;
}

export class RequestFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    readonly detail: FailureDetail = {},
  ) {
    super(`Request failed: ${detail.status ?? kind}`);
    this.name = 'RequestFailure';
  }
}

/** No reply came, as opposed to a reply that was no use. */
export const isLackOfSignal = (error: unknown): boolean =>
  error instanceof RequestFailure && (error.kind === 'network' || error.kind === 'timeout');

export const isNotFound = (error: unknown): boolean =>
  error instanceof RequestFailure && error.detail.status === 404;

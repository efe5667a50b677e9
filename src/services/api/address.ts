import { backendUrl } from './backendUrl';

export const urlOf = (path: string): string => backendUrl().replace(/\/+$/, '') + path;

export const incidentPath = (id: string): string => `/incidents/${encodeURIComponent(id)}`;

/** A reply's photo URL may be relative to the API. Undefined for one that is not a web address. */
export function absolutePhotoUrl(url: string): string | undefined {
  try {
    const absolute = new URL(url, urlOf('/'));
    return /^https?:$/.test(absolute.protocol) ? absolute.href : undefined;
  } catch {
    return undefined;
  }
}

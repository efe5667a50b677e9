import { NoticesReplySchema, type Notice } from '@contract/notices';
import { isNotFound } from '@/services/api/RequestFailure';
import { request } from './request';

/** Null when the backend does not offer notices, which is not the same as having none. */
export async function getNotices(signal?: AbortSignal): Promise<Notice[] | null> {
  try {
    return await request('/notices', NoticesReplySchema, { signal });
  } catch (error) {
    if (isNotFound(error)) return null;
    throw error;
  }
}

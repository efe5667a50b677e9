import { MAX_REFERENCE_BYTES } from '@contract/limits';
import { ReferenceReplySchema, type Reference } from '@contract/reference';
import { request } from './request';

export function getReference(): Promise<Reference> {
  return request('/reference', ReferenceReplySchema, { maxBytes: MAX_REFERENCE_BYTES });
}

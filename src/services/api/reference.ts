import { MAX_REFERENCE_BYTES } from '@contract/limits';
import { readReference, ServedReferenceSchema, type ReferenceReply } from '@contract/replies/reference';
import { inSlices, nextTask } from '@/lib/inSlices';
import { request } from './request';

/** Throws a RequestFailure, or UnusableReference. */
export async function getReference(): Promise<ReferenceReply> {
  const served = await request('/reference', ServedReferenceSchema, { maxBytes: MAX_REFERENCE_BYTES });
  // Parsing the JSON has taken long enough.
  await nextTask();
  return inSlices(readReference(served));
}

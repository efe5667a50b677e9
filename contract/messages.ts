import * as v from 'valibot';
import { Id, Instant, textOfAtMost } from './fields';
import { MobileNumber } from './incidents';
import { MAX_MESSAGE_LENGTH } from './limits';

/** The body of POST /incidents/{id}/messages. A message is private, and never changes a status. */
export const NewMessageSchema = v.object({
  text: v.pipe(
    textOfAtMost(MAX_MESSAGE_LENGTH, `A message can be at most ${MAX_MESSAGE_LENGTH} characters.`),
    v.regex(/\S/, 'A message cannot be empty.'),
  ),
  callbackPhone: v.optional(MobileNumber),
  writtenAt: Instant,
});

export const MessageReceiptSchema = v.object({ id: Id });

export type NewMessage = v.InferOutput<typeof NewMessageSchema>;

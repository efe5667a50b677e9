import * as v from 'valibot';
import { MAX_MESSAGE_LENGTH, MAX_MESSAGES } from '../../../contract/limits';
import { isFinal, type Progress } from '../timeline/progress';
import { RefusalSchema, TriesSchema } from './waits';

/** What the reporter has written to the control centre. It is private, and is kept with its report. */
export const OwnMessageSchema = v.object({
  /** Sent as Idempotency-Key on every attempt. */
  key: v.string(),
  /** As the operator gets it. */
  text: v.string(),
  /** As the reporter sees it, where that differs: a phrase without its English. */
  shown: v.optional(v.string()),
  /** `details`: it helps the patrol to find the vehicle. */
  kind: v.optional(v.literal('details')),
  callbackPhone: v.optional(v.string()),
  writtenAt: v.number(),
  /** How many of the timeline's steps there were then. It stands after those, whatever the clocks say. */
  afterSteps: v.number(),
  state: v.picklist(['waiting', 'sent', 'refused']),
  refusal: v.optional(RefusalSchema),
  ...TriesSchema.entries,
});

export type OwnMessage = v.InferOutput<typeof OwnMessageSchema>;
export type MessageWords = Pick<OwnMessage, 'text' | 'shown' | 'kind' | 'callbackPhone'>;
export type MessageFault = 'empty' | 'tooLong' | 'tooMany' | 'closed';

export function messageFault(
  text: string,
  { messages, progress }: { messages: readonly OwnMessage[]; progress?: Progress },
): MessageFault | undefined {
  if (progress && isFinal(progress.furthest)) return 'closed';
  if (text.trim() === '') return 'empty';
  if ([...text.trim()].length > MAX_MESSAGE_LENGTH) return 'tooLong';
  return messages.length >= MAX_MESSAGES ? 'tooMany' : undefined;
}

/** Messages go in the order in which they were written, so only the first that waits can go. */
export const nextMessage = (messages: readonly OwnMessage[]): OwnMessage | undefined =>
  messages.find(({ state }) => state === 'waiting');

import type { MessageFault } from '@/domain/outbox/messages';
import { hasDetails, isRepeat, readDetails } from '@/domain/report/followUp';
import { detailsWords, phraseWords, type Phrase } from '@/helpers/messageWords';
import { now } from '@/services/clock';
import { reportWithKey } from '@/stores/myReports';
import { currentRoad } from '@/stores/reference';
import { currentFormat } from '@/stores/settings';
import { changeTyped, typedFor } from '@/stores/typed';
import { writeMessage } from './messageActions';

/** Why it did not become a message. Whatever was typed is then still there. */
export type WritingFault = MessageFault | 'noRoom' | 'noDetails' | 'fields';

export async function sendTypedText(key: string): Promise<WritingFault | undefined> {
  const { text = '' } = typedFor(key);
  const fault = await writeMessage(key, { text });
  const latest = typedFor(key).text;
  // More may have been typed while it was being saved.
  if (!fault && latest?.startsWith(text)) await changeTyped(key, { text: latest.slice(text.length) });
  return fault;
}

export async function sendPhrase(key: string, phrase: Phrase): Promise<WritingFault | undefined> {
  const words = phraseWords(phrase, currentFormat());
  const report = reportWithKey(key);
  return report && isRepeat(report, words.text, now()) ? undefined : writeMessage(key, words);
}

export async function sendTypedDetails(key: string): Promise<WritingFault | undefined> {
  const { details, faults } = readDetails(typedFor(key).details ?? {});
  if (faults.length > 0) return 'fields';
  if (!hasDetails(details)) return 'noDetails';
  const fault = await writeMessage(key, detailsWords(details, currentRoad(), currentFormat()));
  if (!fault) await changeTyped(key, { details: undefined });
  return fault;
}

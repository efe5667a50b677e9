import {
  messageFault,
  type MessageFault,
  type MessageWords,
  type OwnMessage,
} from '@/domain/outbox/messages';
import { withClockChecked, type OwnReport } from '@/domain/outbox/ownReport';
import type { Outcome } from '@/domain/outbox/transitions';
import { NO_FAILURES } from '@/domain/outbox/waits';
import { timelineOf } from '@/domain/timeline/timeline';
import { clockCorrectionMs, now } from '@/services/clock';
import { randomId } from '@/services/device/randomId';
import { reportWithKey, updateReport, useMyReports } from '@/stores/myReports';
import { nextOutcome } from './sender';

const changeMessages = (key: string, change: (messages: OwnMessage[]) => OwnMessage[]): Promise<boolean> =>
  updateReport(key, (report) => ({ ...report, messages: change(report.messages) }));

/** One that could be neither kept nor sent. It may have arrived, so the same words go again under the same key. */
let unkept: OwnMessage | undefined;

function messageOf(words: MessageWords, report: OwnReport): OwnMessage {
  const text = words.text.trim();
  return {
    ...words,
    ...NO_FAILURES,
    key: unkept?.text === text ? unkept.key : randomId(),
    text,
    writtenAt: now(),
    afterSteps: timelineOf(report).happened.length,
    state: 'waiting',
  };
}

/** Gives nothing once the message is on disk or delivered. Otherwise the caller must keep its text. */
export async function writeMessage(
  key: string,
  words: MessageWords,
): Promise<MessageFault | 'noRoom' | undefined> {
  const report = reportWithKey(key);
  if (!report) return 'closed';
  const fault = messageFault(words.text, report);
  if (fault) return fault;

  const message = messageOf(words, report);
  const isSaved = await updateReport(key, (latest) => {
    // Its own time is already on the backend's clock, if that is known.
    const checked = withClockChecked(latest, clockCorrectionMs());
    return { ...checked, messages: [...checked.messages, message] };
  });
  const stateNow = (): string | undefined =>
    reportWithKey(key)?.messages.find((each) => each.key === message.key)?.state;
  if (!isSaved && report.receipt && stateNow() === 'waiting') await nextOutcome(key);
  unkept = isSaved || stateNow() === 'sent' ? undefined : message;
  if (!unkept) return undefined;
  await changeMessages(key, (messages) => messages.filter((each) => each.key !== message.key));
  return 'noRoom';
}

/** For one that was refused, or waits. It gives how the try went. */
export function retryMessage(key: string, messageKey: string): Promise<Outcome> {
  const again = (message: OwnMessage): OwnMessage =>
    message.state === 'sent' ||
    message.wait?.cause === 'asked' ||
    (message.key !== messageKey && message.state === 'refused')
      ? message
      : { ...message, state: 'waiting', refusal: undefined, wait: undefined };
  void changeMessages(key, (messages) => messages.map(again));
  return nextOutcome(key);
}

/** False if it has been sent, or is in flight. */
export async function deleteMessage(key: string, messageKey: string): Promise<boolean> {
  const { sending } = useMyReports.getState();
  const message = reportWithKey(key)?.messages.find((each) => each.key === messageKey);
  if (
    !message ||
    message.state === 'sent' ||
    (sending?.part === 'message' && sending.messageKey === messageKey)
  )
    return false;
  return changeMessages(key, (messages) => messages.filter((each) => each.key !== messageKey));
}

import { randomUUID } from 'node:crypto';
import { IDEMPOTENCY_HEADER, INSTALL_ID_HEADER } from '../../contract/incidents';
import { HOUR_MS } from '../../src/domain/time';
import type { Backend, Reply } from './Backend';
import { feedPath, incidentPath } from './checkIncidents';
import { checkRecord } from './departures';
import type { Say } from './Findings';
import { MESSAGE_RECEIPT } from './recordKinds';
import { jsonOf, readAs } from './replies';
import { TEST_TEXT } from './testReport';

/** Writes one message on the test report, twice under one key, and once more as another phone. */
export async function checkMessages(
  say: Say,
  backend: Backend,
  id: string,
  installId: string,
): Promise<void> {
  const mark = randomUUID();
  const body = JSON.stringify({ text: `${TEST_TEXT} ${mark}`, writtenAt: new Date().toISOString() });
  const post = (from: string, key: string): Promise<Reply> =>
    backend.call(`${incidentPath(id)}/messages`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', [INSTALL_ID_HEADER]: from, [IDEMPOTENCY_HEADER]: key },
      body,
    });

  const key = randomUUID();
  const first = checkRecord(say, 'receipt', jsonOf(await post(installId, key)), MESSAGE_RECEIPT);
  const second = readAs(MESSAGE_RECEIPT.tolerant, jsonOf(await post(installId, key)));
  if (second.id === first.id) say('ok', 'Takes a message, and stores it once for its key.');
  else say('FAIL', `${IDEMPOTENCY_HEADER} is ignored, so a lost reply doubles a message.`);

  if ((await post(randomUUID(), randomUUID())).ok) say('FAIL', 'Any phone can write as the reporter.');
  else say('ok', 'Another phone’s message is refused.');

  const publicReplies = [
    await backend.call(incidentPath(id)),
    await backend.call(feedPath(Date.now() - HOUR_MS)),
  ];
  if (publicReplies.some((reply) => JSON.stringify(jsonOf(reply)).includes(mark))) {
    say('FAIL', 'Anyone can read the message. Leave it out of public records.');
  } else {
    say('ok', 'The message is not public.');
  }
}

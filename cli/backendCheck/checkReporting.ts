import { randomUUID } from 'node:crypto';
import { IDEMPOTENCY_HEADER, INSTALL_ID_HEADER } from '../../contract/incidents';
import { TOLERATED_CLOCK_ERROR_MS } from '../../contract/limits';
import { MESSAGES_FEATURE, PHOTO_UPLOAD_FEATURE, type Reference } from '../../contract/reference';
import type { Backend } from './Backend';
import { checkIncident, feedSince, incidentOf, incidentPath } from './checkIncidents';
import { checkMessages } from './checkMessages';
import { checkRecord } from './departures';
import type { Findings, Say } from './Findings';
import { RECEIPT, type Incident, type Receipt } from './recordKinds';
import { expectSuccess, jsonOf, readAs, shortened } from './replies';
import { formOf, greyPhoto, testReport, type TestReport } from './testReport';

/** Why the app would not know its own report in the feed, or undefined if it would. */
function whyUnrecognised(listed: Incident | undefined, sent: TestReport): string | undefined {
  if (!listed) return 'The new report is not listed at once';
  const changed = [
    ...(['type', 'description'] as const).filter((field) => listed[field] !== sent[field]),
    ...(['lat', 'lng'] as const).filter((field) => listed[field].toFixed(6) !== sent[field].toFixed(6)),
  ];
  return changed.length > 0
    ? `The new report is listed with its ${changed.join(' and ')} changed`
    : undefined;
}

function sayIfExactlyOnce(say: Say, first: Receipt, second: Receipt, unrecognised?: string): void {
  const knowsKey = second.id === first.id;
  if (knowsKey) say('ok', `A repeated ${IDEMPOTENCY_HEADER} gives the first report.`);
  else
    say(
      'WARN',
      `${IDEMPOTENCY_HEADER} is ignored, so only the feed can prevent a duplicate. Reject ${second.ref} too.`,
    );

  if (!unrecognised)
    say('ok', 'The new report is listed at once, with its type, text and coordinates unchanged.');
  else if (knowsKey)
    say('WARN', `${unrecognised}, so the app cannot find it after a lost reply, and sends it again.`);
  else say('FAIL', `${unrecognised}, so a lost reply doubles it.`);
}

async function checkPhotoUpload(say: Say, backend: Backend, id: string, put: RequestInit): Promise<void> {
  const path = `${incidentPath(id)}/photos/0`;
  const replies = [await backend.call(path, put), await backend.call(path, put)];
  replies.forEach(expectSuccess);
  if (replies.every(({ body, redirectedTo }) => body.length === 0 && !redirectedTo)) {
    return say('ok', 'Takes a photo, and takes it again.');
  }
  const doubt = 'The reply has a body or was redirected';
  const { photoUrls } = await incidentOf(backend, id);
  if (photoUrls.length > 0) say('WARN', `${doubt}, so the app keeps the file until the incident lists it.`);
  else say('FAIL', `${doubt}, and the incident lists no photo, so the app never counts it as sent.`);
}

function checkStoredAsSent(
  say: Say,
  { chainageKm, description = '', photoUrls }: Incident,
  sent: TestReport,
): void {
  if (chainageKm === undefined) say('ok', 'A blank chainage stays blank.');
  else if (chainageKm === 0) say('FAIL', 'A blank chainage came back as 0, which is a real km marker.');
  else say('note', `The backend filled in the blank chainage as km ${chainageKm}.`);

  if (description === sent.description) say('ok', 'Hindi text comes back as it was sent.');
  else say('FAIL', `Hindi text came back as "${shortened(description)}". Is it read and stored as UTF-8?`);

  if (photoUrls.length === 1) say('ok', 'The photo is listed once.');
  else say('WARN', `One photo was sent, and ${photoUrls.length} are listed.`);
}

/** Posts one report, marked as a test, twice under one key; adds what the backend says it takes; and reads it back. */
export async function checkReporting(findings: Findings, backend: Backend, road: Reference): Promise<void> {
  const { features = [] } = road;
  const installId = randomUUID();
  const asReporter = { [INSTALL_ID_HEADER]: installId };
  const report = testReport(road);
  const photo = await greyPhoto();
  const request = {
    method: 'POST',
    headers: { ...asReporter, [IDEMPOTENCY_HEADER]: randomUUID() },
    body: formOf(report, features.includes(PHOTO_UPLOAD_FEATURE) ? undefined : photo),
  };
  const post = async (): Promise<unknown> => jsonOf(await backend.call('/incidents', request));

  const first = await findings.about('POST /incidents', async (say) => {
    const receipt = checkRecord(say, 'receipt', await post(), RECEIPT);
    say('ok', `Stored the test report as ${receipt.ref}. Reject it in the back office.`);
    return receipt;
  });
  if (!first) return;

  await findings.about('POST /incidents', async (say) => {
    const listed = (await feedSince(backend, Date.now() - TOLERATED_CLOCK_ERROR_MS)).find(
      ({ id }) => id === first.id,
    );
    sayIfExactlyOnce(say, first, readAs(RECEIPT.tolerant, await post()), whyUnrecognised(listed, report));
  });
  if (features.includes(PHOTO_UPLOAD_FEATURE)) {
    const put = { method: 'PUT', headers: asReporter, body: photo };
    await findings.about('PUT …/photos/{n}', (say) => checkPhotoUpload(say, backend, first.id, put));
  }
  if (features.includes(MESSAGES_FEATURE)) {
    await findings.about('POST …/messages', (say) => checkMessages(say, backend, first.id, installId));
  }
  await findings.about('GET /incidents/{id}', async (say) =>
    checkStoredAsSent(say, await checkIncident(say, backend, first.id), report),
  );
}

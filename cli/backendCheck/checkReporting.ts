import { randomUUID } from 'node:crypto';
import {
  IDEMPOTENCY_HEADER,
  INSTALL_ID_HEADER,
  ReceiptReplySchema,
  type Incident,
  type Receipt,
} from '../../contract/incidents';
import type { Reference } from '../../contract/reference';
import type { Backend } from './Backend';
import { checkIncident, incidentPath } from './checkIncidents';
import { takesPhotosSingly } from './checkReference';
import type { Findings, Say } from './Findings';
import { expectEmptyOrJson, jsonOf, readAs, shortened } from './replies';

const TEST_DESCRIPTION = 'TEST from expressway check-backend. Do not send a patrol. यह केवल परीक्षण है।';

async function greyPhoto(): Promise<Blob> {
  // Loaded here, so that no other command waits for it.
  const { default: sharp } = await import('sharp');
  const image = sharp({ create: { width: 640, height: 480, channels: 3, background: 'grey' } });
  return new Blob([new Uint8Array(await image.jpeg().toBuffer())], { type: 'image/jpeg' });
}

/** As the app sends it from off the road: no chainage and no direction. */
function testForm(road: Reference, photo?: Blob): FormData {
  const { lat, lng } = road.interchanges[0]!;
  const form = new FormData();
  const fields = {
    type: 'OTHER',
    lat,
    lng,
    description: TEST_DESCRIPTION,
    observedAt: new Date().toISOString(),
  };
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  if (photo) form.append('photos', photo, 'test.jpg');
  return form;
}

function checkStoredAsSent(say: Say, { chainageKm, description = '', photoUrls }: Incident): void {
  if (chainageKm === undefined) say('ok', 'A blank chainage stays blank.');
  else if (chainageKm === 0) say('FAIL', 'A blank chainage came back as 0, which is a real km marker.');
  else say('note', `The backend filled in the blank chainage as km ${chainageKm}.`);

  if (description === TEST_DESCRIPTION) say('ok', 'Hindi text comes back as it was sent.');
  else say('FAIL', `Hindi text came back as "${shortened(description)}". Is it read and stored as UTF-8?`);

  if (photoUrls.length === 1) say('ok', 'The photo is listed once.');
  else say('WARN', `One photo was sent, and ${photoUrls.length} are listed.`);
}

/** Posts one report, marked as a test, twice under one key, and reads it back. */
export async function checkReporting(findings: Findings, backend: Backend, road: Reference): Promise<void> {
  const asReporter = { [INSTALL_ID_HEADER]: randomUUID() };
  const photo = await greyPhoto();
  const request = {
    method: 'POST',
    headers: { ...asReporter, [IDEMPOTENCY_HEADER]: randomUUID() },
    body: testForm(road, takesPhotosSingly(road) ? undefined : photo),
  };
  const post = async (say: Say): Promise<Receipt> => {
    const receipt = readAs(ReceiptReplySchema, jsonOf(await backend.call('/incidents', request)));
    if (receipt.status === 'UNKNOWN') say('WARN', 'The status in the reply is not one that the app knows.');
    return receipt;
  };

  const first = await findings.about('POST /incidents', async (say) => {
    const receipt = await post(say);
    say('ok', `Stored the test report as ${receipt.ref}. Reject it in the back office.`);
    return receipt;
  });
  if (!first) return;

  await findings.about('POST /incidents', async (say) => {
    const second = await post(say);
    if (second.id === first.id) return say('ok', `A repeated ${IDEMPOTENCY_HEADER} gives the first report.`);
    say(
      'WARN',
      `${IDEMPOTENCY_HEADER} is ignored, so a retry can duplicate a report. Reject ${second.ref} too.`,
    );
  });

  if (takesPhotosSingly(road)) {
    await findings.about('PUT …/photos/{n}', async (say) => {
      const put = { method: 'PUT', headers: asReporter, body: photo };
      expectEmptyOrJson(await backend.call(`${incidentPath(first.id)}/photos/0`, put));
      expectEmptyOrJson(await backend.call(`${incidentPath(first.id)}/photos/0`, put));
      say('ok', 'Takes a photo, and takes it again.');
    });
  }

  await findings.about('GET /incidents/{id}', async (say) =>
    checkStoredAsSent(say, await checkIncident(say, backend, first.id)),
  );
}

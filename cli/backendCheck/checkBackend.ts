import { LONGEST_READ_MS, READ_TIMEOUT_MS } from '../../contract/limits';
import { Backend, type Patience } from './Backend';
import { checkFeed, checkIncident, checkPhotoUrl, checkUnknownIncident } from './checkIncidents';
import { checkNotices } from './checkNotices';
import { checkReference } from './checkReference';
import { checkReporting } from './checkReporting';
import { Findings, type Finding } from './Findings';

const APP_PATIENCE = { silenceMs: READ_TIMEOUT_MS, totalMs: LONGEST_READ_MS };

interface CheckOptions {
  /** Also post a test report. Without it nothing but GET is sent. */
  write?: boolean;
  patience?: Patience;
  onFinding?: (finding: Finding) => void;
}

/** Says whether the server at a URL will work with the app. */
export async function checkBackend(url: URL, options: CheckOptions = {}): Promise<Finding[]> {
  const { write = false, patience = APP_PATIENCE, onFinding = () => undefined } = options;
  const backend = new Backend(url, patience);
  const findings = new Findings(onFinding);

  await findings.about('URL', (say) => {
    if (url.protocol === 'https:') say('ok', 'It uses https.');
    else say('WARN', 'Plain http serves for development only. A release build needs https.');
  });
  const road = await findings.about('GET /reference', (say) => checkReference(say, backend));
  const feed = (await findings.about('GET /incidents?since=', (say) => checkFeed(say, backend))) ?? [];

  // One that the operator has acted on shows the most.
  const example = feed.find(({ status }) => status !== 'SUBMITTED') ?? feed[0];
  await findings.about('GET /incidents/{id}', async (say) => {
    if (example) await checkIncident(say, backend, example.id);
    await checkUnknownIncident(say, backend);
  });
  const [photoUrl] = feed.flatMap(({ photoUrls }) => photoUrls);
  if (photoUrl) await findings.about('photoUrls', (say) => checkPhotoUrl(say, backend, photoUrl));
  await findings.about('GET /notices', (say) => checkNotices(say, backend));

  if (write && road) {
    await checkReporting(findings, backend, road);
  } else {
    const reason = write
      ? 'the road could not be read'
      : 'a report could send out a patrol. --write posts one';
    await findings.about('POST /incidents', (say) => say('note', `Not tried, as ${reason}.`));
  }
  return findings.all;
}

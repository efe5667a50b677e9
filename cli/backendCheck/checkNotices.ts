import type { Backend } from './Backend';
import { sayDepartures } from './departures';
import { CallFailure, type Say } from './Findings';
import { NOTICE } from './recordKinds';
import { listOf, readableRows } from './replies';

/** Notices are optional, so a call that fails is only a warning. */
export async function checkNotices(say: Say, backend: Backend): Promise<void> {
  try {
    const reply = await backend.call('/notices');
    if (reply.status === 404)
      return say('note', 'Optional, and absent. The app says that notices aren’t available.');
    const rows = listOf(reply);
    sayDepartures(say, 'notices', rows, NOTICE);
    if (readableRows(NOTICE.tolerant, rows).length === rows.length) {
      say('ok', `Optional, and present. The app reads every notice (${rows.length}).`);
    }
  } catch (error) {
    if (!(error instanceof CallFailure)) throw error;
    say('WARN', `${error.message} A backend without notices should answer 404.`);
  }
}

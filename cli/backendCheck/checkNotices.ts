import * as v from 'valibot';
import { NoticeSchema, NoticesReplySchema } from '../../contract/notices';
import type { Backend } from './Backend';
import { CallFailure, type Say } from './Findings';
import { jsonOf, misfit, readAs } from './replies';

/** Notices are optional, so nothing about them is a failure. */
export async function checkNotices(say: Say, backend: Backend): Promise<void> {
  try {
    const reply = await backend.call('/notices');
    if (reply.status === 404)
      return say('note', 'Optional, and absent. The app says that notices aren’t available.');
    const json = jsonOf(reply);
    const notices = readAs(NoticesReplySchema, json);
    const unreadable = misfit(v.array(NoticeSchema), json);
    if (unreadable) say('WARN', `The app drops notices that it cannot read: ${unreadable}`);
    else say('ok', `Optional, and present. The app reads every notice (${notices.length}).`);
  } catch (error) {
    if (!(error instanceof CallFailure)) throw error;
    say('WARN', `${error.message} A backend without notices should answer 404.`);
  }
}

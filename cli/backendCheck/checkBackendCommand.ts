import { Command, InvalidArgumentError } from 'commander';
import { UserError } from '../UserError';
import { checkBackend } from './checkBackend';
import type { Finding, Verdict } from './Findings';

function backendUrl(text: string): URL {
  const url = URL.parse(text);
  if (url && /^https?:$/.test(url.protocol) && !url.search && !url.hash && !url.username) return url;
  throw new InvalidArgumentError('Give the URL that /reference is under, such as https://example.org/api.');
}

const printFinding = ({ verdict, subject, text }: Finding): void =>
  console.log(`${verdict.padEnd(4)}  ${subject.padEnd(21)}  ${text}`);

export function checkBackendCommand(): Command {
  return new Command('check-backend')
    .description('say whether a server will work with the app')
    .argument('<url>', 'the backend’s URL, as in EXPO_PUBLIC_API_URL', backendUrl)
    .option('--write', 'also post a report and a message, marked as tests; warn the control centre first')
    .action(async (url: URL, { write }: { write?: boolean }) => {
      const findings = await checkBackend(url, { write, onFinding: printFinding });
      const count = (wanted: Verdict): number => findings.filter(({ verdict }) => verdict === wanted).length;
      const tally = `Failures: ${count('FAIL')}. Warnings: ${count('WARN')}.`;
      if (count('FAIL') > 0) throw new UserError(`\nThis backend is not ready for the app. ${tally}`);
      console.log(`\nAll that was checked works with the app. ${tally}`);
    });
}

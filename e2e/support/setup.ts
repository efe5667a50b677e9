import { currentWebBuild } from '../../cli/webBuild/webBuild';

export default function setup(): void {
  // As an operator's .env would. Every test fails if the build takes it for its backend.
  process.env.EXPO_PUBLIC_API_URL = '/not-the-stand-in';
  currentWebBuild();
}

// `npm test` makes the build early, beside the lint.
if (require.main === module) setup();

import type { ConfigContext, ExpoConfig } from 'expo/config';
import { register } from 'tsx/cjs/api';

// Expo compiles this file, but not the TypeScript that it imports. The hook is taken off again so that it
// does not also compile everything that Metro loads afterwards.
const unregister = register();
// eslint-disable-next-line @typescript-eslint/no-require-imports
const { appConfig } = require('./config/appConfig') as typeof import('./config/appConfig');
unregister();

export default ({ projectRoot }: ConfigContext): ExpoConfig =>
  appConfig(projectRoot, process.env, process.argv);

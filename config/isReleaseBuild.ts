// Gradle and Xcode bundle through `export:embed`. Plain `export` is left out: it makes the web demo.
const NATIVE_BUILD_COMMANDS = ['prebuild', 'run', 'run:android', 'run:ios', 'export:embed'];

/** Whether the config is being read for a phone build that will run without Metro. */
export function isReleaseBuild(env: NodeJS.ProcessEnv, argv: string[]): boolean {
  if (env.EAS_BUILD_PROFILE) return !env.EAS_BUILD_PROFILE.startsWith('development');
  // Expo sets NODE_ENV from the build's variant before it reads the config.
  return env.NODE_ENV === 'production' && argv.some((word) => NATIVE_BUILD_COMMANDS.includes(word));
}

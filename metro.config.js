const { createHash } = require('node:crypto');
const { availableParallelism } = require('node:os');
const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro's default leaves a core idle, which on a two-core machine is half of them.
config.maxWorkers = availableParallelism();

// A module is evaluated when it is first used, so a screen's libraries cost nothing until it opens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// These two shape what Babel makes of files that have not changed, and Metro's cache does not notice that.
config.cacheVersion = createHash('sha256')
  .update(JSON.stringify([process.env.EXPO_PUBLIC_API_URL, getConfig(__dirname).exp]))
  .digest('hex');

module.exports = config;

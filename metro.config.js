const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const dotenv = require('dotenv');

// react-native-dotenv prefers process.env to every file, so the address that babel.config.js
// validates is the one that it inlines.
dotenv.config({ path: path.join(__dirname, '.env'), quiet: true });

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro would otherwise reuse a transformed index.js that holds the previous address.
  cacheVersion: `api-base-url:${process.env.API_BASE_URL}`,
  resolver: { blockList: [/[/\\]server[/\\](node_modules|dist)[/\\].*/] },
});

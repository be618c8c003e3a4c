const { unstable_transformerPath } = require('expo/metro-config');

const expoTransformer = require(unstable_transformerPath);

/** Matches source code that babel-preset-expo compiles differently for iOS and Android. */
const PLATFORM_SPECIFIC_SOURCE = /Platform|EXPO_OS|use dom/;

const resultsByInput = new Map();

/** Expo's transform, memoized so that an export of iOS and Android compiles shared modules once. */
function transformModule(config, projectRoot, filename, data, options) {
  const runTransform = () =>
    expoTransformer.transform(config, projectRoot, filename, data, options);
  const isShared = options.type === 'module' && !PLATFORM_SPECIFIC_SOURCE.test(data.toString());
  if (!isShared) return runTransform();

  const inputKey = JSON.stringify({ ...options, platform: undefined, filename });
  if (!resultsByInput.has(inputKey)) resultsByInput.set(inputKey, runTransform());
  return resultsByInput.get(inputKey);
}

module.exports = { ...expoTransformer, transform: transformModule };

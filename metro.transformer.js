const { unstable_transformerPath } = require('expo/metro-config');

const expoTransformer = require(unstable_transformerPath);

/** Matches source code that babel-preset-expo compiles differently for iOS and Android. */
const PLATFORM_SPECIFIC_SOURCE = /Platform|EXPO_OS|use dom/;

const resultsByInput = new Map();

/** Expo's transform, except that an export of both iOS and Android compiles shared modules once. */
function transformModule(config, projectRoot, filename, data, options) {
  const runTransform = () =>
    expoTransformer.transform(config, projectRoot, filename, data, options);
  const { platform, ...sharedOptions } = options;
  const source = data.toString();
  const isNativeReleaseModule = platform !== 'web' && !options.dev && options.type === 'module';
  if (!isNativeReleaseModule || PLATFORM_SPECIFIC_SOURCE.test(source)) return runTransform();

  const inputKey = JSON.stringify([filename, sharedOptions, source]);
  if (!resultsByInput.has(inputKey)) resultsByInput.set(inputKey, runTransform());
  return resultsByInput.get(inputKey);
}

module.exports = { ...expoTransformer, transform: transformModule };

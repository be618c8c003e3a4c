// Deletes the built-ins that Node has and Hermes 250829098 (React Native 0.86) lacks, so that app
// or library code that calls one fails here as it would on a device.
const UNSUPPORTED_PROPERTIES: [object, string[]][] = [
  [globalThis, ['FinalizationRegistry', 'Iterator']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Map, ['groupBy']],
  [Object, ['groupBy']],
  [
    Intl,
    [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
  [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts']],
  [Intl.NumberFormat.prototype, ['formatRange', 'formatRangeToParts', 'formatToParts']],
];

for (const [target, propertyNames] of UNSUPPORTED_PROPERTIES) {
  for (const propertyName of propertyNames) Reflect.deleteProperty(target, propertyName);
}

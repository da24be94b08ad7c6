// Node, Jest and the browser preview all have these APIs, so only a phone would show their use.
// Hermes's Intl has Collator, DateTimeFormat and NumberFormat, and the app polyfills PluralRules.
const MISSING_GLOBALS = [
  'Atomics',
  'Buffer',
  'crypto',
  'document',
  'localStorage',
  'SharedArrayBuffer',
  'Temporal',
  'WebAssembly',
];
const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
};
const MISSING_INTL_METHODS = ['formatRange', 'formatRangeToParts'];

const message = 'Hermes, the JavaScript engine on the phone, does not implement it.';

export const hermesApis = {
  files: ['{src,contract}/**/*.{ts,tsx}', 'index.js'],
  ignores: ['**/*.test.{ts,tsx}'],
  rules: {
    'no-restricted-globals': [
      'error',
      {
        globals: [
          ...MISSING_GLOBALS.map((name) => ({ name, message })),
          { name: 'URL', message: "React Native's URL is not standard. Build URLs as strings." },
        ],
        checkGlobalObject: true,
      },
    ],
    'no-restricted-properties': [
      'error',
      ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
        properties.map((property) => ({ object, property, message })),
      ),
      ...MISSING_INTL_METHODS.map((property) => ({ property, message })),
      { property: 'formatToParts', message: 'Hermes lacks it for Intl.NumberFormat on iOS.' },
    ],
  },
};

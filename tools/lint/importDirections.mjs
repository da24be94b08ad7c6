const DEVELOPMENT_CODE = {
  regex: '^\\.\\.?/(.*/)?(dev|test|tools)/',
  message: 'Shipped code must not import dev/, test/ or tools/.',
};
const SERVER_CODE = { regex: '/server/', message: 'The app must import contract/, not server/.' };
const APP_CODE = { regex: '/src/', message: 'server/ and contract/ must not import src/.' };
const DEVICE_LIBRARIES = {
  regex:
    '^(react-native-(nitro|audio-api|permissions|localize|haptic|bootsplash|image-picker|get-random)' +
    '|@react-native-community/(geolocation|netinfo|image-editor)|@dr.pogodin/|@sayem314/)',
  message: 'Only src/adapters may import a device library.',
};
const IMPURE_LIBRARIES = {
  regex: '^(react|@react|@tanstack)',
  message: 'src/domain and src/storage must import pure libraries only.',
};

// Each directory of src/ with the other directories that it may import.
const ALLOWED_IMPORTS = {
  domain: [],
  i18n: ['domain'],
  content: ['domain', 'i18n'],
  storage: ['domain'],
  trip: ['domain', 'storage'],
  media: ['domain', 'storage'],
  sound: ['domain', 'storage', 'trip', 'media', 'content', 'i18n'],
  adapters: ['domain', 'sound', 'media'],
  components: ['domain', 'storage', 'trip', 'media', 'sound', 'content', 'i18n'],
  screens: ['domain', 'storage', 'trip', 'media', 'sound', 'content', 'i18n', 'components'],
};

function restrictImports(files, patterns) {
  return {
    files: [files],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_CODE, ...patterns] }] },
  };
}

function restrictLayer([layer, allowedLayers]) {
  const forbiddenLayers = Object.keys(ALLOWED_IMPORTS).filter(
    (candidate) => candidate !== layer && !allowedLayers.includes(candidate),
  );
  return restrictImports(`src/${layer}/**`, [
    SERVER_CODE,
    {
      regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})/`,
      message: `src/${layer} may import only these layers: [${allowedLayers.join(', ')}].`,
    },
    ...(layer === 'adapters' ? [] : [DEVICE_LIBRARIES]),
    ...(layer === 'domain' || layer === 'storage' ? [IMPURE_LIBRARIES] : []),
  ]);
}

export const importDirections = [
  restrictImports('{server,contract}/**', [APP_CODE]),
  restrictImports('src/*', [
    SERVER_CODE,
    DEVICE_LIBRARIES,
    { regex: '/adapters/', message: 'Only entry points may import src/adapters.' },
  ]),
  ...Object.entries(ALLOWED_IMPORTS).map(restrictLayer),
];

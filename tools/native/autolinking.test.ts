import { findAutolinkingProblems, listNativePackages } from './autolinking';

test('lists only the bundled packages that have native code', () => {
  const modulePaths = [
    'src/App.tsx',
    'node_modules/zod/index.js',
    'node_modules/react-native/index.js',
    'node_modules/@react-native-community/netinfo/src/index.ts',
  ];
  expect(listNativePackages(modulePaths)).toEqual(['@react-native-community/netinfo']);
});

test('reports the platform on which a library is not linked', () => {
  const libraries = { maps: { root: '', platforms: { ios: {}, android: null } } };
  expect(findAutolinkingProblems(['maps'], libraries)).toEqual([
    'maps has native code but is not linked on android',
  ]);
});

test('reports both platforms for a library that is only a transitive dependency', () => {
  expect(findAutolinkingProblems(['maps'], {})).toHaveLength(2);
});

import { findReleaseBundleProblems, type ReleaseBundle } from './bundles';

const validBundle: ReleaseBundle = {
  code: 'baseUrl: "https://backend.example", apiKey: "example-key"',
  modulePaths: ['index.js', 'src/App.tsx', 'node_modules/react-native/src/devsupport/tools/a.js'],
  bytecodeSizeBytes: 4_000_000,
};

test('accepts a bundle at the size limit', () => {
  expect(findReleaseBundleProblems(validBundle)).toEqual([]);
});

test('reports bytecode over the size limit', () => {
  const bundle = { ...validBundle, bytecodeSizeBytes: 4_000_001 };
  expect(findReleaseBundleProblems(bundle)).toEqual([expect.stringContaining('4000001 bytes')]);
});

test.each([
  'dev/standIns/fakePlaceService.ts',
  'test/renderApp.tsx',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/sql.js/dist/sql-wasm.js',
])('reports the development module %s', (modulePath) => {
  const bundle = { ...validBundle, modulePaths: [modulePath] };
  expect(findReleaseBundleProblems(bundle)).toEqual([expect.stringContaining(modulePath)]);
});

test('reports build config that was not inlined', () => {
  const bundle = { ...validBundle, code: 'process.env.BACKEND_URL, "example-key"' };
  expect(findReleaseBundleProblems(bundle)).toEqual([expect.stringContaining('BACKEND_URL')]);
});

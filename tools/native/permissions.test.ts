import { findPermissionProblems, type PermissionSources } from './permissions';

function createManifest(name: string, attributes = ''): string {
  const element = `<uses-permission android:name="android.permission.${name}" ${attributes} />`;
  return `<manifest>${element}</manifest>`;
}

const usageKey = 'NSLocationWhenInUseUsageDescription';
const validSources: PermissionSources = {
  adapterCode: 'PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.IOS.LOCATION_WHEN_IN_USE',
  appManifest: createManifest('ACCESS_FINE_LOCATION'),
  libraryManifests: ['<manifest />'],
  infoPlist: { [usageKey]: 'Shows the time left.' },
  usageTranslations: { 'de.lproj': `"${usageKey}" = "Zeigt die Restzeit.";` },
  podfile: "setup_permissions(['LocationWhenInUse'])",
};

test('accepts declarations that match the code', () => {
  expect(findPermissionProblems(validSources)).toEqual([]);
});

test('accepts a library permission that the app removes', () => {
  const problems = findPermissionProblems({
    ...validSources,
    adapterCode: '',
    appManifest: createManifest('CAMERA', 'tools:node="remove"'),
    libraryManifests: [createManifest('CAMERA')],
  });
  expect(problems).toEqual([]);
});

test.each<[string, Partial<PermissionSources>]>([
  ['lacks ACCESS_FINE_LOCATION', { appManifest: '<manifest />' }],
  ['has CAMERA, which no adapter uses', { libraryManifests: [createManifest('CAMERA')] }],
  ['Info.plist has no text', { infoPlist: { [usageKey]: '' } }],
  ['de.lproj has no text', { usageTranslations: { 'de.lproj': '' } }],
  ['Podfile lacks LocationWhenInUse', { podfile: '' }],
  ['has UIBackgroundModes', { infoPlist: { ...validSources.infoPlist, UIBackgroundModes: [] } }],
  ['IOS.CAMERA is missing', { adapterCode: `${validSources.adapterCode}, PERMISSIONS.IOS.CAMERA` }],
])('reports "%s"', (message, change) => {
  const problems = findPermissionProblems({ ...validSources, ...change });
  expect(problems).toEqual([expect.stringContaining(message)]);
});

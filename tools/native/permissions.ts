import { XMLParser } from 'fast-xml-parser';

interface Capability {
  /** Matches the adapter code that needs the declarations below. */
  usage: RegExp;
  androidPermissions?: string[];
  iosUsageKey?: string;
  /** The entry of `setup_permissions` in the Podfile. */
  podHandler?: string;
}

const CAPABILITIES: Capability[] = [
  { usage: /\bfetch\(/, androidPermissions: ['INTERNET'] },
  { usage: /\bNetInfo\./, androidPermissions: ['ACCESS_NETWORK_STATE'] },
  { usage: /react-native-haptic-feedback/, androidPermissions: ['VIBRATE'] },
  { usage: /\.ACCESS_COARSE_LOCATION/, androidPermissions: ['ACCESS_COARSE_LOCATION'] },
  { usage: /\.ACCESS_FINE_LOCATION/, androidPermissions: ['ACCESS_FINE_LOCATION'] },
  {
    usage: /\.LOCATION_WHEN_IN_USE/,
    iosUsageKey: 'NSLocationWhenInUseUsageDescription',
    podHandler: 'LocationWhenInUse',
  },
  { usage: /\bcheckLocationAccuracy\(/, podHandler: 'LocationAccuracy' },
  {
    usage: /\brequestRecordingPermissions\(/,
    androidPermissions: ['RECORD_AUDIO'],
    iosUsageKey: 'NSMicrophoneUsageDescription',
  },
  { usage: /\blaunchImageLibrary\(/, iosUsageKey: 'NSPhotoLibraryUsageDescription' },
];

export interface PermissionSources {
  adapterCode: string;
  appManifest: string;
  libraryManifests: string[];
  infoPlist: Record<string, unknown>;
  /** The contents of each InfoPlist.strings, by path. */
  usageTranslations: Record<string, string>;
  podfile: string;
}

export function findPermissionProblems(sources: PermissionSources): string[] {
  const capabilities = CAPABILITIES.filter(({ usage }) => usage.test(sources.adapterCode));
  const unknownRequests = (sources.adapterCode.match(/PERMISSIONS\.\w+\.\w+/g) ?? []).filter(
    (request) => !CAPABILITIES.some(({ usage }) => usage.test(request)),
  );
  return [
    ...unknownRequests.map((request) => `${request} is missing from CAPABILITIES`),
    ...findAndroidProblems(capabilities, sources),
    ...findIosProblems(capabilities, sources),
  ];
}

function findAndroidProblems(capabilities: Capability[], sources: PermissionSources): string[] {
  const required = capabilities.flatMap(({ androidPermissions = [] }) => androidPermissions);
  const appPermissions = parsePermissions(sources.appManifest);
  const removed = appPermissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
  const merged = [...appPermissions, ...sources.libraryManifests.flatMap(parsePermissions)]
    .map(({ name }) => name)
    .filter((name) => !removed.includes(name));

  return [
    ...required
      .filter((name) => !merged.includes(name))
      .map((name) => `The merged Android manifest lacks ${name}`),
    ...merged
      .filter((name) => !required.includes(name))
      .map((name) => `The merged Android manifest has ${name}, which no adapter uses`),
  ];
}

function findIosProblems(capabilities: Capability[], sources: PermissionSources): string[] {
  const usageKeys = capabilities.flatMap(({ iosUsageKey }) => iosUsageKey ?? []);
  return [
    ...usageKeys
      .filter((key) => !sources.infoPlist[key])
      .map((key) => `Info.plist has no text for ${key}`),
    ...Object.entries(sources.usageTranslations).flatMap(([filePath, text]) =>
      usageKeys
        .filter((key) => !new RegExp(`^"${key}" = "[^"]+";$`, 'm').test(text))
        .map((key) => `${filePath} has no text for ${key}`),
    ),
    ...capabilities
      .flatMap(({ podHandler }) => podHandler ?? [])
      .filter((handler) => !sources.podfile.includes(`'${handler}'`))
      .map((handler) => `setup_permissions in the Podfile lacks ${handler}`),
    ...('UIBackgroundModes' in sources.infoPlist ? ['Info.plist has UIBackgroundModes'] : []),
  ];
}

function parsePermissions(manifest: string): { name: string; isRemoved: boolean }[] {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: (tagName) => tagName === 'uses-permission',
  });
  const elements: { 'android:name': string; 'tools:node'?: string }[] =
    parser.parse(manifest).manifest['uses-permission'] ?? [];
  return elements.map((element) => ({
    name: element['android:name'].replace('android.permission.', ''),
    isRemoved: element['tools:node'] === 'remove',
  }));
}

import { readdirSync } from 'node:fs';
import { PLATFORMS, runReactNativeCli, type Platform } from './projectFiles';

/** The `dependencies` of `react-native config`, by package name. */
export type LinkedLibraries = Record<
  string,
  { root: string; platforms: Record<Platform, object | null> }
>;

export function findAutolinkingProblems(
  nativePackages: string[],
  libraries: LinkedLibraries,
): string[] {
  return nativePackages.flatMap((name) =>
    PLATFORMS.filter((platform) => !libraries[name]?.platforms[platform]).map(
      (platform) => `${name} has native code but is not linked on ${platform}`,
    ),
  );
}

export function readLinkedLibraries(): LinkedLibraries {
  return JSON.parse(runReactNativeCli(['config'])).dependencies;
}

/** Returns the packages with a podspec that own one of `modulePaths`, React Native excepted. */
export function listNativePackages(modulePaths: string[]): string[] {
  const packageNames = modulePaths.flatMap(
    (modulePath) => modulePath.match(/^node_modules\/((?:@[^/]+\/)?[^/]+)\//)?.[1] ?? [],
  );
  return [...new Set(packageNames)].filter(
    (name) =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some((file) => file.endsWith('.podspec')),
  );
}

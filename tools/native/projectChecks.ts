import { existsSync } from 'node:fs';
import path from 'node:path';
import { parse as parsePlist } from 'plist';
import { project } from 'xcode';
import { findAndroidResourceProblems } from './androidResources';
import type { LinkedLibraries } from './autolinking';
import { findFontProblems, readFonts } from './fonts';
import { findPermissionProblems } from './permissions';
import { ANDROID_MAIN_DIRECTORY, IOS_APP_DIRECTORY, listPaths, readText } from './projectFiles';
import { findXcodeProblems, IOS_BUILD_INPUT } from './xcodeProject';

const FONT_DIRECTORY = 'assets/fonts';

export function checkXcodeProject(): string[] {
  const { hash } = project('ios/ChildTravelTime.xcodeproj/project.pbxproj').parseSync();
  const buildInputs = [
    ...listPaths(IOS_APP_DIRECTORY, IOS_BUILD_INPUT),
    ...listPaths(FONT_DIRECTORY, /\.ttf$/),
  ];
  return findXcodeProblems(
    hash.project.objects,
    buildInputs.map((file) => path.relative('ios', file)),
    (file) => existsSync(path.join('ios', file)),
  );
}

export function checkAndroidResources(): string[] {
  const files = listPaths(ANDROID_MAIN_DIRECTORY, /\.(xml|kt|png)$/);
  return findAndroidResourceProblems(
    Object.fromEntries(files.map((file) => [file, file.endsWith('.png') ? '' : readText(file)])),
  );
}

export function checkFonts(): string[] {
  return findFontProblems(
    readFonts(FONT_DIRECTORY),
    readFonts(`${ANDROID_MAIN_DIRECTORY}/assets/fonts`),
    readInfoPlist().UIAppFonts as string[],
  );
}

export function checkPermissions(libraries: LinkedLibraries): string[] {
  const translationPaths = listPaths(IOS_APP_DIRECTORY, /InfoPlist\.strings$/);
  return findPermissionProblems({
    adapterCode: listPaths('src/adapters', /(?<!\.test)\.ts$/)
      .map(readText)
      .join('\n'),
    appManifest: readText(`${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`),
    libraryManifests: Object.values(libraries)
      .flatMap(({ root }) => listPaths(`${root}/android/src`, /main\/AndroidManifest\w*\.xml$/))
      .map(readText),
    infoPlist: readInfoPlist(),
    usageTranslations: Object.fromEntries(translationPaths.map((file) => [file, readText(file)])),
    podfile: readText('ios/Podfile'),
  });
}

function readInfoPlist(): Record<string, unknown> {
  return parsePlist(readText(`${IOS_APP_DIRECTORY}/Info.plist`)) as Record<string, unknown>;
}

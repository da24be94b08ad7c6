interface XcodeObject {
  path?: string;
  sourceTree?: string;
  fileRef?: string;
  files?: { value: string }[];
  children?: { value: string }[];
}

/** project.pbxproj as the `xcode` package parses it: by section, then by object id. */
export type XcodeObjects = Record<string, Record<string, XcodeObject>>;

/** The files and bundles under ios/ that belong in a build phase. */
export const IOS_BUILD_INPUT = /\.(swift|mm?|storyboard|xcassets|xcprivacy|strings)$/;

/** `buildInputs` and the argument of `fileExists` are relative to ios/. */
export function findXcodeProblems(
  objects: XcodeObjects,
  buildInputs: string[],
  fileExists: (filePath: string) => boolean,
): string[] {
  const referencedPaths = Object.values(objects.PBXFileReference ?? {})
    .filter(({ sourceTree }) => sourceTree === '"<group>"')
    .map(getPath)
    // `pod install` writes these.
    .filter((filePath) => !filePath.startsWith('Target Support Files/'));
  const compiledPaths = listPhasePaths(objects, 'PBXSourcesBuildPhase');
  const copiedPaths = listPhasePaths(objects, 'PBXResourcesBuildPhase');

  return [
    ...referencedPaths
      .filter((filePath) => !fileExists(filePath))
      .map((filePath) => `The project references ${filePath}, which does not exist`),
    ...buildInputs
      .filter((filePath) => {
        const phasePaths = /\.(swift|mm?)$/.test(filePath) ? compiledPaths : copiedPaths;
        return !phasePaths.includes(filePath);
      })
      .map((filePath) => `${filePath} is missing from its build phase`),
  ];
}

function listPhasePaths(objects: XcodeObjects, phaseSection: string): string[] {
  return Object.values(objects[phaseSection] ?? {})
    .flatMap(({ files = [] }) => files)
    .flatMap(({ value }) => objects.PBXBuildFile?.[value]?.fileRef ?? [])
    .flatMap((id) => objects.PBXVariantGroup?.[id]?.children?.map(({ value }) => value) ?? id)
    .flatMap((id) => objects.PBXFileReference?.[id] ?? [])
    .map(getPath);
}

/** The parser keeps the quotes around a value. */
function getPath({ path = '' }: XcodeObject): string {
  return path.replaceAll('"', '');
}

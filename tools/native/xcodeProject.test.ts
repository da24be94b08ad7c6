import { findXcodeProblems, type XcodeObjects } from './xcodeProject';

const objects: XcodeObjects = {
  PBXFileReference: {
    swiftFile: { path: 'App/A.swift', sourceTree: '"<group>"' },
    uncompiledFile: { path: 'App/B.mm', sourceTree: '"<group>"' },
    germanFile: { path: '"App/de.lproj/InfoPlist.strings"', sourceTree: '"<group>"' },
  },
  PBXVariantGroup: { stringsGroup: { children: [{ value: 'germanFile' }] } },
  PBXBuildFile: { swiftBuild: { fileRef: 'swiftFile' }, stringsBuild: { fileRef: 'stringsGroup' } },
  PBXSourcesBuildPhase: { sources: { files: [{ value: 'swiftBuild' }] } },
  PBXResourcesBuildPhase: { resources: { files: [{ value: 'stringsBuild' }] } },
};

test('accepts a compiled source file and a localized resource', () => {
  const buildInputs = ['App/A.swift', 'App/de.lproj/InfoPlist.strings'];
  expect(findXcodeProblems(objects, buildInputs, () => true)).toEqual([]);
});

test('reports a file that the project references but that does not exist', () => {
  expect(findXcodeProblems(objects, [], (file) => file !== 'App/A.swift')).toEqual([
    'The project references App/A.swift, which does not exist',
  ]);
});

test.each(['App/B.mm', 'App/PrivacyInfo.xcprivacy'])('reports %s in no build phase', (file) => {
  expect(findXcodeProblems(objects, [file], () => true)).toEqual([
    `${file} is missing from its build phase`,
  ]);
});

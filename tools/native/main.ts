import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findAutolinkingProblems, listNativePackages, readLinkedLibraries } from './autolinking';
import { buildDebugBundle, buildReleaseBundle, findReleaseBundleProblems } from './bundles';
import {
  checkAndroidResources,
  checkFonts,
  checkPermissions,
  checkXcodeProject,
} from './projectChecks';
import { PLATFORMS } from './projectFiles';
import { findTurboModuleProblems, generateTurboModuleSources } from './turboModules';

function reportCheck(name: string, problems: string[]): void {
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${name}`);
  problems.forEach((problem) => console.log(`       ${problem}`));
  if (problems.length > 0) process.exitCode = 1;
}

/** A tool that fails, such as Metro, throws and ends the run with its own output. */
function runChecks(outputDirectory: string): void {
  const libraries = readLinkedLibraries();
  reportCheck('Xcode project', checkXcodeProject());
  reportCheck('Android resources', checkAndroidResources());
  reportCheck('fonts', checkFonts());
  reportCheck('permissions', checkPermissions(libraries));
  reportCheck(
    'codegen',
    generateTurboModuleSources(outputDirectory).flatMap(findTurboModuleProblems),
  );

  const modulePaths: string[] = [];
  for (const platform of PLATFORMS) {
    const platformDirectory = path.join(outputDirectory, `${platform}-bundles`);
    const bundle = buildReleaseBundle(platform, platformDirectory);
    const sizeMb = (bundle.bytecodeSizeBytes / 1e6).toFixed(2);
    reportCheck(
      `${platform} release bundle (${sizeMb} MB of Hermes bytecode)`,
      findReleaseBundleProblems(bundle),
    );
    modulePaths.push(...bundle.modulePaths);

    buildDebugBundle(platform, platformDirectory);
    console.log(`ok   ${platform} debug bundle`);
  }

  const nativePackages = listNativePackages(modulePaths);
  reportCheck(
    `autolinking (${nativePackages.length} libraries)`,
    findAutolinkingProblems(nativePackages, libraries),
  );
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'check-native-'));
try {
  runChecks(temporaryDirectory);
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}

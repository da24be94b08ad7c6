import path from 'node:path';
import {
  ANDROID_MAIN_DIRECTORY,
  IOS_APP_DIRECTORY,
  listCaptures,
  listPaths,
  PLATFORMS,
  readText,
  runProgram,
} from './projectFiles';

const KOTLIN_DIRECTORY = `${ANDROID_MAIN_DIRECTORY}/java/app/childtraveltime`;

export interface ChildLockSources {
  /** The first three are codegen's output. */
  javaSpec: string;
  objectiveCSpec: string;
  moduleProviders: string;
  kotlinModule: string;
  mainApplication: string;
  objectiveCModule: string;
}

export function findChildLockProblems(sources: ChildLockSources): string[] {
  const javaMethods = listCaptures(sources.javaSpec, /public abstract \S+ (\w+)\(/g);
  const objectiveCMethods = listCaptures(sources.objectiveCSpec, /^(- \(void\)\w+:\(RCT\w+\))/gm);
  const [className] = listCaptures(sources.objectiveCModule, /@implementation (\w+)/g);

  return [
    ...javaMethods
      .filter((method) => !sources.kotlinModule.includes(`override fun ${method}(`))
      .map((method) => `The Kotlin module does not implement ${method}`),
    ...objectiveCMethods
      .filter((signature) => !sources.objectiveCModule.includes(signature))
      .map((signature) => `The Objective-C++ module does not implement ${signature}`),
    ...(sources.mainApplication.includes('add(ChildLockPackage())')
      ? []
      : ['MainApplication.kt does not register ChildLockPackage']),
    ...(sources.moduleProviders.includes(`@"ChildLock": @"${className}"`)
      ? []
      : [`codegenConfig.ios.modulesProvider does not map ChildLock to ${className}`]),
  ];
}

/** Runs codegen for the app and every library, and throws if one of their specs is invalid. */
export function generateChildLockSources(outputDirectory: string): ChildLockSources {
  const script = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
  for (const platform of PLATFORMS) {
    runProgram(process.execPath, [script, '-p', '.', '-t', platform, '-o', outputDirectory]);
  }

  const generatedPaths = listPaths(outputDirectory, /\.(java|h|mm)$/);
  function readGeneratedFile(suffix: string): string {
    const filePath = generatedPaths.find((candidate) => candidate.endsWith(path.sep + suffix));
    if (!filePath) throw new Error(`Codegen did not write ${suffix}`);
    return readText(filePath);
  }

  return {
    javaSpec: readGeneratedFile('NativeChildLockSpec.java'),
    objectiveCSpec: readGeneratedFile('ChildTravelTimeSpec/ChildTravelTimeSpec.h'),
    moduleProviders: readGeneratedFile('RCTModuleProviders.mm'),
    kotlinModule: readText(`${KOTLIN_DIRECTORY}/childlock/ChildLockModule.kt`),
    mainApplication: readText(`${KOTLIN_DIRECTORY}/MainApplication.kt`),
    objectiveCModule: readText(`${IOS_APP_DIRECTORY}/CTTChildLock.mm`),
  };
}

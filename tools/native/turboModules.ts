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

const SPEC_DIRECTORY = 'src/adapters/specs';
const KOTLIN_DIRECTORY = `${ANDROID_MAIN_DIRECTORY}/java/app/childtraveltime`;

/** The sources of one of the app's own Turbo Modules. */
export interface TurboModuleSources {
  name: string;
  /** `javaSpec`, `objectiveCSpec` and `moduleProviders` are codegen's output. */
  javaSpec: string;
  objectiveCSpec: string;
  moduleProviders: string;
  kotlinModule: string;
  kotlinPackage: string;
  mainApplication: string;
  objectiveCModule: string;
}

export function findTurboModuleProblems(sources: TurboModuleSources): string[] {
  const { name } = sources;
  const requirements = [
    ...listKotlinSignatures(sources.javaSpec).map((code) => ({
      fileName: `${name}Module.kt`,
      source: sources.kotlinModule,
      code,
    })),
    ...[
      `Native${name}Spec.NAME -> ${name}Module(reactContext)`,
      `createModuleInfo(Native${name}Spec.NAME)`,
    ].map((code) => ({ fileName: 'AppModulesPackage.kt', source: sources.kotlinPackage, code })),
    {
      fileName: 'MainApplication.kt',
      source: sources.mainApplication,
      code: 'add(AppModulesPackage())',
    },
    ...[
      `@implementation CTT${name}`,
      `Native${name}SpecJSI`,
      ...listObjectiveCSignatures(sources.objectiveCSpec, name),
    ].map((code) => ({ fileName: `CTT${name}.mm`, source: sources.objectiveCModule, code })),
    {
      fileName: 'codegenConfig.ios.modulesProvider',
      source: sources.moduleProviders,
      code: `@"${name}": @"CTT${name}"`,
    },
  ];

  return requirements
    .filter(({ source, code }) => !removeFormatting(source).includes(removeFormatting(code)))
    .map(({ fileName, code }) => `${fileName} lacks ${code}`);
}

function listKotlinSignatures(javaSpec: string): string[] {
  return listCaptures(javaSpec, /public abstract \S+ (\w+\(.*\));/g).map((signature) => {
    const kotlinSignature = signature.replace(
      /(\w)(\w*) (\w+)/g,
      (_, typeInitial: string, typeRest: string, parameterName: string) =>
        `${parameterName}: ${typeInitial.toUpperCase()}${typeRest}`,
    );
    return `override fun ${kotlinSignature}`;
  });
}

function listObjectiveCSignatures(objectiveCSpec: string, name: string): string[] {
  const protocol = new RegExp(`@protocol Native${name}Spec\\b([^]*?)@end`).exec(objectiveCSpec);
  if (!protocol?.[1]) throw new Error(`Codegen did not declare Native${name}Spec`);
  return listCaptures(protocol[1].replace(/\s+/g, ' '), /(- \([^;]+);/g);
}

/** Removes whitespace and trailing commas. */
function removeFormatting(code: string): string {
  return code.replace(/\s/g, '').replaceAll(',)', ')');
}

/** Runs codegen for the app and every library, and throws if one of their specs is invalid. */
export function generateTurboModuleSources(outputDirectory: string): TurboModuleSources[] {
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

  return listPaths(SPEC_DIRECTORY, /Native\w+\.ts$/).map((specPath) => {
    const name = path.basename(specPath, '.ts').replace('Native', '');
    return {
      name,
      javaSpec: readGeneratedFile(`Native${name}Spec.java`),
      objectiveCSpec: readGeneratedFile('ChildTravelTimeSpec/ChildTravelTimeSpec.h'),
      moduleProviders: readGeneratedFile('RCTModuleProviders.mm'),
      kotlinModule: readText(`${KOTLIN_DIRECTORY}/modules/${name}Module.kt`),
      kotlinPackage: readText(`${KOTLIN_DIRECTORY}/modules/AppModulesPackage.kt`),
      mainApplication: readText(`${KOTLIN_DIRECTORY}/MainApplication.kt`),
      objectiveCModule: readText(`${IOS_APP_DIRECTORY}/CTT${name}.mm`),
    };
  });
}

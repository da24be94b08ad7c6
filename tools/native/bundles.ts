import { statSync } from 'node:fs';
import path from 'node:path';
import { readText, runProgram, runReactNativeCli, type Platform } from './projectFiles';

const MAX_BYTECODE_SIZE_BYTES = 4_000_000;
const EXAMPLE_BUILD_CONFIG = { BACKEND_URL: 'https://backend.example', API_KEY: 'example-key' };
const DEVELOPMENT_MODULE = /^(dev|test|tools|server)\/|node_modules\/(react-native-web|sql\.js)\//;

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

export interface ReleaseBundle {
  code: string;
  /** Relative to the repository root. */
  modulePaths: string[];
  bytecodeSizeBytes: number;
}

export function findReleaseBundleProblems(bundle: ReleaseBundle): string[] {
  const { code, modulePaths, bytecodeSizeBytes } = bundle;
  return [
    ...modulePaths
      .filter((modulePath) => DEVELOPMENT_MODULE.test(modulePath))
      .map((modulePath) => `The bundle contains the development module ${modulePath}`),
    ...Object.entries(EXAMPLE_BUILD_CONFIG)
      .filter(([, value]) => !code.includes(value))
      .map(([name]) => `The bundle does not contain the value of ${name}`),
    ...(bytecodeSizeBytes > MAX_BYTECODE_SIZE_BYTES
      ? [`The bytecode has ${bytecodeSizeBytes} bytes, over the limit ${MAX_BYTECODE_SIZE_BYTES}`]
      : []),
  ];
}

/** Bundles and compiles with the options that Gradle and Xcode use. */
export function buildReleaseBundle(platform: Platform, outputDirectory: string): ReleaseBundle {
  const bundlePath = path.join(outputDirectory, 'release.js');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runBundler({
    platform,
    'entry-file': 'index.js',
    dev: 'false',
    minify: 'false',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': outputDirectory,
  });
  const hermesOptions = ['-emit-binary', '-O', '-output-source-map', '-w'];
  runProgram(getHermesCompilerPath(), [...hermesOptions, '-out', bytecodePath, bundlePath]);

  const { sections } = JSON.parse(readText(sourceMapPath)) as IndexSourceMap;
  return {
    code: readText(bundlePath),
    modulePaths: sections
      .flatMap(({ map }) => map.sources)
      .map((source) => path.relative('.', source)),
    bytecodeSizeBytes: statSync(bytecodePath).size,
  };
}

export function buildDebugBundle(platform: Platform, outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, 'debug.js');
  runBundler({ platform, 'entry-file': 'dev/index.ts', dev: 'true', 'bundle-output': bundlePath });
}

function runBundler(options: Record<string, string>): void {
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  runReactNativeCli(['bundle', ...args], EXAMPLE_BUILD_CONFIG);
}

function getHermesCompilerPath(): string {
  if (process.platform === 'darwin') return 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc';
  if (process.platform === 'linux' && process.arch === 'x64') {
    return 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc';
  }
  throw new Error(`hermesc needs macOS or Linux on x64, not ${process.platform} ${process.arch}`);
}

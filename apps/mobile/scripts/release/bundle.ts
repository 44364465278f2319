import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  APP_DIRECTORY,
  OUTPUT_DIRECTORY,
  resolvePackageDirectory,
  runCommand,
  runNodeScript,
  type Platform,
} from './commands';

const MAX_BYTECODE_BYTES = 5_500_000;
const MAX_ASSET_BYTES = 6_000_000;

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const FORBIDDEN_SOURCE_PATTERNS = [
  /\/apps\/mobile\/(dev|e2e|scripts|test)\//,
  /\/node_modules\/(@lottiefiles|canvaskit-wasm|react-dom|react-native-web|sql\.js)\//,
  /\/apps\/mobile\/.*\.(web|test)\.[jt]sx?$/,
];

export function findForbiddenSources(sourcePaths: string[]): string[] {
  return sourcePaths.filter((sourcePath) =>
    FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(sourcePath)),
  );
}

function measureDirectoryBytes(directory: string): number {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((name) => statSync(path.join(directory, name)))
    .reduce((sum, stats) => sum + (stats.isFile() ? stats.size : 0), 0);
}

function checkSize(label: string, sizeBytes: number, maxBytes: number): string {
  assert(sizeBytes < maxBytes, `${label} is ${sizeBytes} bytes, expected under ${maxBytes}`);
  return `${label} ${(sizeBytes / 1e6).toFixed(2)} MB`;
}

/** Bundles index.js with the command that Gradle and Xcode run, and compiles it with Hermes. */
export function checkBundle(platform: Platform): string {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'index.bundle');
  const sourceMapPath = path.join(directory, 'index.map');
  const bytecodePath = path.join(directory, 'index.hbc');
  const assetDirectory = path.join(directory, 'assets');
  mkdirSync(assetDirectory, { recursive: true });

  runNodeScript('expo/bin/cli', [
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--entry-file=${path.join(APP_DIRECTORY, 'index.js')}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${assetDirectory}`,
  ]);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  // The patterns would match nothing if the source map changed its form of paths.
  assert(
    sources.some((source) => source.endsWith('/apps/mobile/src/App.tsx')),
    'the source map does not list /apps/mobile/src/App.tsx',
  );
  const forbiddenSources = findForbiddenSources(sources);
  assert(forbiddenSources.length === 0, `the bundle contains ${forbiddenSources.join(', ')}`);

  const hermescDirectory = path.join(resolvePackageDirectory('hermes-compiler'), 'hermesc');
  const hermescPath = HERMESC_PATHS[process.platform];
  assert(hermescPath, `hermes-compiler has no binary for ${process.platform}`);
  // With a source map, as in the native builds, the bytecode omits debug information.
  const hermescFlags = ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath];
  runCommand(path.join(hermescDirectory, hermescPath), [...hermescFlags, bundlePath]);

  const fontBytes = measureDirectoryBytes(path.join(APP_DIRECTORY, 'assets', 'fonts'));
  return [
    `${sources.length} modules`,
    checkSize('bytecode', statSync(bytecodePath).size, MAX_BYTECODE_BYTES),
    checkSize('assets', measureDirectoryBytes(assetDirectory) + fontBytes, MAX_ASSET_BYTES),
  ].join(', ');
}

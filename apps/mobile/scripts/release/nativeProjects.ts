import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import appConfig from '../../app.json';
import { dependencies } from '../../package.json';
import { APP_DIRECTORY, OUTPUT_DIRECTORY, runNodeScript, type Platform } from './commands';

function hasNativeCode(packageName: string, platform: Platform): boolean {
  const directories = require.resolve.paths(packageName) ?? [];
  const packageDirectory = directories.map((name) => path.join(name, packageName)).find(existsSync);
  assert(packageDirectory, `${packageName} is not installed`);
  const sourceDirectoryNames = platform === 'ios' ? ['ios', 'apple'] : ['android'];
  return sourceDirectoryNames.some((name) => existsSync(path.join(packageDirectory, name)));
}

function runAutolinking<Output>(command: string, platformName: string): Output {
  return JSON.parse(
    runNodeScript('expo/bin/autolinking', [command, '--platform', platformName, '--json']),
  );
}

/** Runs the two commands that Gradle and CocoaPods use to find native libraries. */
export function checkAutolinking(platform: Platform): string {
  const { modules } = runAutolinking<{ modules: { packageName: string }[] }>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  const config = runAutolinking<{ dependencies: object }>('react-native-config', platform);
  const linkedNames = new Set([
    ...Object.keys(config.dependencies),
    ...modules.map(({ packageName }) => packageName),
  ]);

  const unlinkedNames = Object.keys(dependencies).filter(
    (name) => hasNativeCode(name, platform) && !linkedNames.has(name),
  );
  assert(unlinkedNames.length === 0, `not linked: ${unlinkedNames.join(', ')}`);
  return `${linkedNames.size} libraries`;
}

export function checkCodegen(): string {
  const outputPath = path.join(OUTPUT_DIRECTORY, 'codegen');
  const options = ['--path', '.', '--platform', 'all', '--outputPath', outputPath];
  runNodeScript('react-native/cli.js', ['codegen', ...options]);
  const entryCount = readdirSync(outputPath, { recursive: true }).length;
  assert(entryCount > 0, `${outputPath} is empty`);
  return `${entryCount} files and directories`;
}

/** The native projects repeat the fonts and the version of the app. */
export function checkNativeProjects(): string {
  const readAppFile = (filePath: string): Buffer =>
    readFileSync(path.join(APP_DIRECTORY, filePath));
  const fontNames = readdirSync(path.join(APP_DIRECTORY, 'assets/fonts')).filter((name) =>
    name.endsWith('.ttf'),
  );
  for (const name of fontNames) {
    const androidPath = `android/app/src/main/assets/fonts/${name}`;
    assert(
      readAppFile(androidPath).equals(readAppFile(`assets/fonts/${name}`)),
      `${androidPath} is outdated`,
    );
    for (const iosPath of ['ios/Sankalp/Info.plist', 'ios/Sankalp.xcodeproj/project.pbxproj']) {
      assert(readAppFile(iosPath).includes(name), `${iosPath} does not list ${name}`);
    }
  }

  const { version } = appConfig.expo;
  assert(
    readAppFile('ios/Sankalp.xcconfig').includes(`MARKETING_VERSION = ${version}\n`),
    `MARKETING_VERSION in ios/Sankalp.xcconfig differs from ${version} in app.json`,
  );
  return `version ${version}, ${fontNames.length} fonts`;
}

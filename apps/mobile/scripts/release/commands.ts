import { execFileSync } from 'node:child_process';
import path from 'node:path';

export type Platform = 'android' | 'ios';

export const APP_DIRECTORY = path.join(__dirname, '..', '..');
export const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'build', 'release-check');

export function resolvePackageDirectory(packageName: string): string {
  return path.dirname(require.resolve(`${packageName}/package.json`));
}

/** Returns the standard output. A failure throws an error that includes the standard error. */
export function runCommand(command: string, commandArguments: string[]): string {
  return execFileSync(command, commandArguments, {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
}

export function runNodeScript(moduleName: string, scriptArguments: string[]): string {
  return runCommand(process.execPath, [require.resolve(moduleName), ...scriptArguments]);
}

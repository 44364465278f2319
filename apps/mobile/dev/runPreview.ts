// Runs Expo CLI for the browser preview. The first argument is start, export or serve.
import { fork } from 'node:child_process';
import { cpSync } from 'node:fs';
import path from 'node:path';

const port = process.env.PREVIEW_PORT ?? '8391';
const EXPO_ARGUMENTS: Record<string, string[] | undefined> = {
  start: ['start', '--web', '--localhost', '--port', port, 'dev'],
  // The project directory must come last, and a Boolean flag before it would take it as its value.
  export: ['export', '--platform', 'web', '--no-minify', '--output-dir', 'dist', 'dev'],
  serve: ['serve', '--port', port, 'dev/dist'],
};
const WASM_PATHS = [
  require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
  require.resolve('sql.js/dist/sql-wasm-browser.wasm'),
  path.join(path.dirname(require.resolve('@lottiefiles/dotlottie-web')), 'dotlottie-player.wasm'),
];

const command = process.argv[2];
const expoArguments = EXPO_ARGUMENTS[command];
if (!expoArguments) throw new Error(`command is ${command}, expected start, export or serve`);

for (const wasmPath of WASM_PATHS) {
  cpSync(wasmPath, path.join(__dirname, 'public', path.basename(wasmPath)));
}
if (command !== 'export') console.log(`Sankalp preview: http://localhost:${port}`);

const expo = fork(require.resolve('expo/bin/cli'), expoArguments, {
  // Tailwind CSS looks for its configuration in the working directory.
  cwd: path.dirname(__dirname),
  execArgv: [],
  env: {
    ...process.env,
    // Without these, Expo CLI contacts Expo's servers and advertises itself on the local network.
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
  },
});
process.on('SIGINT', () => expo.kill());
process.on('SIGTERM', () => expo.kill());
expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));

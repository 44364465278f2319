import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Rejects if `command` is not installed or exits with a non-zero status. */
export const runCommand = (
  command: string,
  args: string[],
): Promise<{ stdout: string; stderr: string }> =>
  promisify(execFile)(command, args, { maxBuffer: MAX_OUTPUT_BYTES });

/** Runs ffmpeg with output that has no metadata, so that equal input gives equal bytes. */
export async function runFfmpeg(args: string[], outputPath: string): Promise<void> {
  const reproducibilityArgs = [
    '-map_metadata',
    '-1',
    '-fflags',
    '+bitexact',
    '-flags',
    '+bitexact',
  ];
  await runCommand('ffmpeg', [
    '-nostdin',
    '-v',
    'error',
    '-y',
    ...args,
    ...reproducibilityArgs,
    outputPath,
  ]);
}

export async function withTemporaryDirectory<Result>(
  callback: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), 'sankalp-content-'));
  try {
    return await callback(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

import { parseArgs } from 'node:util';

const DEFAULT_JOB_COUNT = '2';

/** Parses `[--jobs <count>] [name prefix ...]`. */
export function parseGeneratorArguments(args: string[]): { prefixes: string[]; jobCount: number } {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { jobs: { type: 'string', short: 'j', default: DEFAULT_JOB_COUNT } },
  });
  if (!/^[1-9]\d*$/.test(values.jobs)) {
    throw new Error(`--jobs must be a positive integer, got "${values.jobs}"`);
  }
  return { prefixes: positionals, jobCount: Number(values.jobs) };
}

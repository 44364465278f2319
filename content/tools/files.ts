import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';
import type { ZodType } from 'zod';
import { convertErrorToIssues, type Issue } from './issues';

/** Reads UTF-8 text without its byte-order mark and with LF line ends. */
export function readTextFile(path: string): string {
  return new TextDecoder('utf-8', { fatal: true })
    .decode(readFileSync(path))
    .replace(/\r\n?/g, '\n');
}

export const computeHash = (data: string | Buffer): string =>
  createHash('sha256').update(data).digest('hex');

/** WebVTT is hashed as text, so that a checkout with CRLF line ends has the same hashes. */
export const computeFileHash = (path: string): string =>
  computeHash(path.endsWith('.vtt') ? readTextFile(path) : readFileSync(path));

const formatFieldPath = (path: PropertyKey[]): string =>
  path
    .map((key) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`))
    .join('')
    .replace(/^\./, '');

/** Returns the data of `file`, or undefined after appending its defects to `issues`. */
export function readYamlFile<Data>(
  contentDirectory: string,
  file: string,
  schema: ZodType<Data>,
  issues: Issue[],
): Data | undefined {
  const path = join(contentDirectory, file);
  if (!existsSync(path)) {
    issues.push({ file, message: 'is missing' });
    return undefined;
  }
  let document: unknown;
  try {
    document = parse(readTextFile(path));
  } catch (error) {
    const [issue] = convertErrorToIssues(error, { file });
    issues.push({ file, message: issue.message.split(':\n')[0] });
    return undefined;
  }
  const result = schema.safeParse(document, {
    error: ({ input }) => (input === undefined ? 'is required' : undefined),
  });
  for (const issue of result.error?.issues ?? []) {
    issues.push({ file, field: formatFieldPath(issue.path), message: issue.message });
  }
  return result.data;
}

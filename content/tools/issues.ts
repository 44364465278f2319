/** A defect in the content. `file` is relative to the content directory. */
export interface Issue {
  file: string;
  field?: string;
  message: string;
}

export const formatIssue = ({ file, field, message }: Issue): string =>
  [file, field, message].filter(Boolean).join(': ');

/** Returns one issue for `error`, or one for each error that it aggregates. */
export function convertErrorToIssues(error: unknown, location: Omit<Issue, 'message'>): Issue[] {
  if (error instanceof AggregateError) {
    return error.errors.flatMap((cause) => convertErrorToIssues(cause, location));
  }
  return [{ ...location, message: error instanceof Error ? error.message : String(error) }];
}

/** Like `Array.map`, but visits every item and then throws all errors as an AggregateError. */
export function mapCollectingErrors<Item, Result>(
  items: Item[],
  callback: (item: Item, index: number) => Result,
): Result[] {
  const errors: unknown[] = [];
  const results = items.flatMap((item, index) => {
    try {
      return [callback(item, index)];
    } catch (error) {
      errors.push(error);
      return [];
    }
  });
  if (errors.length > 0) throw new AggregateError(errors);
  return results;
}

/** Prints `issues` and sets a failing exit code if there is any. */
export function reportIssues(issues: Issue[]): void {
  const lines = [...new Set(issues.map(formatIssue))].sort();
  for (const line of lines) console.error(line);
  console.log(`Errors: ${lines.length}`);
  if (lines.length > 0) process.exitCode = 1;
}

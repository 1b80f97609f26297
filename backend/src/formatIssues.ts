import type { z } from 'zod';

/** Returns one line that names each invalid field. zod's messages never quote a value. */
export function formatIssues(issues: readonly z.core.$ZodIssue[]): string {
  return issues.map(({ path, message }) => [...path, message].join(': ')).join('; ');
}

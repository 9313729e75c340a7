import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

/** Returns the first capture group of every match. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}

export function assertSameMembers(actual: string[], expected: string[], subject: string): void {
  const missing = expected.filter((member) => !actual.includes(member));
  const unexpected = actual.filter((member) => !expected.includes(member));
  assert.ok(
    missing.length + unexpected.length === 0,
    `${subject}: missing [${missing.join(', ')}], unexpected [${unexpected.join(', ')}]`,
  );
}
